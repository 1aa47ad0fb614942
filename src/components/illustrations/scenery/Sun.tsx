import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';
import { useTheme } from '../../../theme/useTheme';
import { skyColors } from '../palette';

interface Props {
  x: number;
  y: number;
  color?: string;
}

export function Sun({ x, y, color = skyColors.sun }: Props): ReactElement {
  // The pale halo colours turn grey over a dark sky, so the dark halo uses the disc's colour.
  const { isDark } = useTheme();
  return (
    <>
      <Circle
        cx={x}
        cy={y}
        r={44}
        fill={isDark ? color : skyColors.outerHalo}
        opacity={isDark ? 0.1 : 0.35}
      />
      <Circle
        cx={x}
        cy={y}
        r={33}
        fill={isDark ? color : skyColors.innerHalo}
        opacity={isDark ? 0.22 : 0.55}
      />
      <Circle cx={x} cy={y} r={23} fill={color} />
    </>
  );
}
