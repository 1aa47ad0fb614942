import { type Instant, MINUTE_MS } from './dates';
import { isMarkable } from './moveOutcome';
import type { PlantState, PlantUpdate } from './types/garden';
import type { DailyMove } from './types/move';

export interface ExposureTimer {
  startedAt: Instant;
  endsAt: Instant;
}

/** True when the plant stays where today's move puts it, so there is no return to time. */
function isFinalPlacement({ reason }: DailyMove): boolean {
  return reason.code === 'lastDayStayOut' || reason.code === 'lastDayWindow';
}

/**
 * Returns the timer of a pending move. endsAt follows the current minutes, so weather that pauses
 * a plant while it is outside makes its timer overdue.
 */
export function getTimer(move: DailyMove | null): ExposureTimer | null {
  if (move?.outcome !== 'pending' || move.timerStartedAt === null) return null;
  if (isFinalPlacement(move)) return null;
  return {
    startedAt: move.timerStartedAt,
    endsAt: move.timerStartedAt + move.minutesOutside * MINUTE_MS,
  };
}

/** True when the move is pending, has minutes, and its timer was not started. */
export function isAwaitingPutOut(move: DailyMove | null): boolean {
  return (
    move !== null && isMarkable(move) && move.minutesOutside > 0 && move.timerStartedAt === null
  );
}

export function canStartTimer(move: DailyMove | null): boolean {
  return move !== null && isAwaitingPutOut(move) && !isFinalPlacement(move);
}

export function startTimer(state: PlantState, now: Instant): PlantUpdate {
  if (!state.move || !canStartTimer(state.move)) return { state, history: [] };
  return { state: { ...state, move: { ...state.move, timerStartedAt: now } }, history: [] };
}

export function cancelTimer(state: PlantState): PlantUpdate {
  if (!state.move) return { state, history: [] };
  return { state: { ...state, move: { ...state.move, timerStartedAt: null } }, history: [] };
}
