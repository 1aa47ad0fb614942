import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { plantColors } from '../palette';
import { Highlight } from '../plantParts/Highlight';
import { Stem } from '../plantParts/Stem';
import type { ShapeProps } from '../plantParts/types';

const LEFT_EDGE_PATH =
  'M0-1C-4 2-9 1-10.4-4.4L-4.6-5Q-3.4-6-4.8-6.6L-10.8-7Q-11-10-10-12.4L-4.2-10.4Q-2.8-10.8-3.8-12L-8.8-15Q-6-20 0-22.5';
const RIGHT_EDGE_PATH =
  'Q6-20 8.8-15L3.8-12Q2.8-10.8 4.2-10.4L10-12.4Q11-10 10.8-7L4.8-6.6Q3.4-6 4.6-5L10.4-4.4C9 1 4 2 0-1Z';

export function BroadleafPlant(): ReactElement {
  return (
    <>
      <Stem path="M30 43Q29 36 22 32M32 43Q31 32 33 22M34 43Q36 37 42 34" width={1.6} />
      <SplitLeaf
        transform="translate(23.5 33) rotate(-58) scale(0.86)"
        color={plantColors.leafDark}
      />
      <SplitLeaf
        transform="translate(41 34.5) rotate(62) scale(0.76)"
        color={plantColors.leafLight}
      />
      <SplitLeaf transform="translate(32.8 24.5) rotate(8)" color={plantColors.leafMedium} />
    </>
  );
}

function SplitLeaf({ transform, color }: ShapeProps): ReactElement {
  return (
    <G transform={transform}>
      <Path d={LEFT_EDGE_PATH + RIGHT_EDGE_PATH} fill={color} />
      <Highlight path="M0-2V-18" />
    </G>
  );
}
