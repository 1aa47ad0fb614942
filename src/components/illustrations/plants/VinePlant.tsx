import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { plantColors } from '../palette';
import { Highlight } from '../plantParts/Highlight';
import { Stem } from '../plantParts/Stem';
import type { ShapeProps } from '../plantParts/types';

export function VinePlant(): ReactElement {
  return (
    <>
      <Stem path="M32 43V3.5" color={plantColors.cane} />
      <Stem path="M29 43C27 37 36 36 35.5 30S28 25 28.5 19 35 15 34 10" width={1.8} />
      <Stem
        path="M31 37 27 35.8M29 21.5 26.5 20.7M33 26Q42 19 44.5 24M29 18C27 12 25 8 21.5 8a2.4 2.4 0 0 1 0-4.8c1.6 0 2.2 1.6 1.2 2.4"
        width={1.1}
        color={plantColors.leafMedium}
      />
      <HeartLeaf
        transform="translate(28 36) rotate(-78) scale(0.92)"
        color={plantColors.leafDark}
      />
      <HeartLeaf transform="translate(27.5 21) rotate(-72)" color={plantColors.leafMedium} />
      <HeartLeaf
        transform="translate(35 13) rotate(66) scale(0.88)"
        color={plantColors.leafLight}
      />
      <G transform="translate(44.5 23.5) rotate(-10)">
        <Rect x={-3.2} width={6.4} height={16} rx={3.2} fill={plantColors.leafMedium} />
        <Highlight path="M-1.2 3V13M1.2 4V12" />
      </G>
      <Circle cx={35.5} cy={30} r={2.8} fill={plantColors.fruitYellow} />
      <Circle cx={35.5} cy={30} r={1} fill={plantColors.fruitOrange} />
    </>
  );
}

function HeartLeaf({ transform, color }: ShapeProps): ReactElement {
  return (
    <G transform={transform}>
      <Path d="M0 0C-8 3-11-8 0-16C11-8 8 3 0 0Z" fill={color} />
      <Highlight path="M0-1V-11M-3.5-6 0-3 3.5-6" />
    </G>
  );
}
