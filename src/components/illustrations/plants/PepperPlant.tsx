import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { plantColors } from '../palette';
import { Highlight } from '../plantParts/Highlight';
import { Leaf } from '../plantParts/Leaf';
import { LeafPair } from '../plantParts/LeafPair';
import { Stem } from '../plantParts/Stem';
import type { ShapeProps } from '../plantParts/types';

export function PepperPlant(): ReactElement {
  return (
    <>
      <Stem path="M32 43V15" />
      <Stem path="M32 27C27 21 19 19 18 24M32 29C37 23 45 22 46 26" width={1.6} />
      <LeafPair y={18} angle={62} length={18} width={7} color={plantColors.leafMedium} />
      <Leaf y={17} angle={0} length={15} width={6.5} color={plantColors.leafLight} />
      <LeafPair y={41} angle={36} length={12} width={5} color={plantColors.leafMedium} />
      <Pod transform="translate(18 24) scale(1.12)" color={plantColors.fruitRed} />
      <Pod transform="translate(46 26) scale(-0.95 0.95)" color={plantColors.fruitOrange} />
    </>
  );
}

function Pod({ transform, color }: ShapeProps): ReactElement {
  return (
    <G transform={transform}>
      <Path
        d="M-3.6 3C-3.6-1 3.8-1 3.8 3C4 9 1 14-4 15.6Q-5.4 15.6-4.6 14.4C-2.4 11-3.6 7-3.6 3Z"
        fill={color}
      />
      <Path
        d="M-3.8 2.6C-3.4-1.8 3.6-1.8 4 2.6L1.8 1.8 0 3.2-1.8 1.8Z"
        fill={plantColors.leafDark}
      />
      <Highlight path="M-1.3 4.6Q-.9 7-1.2 9.4" />
    </G>
  );
}
