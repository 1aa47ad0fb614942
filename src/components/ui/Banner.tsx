import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radius, spacing, wrappingItem } from '../../theme/metrics';
import { type Tone, TONES } from '../../theme/tones';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';

// Below these text widths, times the font scale, the actions wrap under the text.
const MIN_TITLE_WIDTH = 210;
const MIN_MESSAGE_WIDTH = 130;

interface Props {
  tone: Tone;
  icon: IconName;
  title?: string;
  message?: string;
  actions?: ButtonAction[];
}

export function Banner({ tone, icon, title, message, actions = [] }: Props): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { foreground, background } = TONES[tone];
  const hasActions = actions.length > 0;
  const minTextWidth = (title === undefined ? MIN_MESSAGE_WIDTH : MIN_TITLE_WIDTH) * fontScale;

  return (
    <View
      style={[
        styles.banner,
        hasActions && title !== undefined && styles.topAligned,
        { backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon} color={foreground} />
      <View style={styles.content}>
        <View style={[styles.text, { flexBasis: minTextWidth }]}>
          {title !== undefined && (
            <AppText variant="label" color={foreground}>
              {title}
            </AppText>
          )}
          {message !== undefined && (
            <AppText variant="caption" color={foreground}>
              {message}
            </AppText>
          )}
        </View>
        {hasActions && (
          <View style={styles.actions}>
            {actions.map((action) => (
              <Button
                key={action.label}
                variant="surface"
                isSmall
                style={styles.action}
                {...action}
              />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.field,
  },
  topAligned: { alignItems: 'flex-start' },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: wrappingItem,
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, maxWidth: '100%' },
  action: { minWidth: 72, paddingHorizontal: 14 },
});
