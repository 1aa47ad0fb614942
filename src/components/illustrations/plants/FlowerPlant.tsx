import type { ReactElement } from 'react';
import { Circle, Ellipse } from 'react-native-svg';
import { plantColors } from '../palette';
import { Leaf } from '../plantParts/Leaf';
import { Stem } from '../plantParts/Stem';

const PETAL_ANGLES = [0, 60, 120, 180, 240, 300];

export function FlowerPlant(): ReactElement {
  return (
    <>
      <Stem path="M32 43V20" />
      <Leaf y={41} angle={-58} length={17} width={6.5} color={plantColors.leafMedium} />
      <Leaf y={39} angle={56} length={16} width={6} color={plantColors.leafDark} />
      {PETAL_ANGLES.map((angle) => (
        <Ellipse
          key={angle}
          cx={32}
          cy={9.5}
          rx={4.2}
          ry={5.6}
          fill={plantColors.petal}
          transform={`rotate(${angle} 32 16)`}
        />
      ))}
      <Circle cx={32} cy={16} r={4} fill={plantColors.flowerCenter} />
    </>
  );
}
