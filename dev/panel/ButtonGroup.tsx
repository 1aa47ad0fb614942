import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonAction } from '../../src/components/ui/Button';
import { spacing } from '../../src/theme/metrics';

interface Props {
  actions: ButtonAction[];
}

export function ButtonGroup({ actions }: Props): ReactElement {
  return (
    <View style={styles.group}>
      {actions.map((action) => (
        <Button key={action.label} variant="secondary" isSmall {...action} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
