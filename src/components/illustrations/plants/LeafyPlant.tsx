import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { plantColors } from '../palette';
import { Highlight } from '../plantParts/Highlight';
import type { ShapeProps } from '../plantParts/types';

export function LeafyPlant(): ReactElement {
  return (
    <G transform="translate(32 45)">
      <RuffledLeaf transform="scale(1.2 1.38)" color={plantColors.leafDark} />
      <RuffledLeaf transform="rotate(-56) scale(0.8 0.98)" color={plantColors.leafDark} />
      <RuffledLeaf transform="rotate(56) scale(0.8 0.98)" color={plantColors.leafDark} />
      <RuffledLeaf transform="rotate(-27) scale(0.9 1.2)" color={plantColors.leafMedium} />
      <RuffledLeaf transform="rotate(27) scale(0.9 1.2)" color={plantColors.leafMedium} />
      <RuffledLeaf transform="scale(0.95)" color={plantColors.leafLight} />
      <RuffledLeaf transform="scale(0.68 0.6)" color={plantColors.leafPale} />
    </G>
  );
}

function RuffledLeaf({ transform, color }: ShapeProps): ReactElement {
  return (
    <G transform={transform}>
      <Path
        d="M0 0C-4-2-7-7-7.5-11a4.2 4.2 0 0 1-1.5-7 4.6 4.6 0 0 1 4-6.5 5.4 5.4 0 0 1 10 0 4.6 4.6 0 0 1 4 6.5 4.2 4.2 0 0 1-1.5 7C7-7 4-2 0 0Z"
        fill={color}
      />
      <Highlight path="M0-1V-23M-5-15 0-10 5-15M-4-20.5 0-16.5 4-20.5" />
    </G>
  );
}
