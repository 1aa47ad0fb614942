import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

interface Props {
  x: number;
  y: number;
  scale: number;
  color: string;
}

const AXIS_ANGLES = [0, 60, 120];

export function Snowflake({ x, y, scale, color }: Props): ReactElement {
  return (
    <G
      transform={`translate(${x} ${y}) scale(${scale})`}
      fill="none"
      stroke={color}
      strokeWidth={1.4}
      strokeLinecap="round"
    >
      {AXIS_ANGLES.map((angle) => (
        <Path
          key={angle}
          d="M0-10V10M-2.6-8.4 0-5.8 2.6-8.4M-2.6 8.4 0 5.8 2.6 8.4"
          transform={`rotate(${angle})`}
        />
      ))}
    </G>
  );
}
