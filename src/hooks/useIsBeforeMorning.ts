import { useSyncExternalStore } from 'react';
import { MINUTE_MS } from '../domain/dates';
import { useServices } from './usePlanner';

const MORNING_TIME = '06:00';

function subscribeToMinutes(onMinute: () => void): () => void {
  const intervalId = setInterval(onMinute, MINUTE_MS);
  return () => clearInterval(intervalId);
}

/** True from midnight to 06:00, while the night of the previous date continues. */
export function useIsBeforeMorning(): boolean {
  const { clock } = useServices();
  return useSyncExternalStore(
    subscribeToMinutes,
    () => clock.toLocalDateTime(clock.getNow()).time < MORNING_TIME
  );
}
