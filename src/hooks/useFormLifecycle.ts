import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

export interface FormLifecycle {
  isSaving: boolean;
  /** True after rejectSubmission, when errors for empty fields are shown. */
  wasSubmitted: boolean;
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  /** Shows the validation errors, and scrolls to the given end of the form, where they are. */
  rejectSubmission(errorPosition?: 'top' | 'bottom'): void;
  /** Runs saveChanges once, and leaves the screen if it resolves to true. */
  submitForm(saveChanges: () => Promise<boolean>): Promise<boolean>;
  discardPrompt: { isOpen: boolean; onConfirm(): void; onClose(): void };
}

/** Saves a form once, and asks before any navigation discards its changes. */
export function useFormLifecycle(hasChanges: boolean, exitScreen: () => void): FormLifecycle {
  const navigation = useNavigation();
  const [status, setStatus] = useState<'editing' | 'saving' | 'saved'>('editing');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  // A second tap can arrive before the render that disables the button.
  const isLocked = useRef(false);

  usePreventRemove(hasChanges && status !== 'saved', ({ data }) => {
    if (status === 'editing') setBlockedAction(data.action);
  });

  // Navigation runs in an effect, after the render that lifts usePreventRemove.
  const handleSaved = useEffectEvent(exitScreen);
  useEffect(() => {
    if (status === 'saved') handleSaved();
  }, [status]);

  function rejectSubmission(errorPosition: 'top' | 'bottom' = 'top'): void {
    setWasSubmitted(true);
    if (errorPosition === 'top') scrollRef.current?.scrollTo({ y: 0, animated: false });
    else scrollRef.current?.scrollToEnd({ animated: false });
  }

  async function submitForm(saveChanges: () => Promise<boolean>): Promise<boolean> {
    if (isLocked.current) return false;
    isLocked.current = true;
    setStatus('saving');
    const isSaved = await saveChanges();
    isLocked.current = isSaved;
    setStatus(isSaved ? 'saved' : 'editing');
    return isSaved;
  }

  return {
    isSaving: status !== 'editing',
    wasSubmitted,
    scrollRef,
    rejectSubmission,
    submitForm,
    discardPrompt: {
      isOpen: blockedAction !== null,
      onConfirm: () => blockedAction && navigation.dispatch(blockedAction),
      onClose: () => setBlockedAction(null),
    },
  };
}
