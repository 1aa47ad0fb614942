import { useSyncExternalStore } from 'react';
import { type Instant, MINUTE_MS } from '../../domain/dates';
import { useDisplay } from '../../i18n/DisplayContext';

const POLL_INTERVAL_MS = 1000;

function subscribeToTicks(onTick: () => void): () => void {
  const intervalId = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** Returns 0 or less once endsAt has passed. The caller re-renders only when the value changes. */
export function useRemainingMinutes(endsAt: Instant): number {
  const { getNow } = useDisplay();
  return useSyncExternalStore(subscribeToTicks, () => Math.ceil((endsAt - getNow()) / MINUTE_MS));
}
