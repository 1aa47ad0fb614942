import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

export const ICON_FONT_SOURCES = Ionicons.font;

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the text beside it, or the label of its control, carries the meaning. */
export function Icon({ name, color = 'primary', size = 22 }: Props): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} color={colors[color]} size={size} />;
}
