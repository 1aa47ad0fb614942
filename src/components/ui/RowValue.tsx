import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface Props {
  text: string;
  isOpen?: boolean;
}

/** The current value of a row that opens a picker. */
export function RowValue({ text, isOpen }: Props): ReactElement {
  return (
    <View style={styles.value}>
      <AppText variant="label" color="primary">
        {text}
      </AppText>
      <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={16} />
    </View>
  );
}

const styles = StyleSheet.create({
  value: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
});
