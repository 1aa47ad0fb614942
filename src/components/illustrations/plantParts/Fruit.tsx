import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';
import { plantColors } from '../palette';

interface Props {
  x: number;
  y: number;
  radius: number;
  color: string;
}

export function Fruit({ x, y, radius, color }: Props): ReactElement {
  return (
    <>
      <Circle cx={x} cy={y} r={radius} fill={color} />
      <Circle
        cx={x - radius * 0.35}
        cy={y - radius * 0.3}
        r={radius * 0.24}
        fill={plantColors.highlight}
        opacity={0.5}
      />
    </>
  );
}
