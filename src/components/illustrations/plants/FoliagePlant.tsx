import type { ReactElement } from 'react';
import { plantColors } from '../palette';
import { Leaf } from '../plantParts/Leaf';
import { LeafPair } from '../plantParts/LeafPair';

export function FoliagePlant(): ReactElement {
  return (
    <>
      <LeafPair y={44} angle={70} length={27} width={6.5} color={plantColors.leafDark} />
      <LeafPair y={44} angle={44} length={33} width={6.5} color={plantColors.leafMedium} />
      <LeafPair y={44} angle={20} length={37} width={6.5} color={plantColors.leafDark} />
      <Leaf y={44} angle={0} length={40} width={6.5} color={plantColors.leafLight} />
    </>
  );
}
