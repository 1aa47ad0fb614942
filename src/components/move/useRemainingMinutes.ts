import { type Instant, MINUTE_MS } from '../../domain/dates';
import { useClockValue } from '../ui/useClockValue';

const POLL_INTERVAL_MS = 1000;

/** Returns 0 or less once endsAt has passed. */
export function useRemainingMinutes(endsAt: Instant): number {
  return useClockValue(POLL_INTERVAL_MS, (now) => Math.ceil((endsAt - now) / MINUTE_MS));
}
