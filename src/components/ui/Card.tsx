import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius } from '../../theme/metrics';
import { createStylesHook } from '../../theme/useTheme';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createStylesHook((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radius.card,
    boxShadow: `0 2px 8px ${colors.shadow}`,
    overflow: 'hidden',
  },
}));
