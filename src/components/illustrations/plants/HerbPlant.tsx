import type { ReactElement } from 'react';
import { plantColors } from '../palette';
import { LeafPair } from '../plantParts/LeafPair';
import { Stem } from '../plantParts/Stem';

export function HerbPlant(): ReactElement {
  return (
    <>
      <Stem path="M32 43V18" />
      <LeafPair y={39} angle={76} length={20} width={9} color={plantColors.leafDark} />
      <LeafPair y={30} angle={54} length={19} width={9} color={plantColors.leafMedium} />
      <LeafPair y={21} angle={26} length={14} width={6.5} color={plantColors.leafLight} />
    </>
  );
}
