import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { Badge, type BadgeProps } from './Badge';

interface Props {
  badges: BadgeProps[];
  isCentered?: boolean;
}

export function BadgeList({ badges, isCentered }: Props): ReactElement | null {
  if (badges.length === 0) return null;
  return (
    <View style={[styles.list, isCentered && styles.centered]}>
      {badges.map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  centered: { justifyContent: 'center' },
});
