import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { translate } from '../../i18n/translate';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { ToastProps } from './toasts';
import { Touchable } from './Touchable';

const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

function ToastMessage({
  type,
  text1,
  isVisible,
  hide,
  props,
}: ToastConfigParams<ToastProps>): ReactElement | null {
  const styles = useStyles();
  // The library only moves a hidden toast off screen, where a screen reader still reaches it.
  if (!isVisible) return null;

  function handleUndo(): void {
    hide();
    props.onUndo?.();
  }

  return (
    <View style={[styles.toast, type === 'error' && styles.errorToast]}>
      <Icon name={type === 'error' ? 'alert-circle' : 'checkmark-circle'} color="background" />
      <AppText variant="label" color="background" style={styles.message}>
        {text1}
      </AppText>
      {props.onUndo && (
        // The toast's swipe handler would otherwise take over a touch that moves by 2 points.
        <Touchable cancelable={false} onPress={handleUndo} style={styles.undoButton}>
          <AppText variant="label" color="background" style={styles.undoLabel}>
            {translate('common.undo')}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: (params) => <ToastMessage {...params} />,
  error: (params) => <ToastMessage {...params} />,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + MIN_TOUCH_SIZE + spacing.lg}
      bottomOffset={insets.bottom + spacing.lg}
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    width: '92%',
    maxWidth: 480,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.field,
    backgroundColor: colors.text,
  },
  errorToast: { backgroundColor: colors.danger },
  message: { flex: 1, paddingVertical: spacing.md },
  undoButton: { alignItems: 'center', justifyContent: 'center' },
  undoLabel: { textDecorationLine: 'underline' },
}));
