import { useCallback, useSyncExternalStore } from 'react';
import type { Instant } from '../../domain/dates';
import { useDisplay } from '../../i18n/DisplayContext';

/** Calls selectValue every intervalMs. The caller re-renders only when the result changes. */
export function useClockValue<Value>(
  intervalMs: number,
  selectValue: (now: Instant) => Value
): Value {
  const { getNow } = useDisplay();
  const subscribeToTicks = useCallback(
    (onTick: () => void) => {
      const intervalId = setInterval(onTick, intervalMs);
      return () => clearInterval(intervalId);
    },
    [intervalMs]
  );
  return useSyncExternalStore(subscribeToTicks, () => selectValue(getNow()));
}
