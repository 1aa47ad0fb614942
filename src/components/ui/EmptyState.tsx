import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../theme/metrics';
import { type Tone, TONES } from '../../theme/tones';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface Props {
  title: string;
  message: string;
  icon?: IconName;
  tone?: Tone;
  /** Buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon,
  tone = 'primary',
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={styles.container}>
      {icon && (
        <View style={[styles.iconCircle, { backgroundColor: colors[background] }]}>
          <Icon name={icon} color={foreground} size={36} />
        </View>
      )}
      <AppText role="heading" variant="value" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: 420,
    padding: spacing.xl,
  },
  iconCircle: { padding: spacing.xl, marginBottom: spacing.sm, borderRadius: radius.full },
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.sm },
});
