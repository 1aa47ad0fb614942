import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, spacing } from '../../theme/metrics';

/** Returns the style of a screen's centred column, clear of the home bar. */
export function useContentStyle(): ViewStyle {
  const insets = useSafeAreaInsets();
  return {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: insets.bottom + spacing.lg,
  };
}
