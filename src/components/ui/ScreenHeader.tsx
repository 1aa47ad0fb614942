import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { translate } from '../../i18n/translate';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface Props {
  title?: string;
  exitKind?: 'back' | 'close';
  onExit(): void;
  accessory?: ReactNode;
}

export function ScreenHeader({ title, exitKind = 'back', onExit, accessory }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <IconButton
        icon={exitKind === 'back' ? 'chevron-back' : 'close'}
        label={translate(`common.${exitKind}`)}
        onPress={onExit}
      />
      {title !== undefined && (
        <AppText
          role="heading"
          variant="heading"
          isCentered
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <View style={styles.accessory}>{accessory}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
  accessory: { minWidth: MIN_TOUCH_SIZE },
});
