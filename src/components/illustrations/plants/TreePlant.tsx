import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';
import { plantColors } from '../palette';
import { Fruit } from '../plantParts/Fruit';
import { Stem } from '../plantParts/Stem';

export function TreePlant(): ReactElement {
  return (
    <>
      <Stem path="M32 43V26" width={3} color={plantColors.trunk} />
      <Circle cx={23} cy={23} r={10} fill={plantColors.leafDark} />
      <Circle cx={41} cy={23} r={10} fill={plantColors.leafDark} />
      <Circle cx={32} cy={17} r={13} fill={plantColors.leafMedium} />
      <Fruit x={24} y={23} radius={3} color={plantColors.fruitYellow} />
      <Fruit x={36} y={13} radius={3} color={plantColors.fruitYellow} />
      <Fruit x={42} y={25} radius={3} color={plantColors.fruitYellow} />
    </>
  );
}
