import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/useTheme';

export function RowDivider(): ReactElement {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createStylesHook((colors) => ({
  divider: { height: 1, marginLeft: 50, backgroundColor: colors.border },
}));
