import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { runAndFlush } from './renderApp';
import { getCard } from './screenQueries';

/** Longer than a screen transition under Jest, and than the interval of a double tap. */
const ACTION_INTERVAL_MS = 400;

/** Advances Jest's timers. The fake clock does not change. */
export function advanceTimers(durationMs: number) {
  return runAndFlush(() => jest.advanceTimersByTime(durationMs));
}

/** Runs dispatchEvents, and waits for its writes and its screen transition. */
export async function performAction(dispatchEvents: () => void) {
  // The promise of a handler is not awaited, because it can depend on a timer.
  await runAndFlush(() => void dispatchEvents());
  await advanceTimers(ACTION_INTERVAL_MS);
}

export function pressElement(element) {
  return performAction(() => fireEvent.press(element));
}

export function pressControl(role: string, name: string | RegExp) {
  return pressElement(screen.getByRole(role, { name }));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

/** Both presses arrive before the next render. */
export function doublePressButton(name: string | RegExp) {
  const button = screen.getByRole('button', { name });
  return performAction(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export function enterText(label: string, text: string) {
  return runAndFlush(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export function openPlant(plantName?: string) {
  return pressElement(getCard(plantName));
}

export function pullToRefresh() {
  return performAction(() => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));
}
