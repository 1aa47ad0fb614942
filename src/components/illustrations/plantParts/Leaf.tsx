import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { Highlight } from './Highlight';

interface Props {
  /** Position of the leaf's base. `x` defaults to the centre of the pot. */
  x?: number;
  y: number;
  /** Degrees clockwise from vertical. */
  angle: number;
  length: number;
  width: number;
  color: string;
}

export function Leaf({ x = 32, y, angle, length, width, color }: Props): ReactElement {
  const leftEdge = `C${-width} ${-length * 0.25} ${-width * 0.85} ${-length * 0.75} 0 ${-length}`;
  const rightEdge = `C${width * 0.85} ${-length * 0.75} ${width} ${-length * 0.25} 0 0`;
  return (
    <G transform={`translate(${x} ${y}) rotate(${angle})`}>
      <Path d={`M0 0${leftEdge}${rightEdge}Z`} fill={color} />
      <Highlight path={`M0 -1V${-length * 0.68}`} />
    </G>
  );
}
