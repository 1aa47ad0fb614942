import { type ReactElement, useEffect } from 'react';
import { Keyboard, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { translate } from '../../i18n/translate';
import { spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm(): void;
  /** Called when the cancel button is pressed, but not on Android back. */
  onDecline?(): void;
  /** Called first whenever the dialog ends. The parent unmounts the dialog. */
  onClose(): void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = translate('common.cancel'),
  isDestructive,
  onConfirm,
  onDecline,
  onClose,
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  // An open keyboard would cover the buttons.
  useEffect(() => Keyboard.dismiss(), []);

  function handleConfirm(): void {
    onClose();
    onConfirm();
  }

  function handleDecline(): void {
    onClose();
    onDecline?.();
  }

  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scrim}
        contentContainerStyle={[styles.content, { paddingVertical: insets.top + spacing.xl }]}
      >
        <Card style={styles.dialog} onAccessibilityEscape={onClose}>
          <AppText role="heading" variant="value" isCentered>
            {title}
          </AppText>
          <AppText color="textSecondary" isCentered>
            {message}
          </AppText>
          <View style={styles.actions}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={handleConfirm}
            />
            <Button label={cancelLabel} variant="text" onPress={handleDecline} />
          </View>
        </Card>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    gap: spacing.sm,
    padding: spacing.xl,
    paddingBottom: spacing.md,
  },
  actions: { gap: spacing.xs, marginTop: spacing.md },
}));
