import type { ReactElement } from 'react';
import { plantColors } from '../palette';
import { Fruit } from '../plantParts/Fruit';
import { Leaf } from '../plantParts/Leaf';
import { Stem } from '../plantParts/Stem';

export function FruitingPlant(): ReactElement {
  return (
    <>
      <Stem path="M32 43C31 34 33 24 32 15M32 27C27 26 23 27 21 30M32 30C37 29 41 30 43 33" />
      <Leaf y={23} angle={-66} length={18} width={7} color={plantColors.leafDark} />
      <Leaf y={24} angle={62} length={19} width={7.5} color={plantColors.leafMedium} />
      <Leaf y={16} angle={-24} length={13} width={5.5} color={plantColors.leafMedium} />
      <Leaf y={16} angle={28} length={13} width={5.5} color={plantColors.leafLight} />
      <Fruit x={20.5} y={34} radius={5.2} color={plantColors.fruitRed} />
      <Fruit x={43.5} y={36} radius={4.2} color={plantColors.fruitOrange} />
    </>
  );
}
