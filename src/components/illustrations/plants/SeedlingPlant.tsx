import type { ReactElement } from 'react';
import { plantColors } from '../palette';
import { Leaf } from '../plantParts/Leaf';
import { Stem } from '../plantParts/Stem';

export function SeedlingPlant(): ReactElement {
  return (
    <>
      <Stem path="M32 43C32 36 31 31 32 25" />
      <Leaf y={29} angle={-60} length={20} width={9} color={plantColors.leafMedium} />
      <Leaf y={26} angle={44} length={25} width={11} color={plantColors.leafLight} />
    </>
  );
}
