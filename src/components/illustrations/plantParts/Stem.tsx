import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { plantColors } from '../palette';

interface Props {
  path: string;
  width?: number;
  color?: string;
}

export function Stem({ path, width = 2, color = plantColors.leafDark }: Props): ReactElement {
  return <Path d={path} fill="none" stroke={color} strokeWidth={width} strokeLinecap="round" />;
}
