import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

interface Props {
  /** Position of the top left corner. */
  x: number;
  y: number;
  scale: number;
  color: string;
}

export function Cloud({ x, y, scale, color }: Props): ReactElement {
  return (
    <Path
      d="M14 30a12 12 0 0 1-1-24 17 17 0 0 1 32 2 11 11 0 0 1 2 22Z"
      fill={color}
      transform={`translate(${x} ${y}) scale(${scale})`}
    />
  );
}
