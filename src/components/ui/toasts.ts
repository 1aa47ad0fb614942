import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

export interface ToastProps {
  onUndo?(): void;
}

export function showSuccessToast(message: string, onUndo?: () => void): void {
  const props: ToastProps = { onUndo };
  const visibilityTime = onUndo ? LONG_DURATION_MS : SHORT_DURATION_MS;
  Toast.show({
    type: 'success',
    text1: message,
    position: 'bottom',
    visibilityTime,
    // A swipe that the Undo button refuses would leave the library's auto-hide blocked.
    swipeable: !onUndo,
    props,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Shown at the top, so that it does not cover the button that retries. */
export function showErrorToast(message: string): void {
  Toast.show({ type: 'error', text1: message, position: 'top', visibilityTime: LONG_DURATION_MS });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  Toast.hide();
}
