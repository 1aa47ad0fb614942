import { AppState } from 'react-native';
import { DAY_MS, MINUTE_MS } from '../../src/domain/dates';
import type { RenderedApp } from './renderApp';
import { advanceTimers, performAction } from './userActions';

/** Advances the clock while the app is open, and runs the next minute tick. */
export function advanceMinutes(app: RenderedApp, minuteCount: number) {
  app.clock.advanceBy(minuteCount * MINUTE_MS);
  return advanceTimers(MINUTE_MS);
}

/** Calls the AppState listeners whose subscription has not been removed. */
export function returnToForeground() {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter(
    (_, index) => results[index].value.remove.mock.calls.length === 0
  );
  return performAction(() => activeCalls.forEach(([, listener]) => listener('active')));
}

export function resumeNextDay(app: RenderedApp) {
  app.clock.advanceBy(DAY_MS);
  return returnToForeground();
}
