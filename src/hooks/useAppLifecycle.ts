import { useEffect } from 'react';
import { AppState } from 'react-native';
import { MINUTE_MS } from '../domain/dates';
import { useActions, useServices } from './usePlanner';

/** Launches the store, then reports each return to the foreground and the start of each minute. */
export function useAppLifecycle(): void {
  const { launchApp, handleForeground, handleClockTick } = useActions();
  const { clock } = useServices();

  useEffect(() => {
    void launchApp();
  }, [launchApp]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void handleForeground();
    });
    return () => subscription.remove();
  }, [handleForeground]);

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout>;

    function scheduleTick(): void {
      const delayMs = MINUTE_MS - (clock.getNow() % MINUTE_MS);
      timeoutId = setTimeout(() => {
        void handleClockTick();
        scheduleTick();
      }, delayMs);
    }

    scheduleTick();
    return () => clearTimeout(timeoutId);
  }, [clock, handleClockTick]);
}
