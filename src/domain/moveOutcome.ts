import { addStageEvent, removeStageEvent } from './stageEvents';
import type { PlantState, PlantUpdate } from './types/garden';
import type { HistoryChange } from './types/history';
import type { DailyMove, MoveAdvice, Outcome } from './types/move';

/** True when a pause or a missing forecast stops the date from counting toward the path. */
export function isSuspended(move: MoveAdvice): boolean {
  return move.paused || move.reason.code === 'noForecast';
}

/** True when the move can be marked done or skipped. */
export function isMarkable(move: DailyMove | null): boolean {
  return move?.outcome === 'pending' && !isSuspended(move);
}

/** Sets the outcome of a markable move. The outcome 'pending' undoes done or skipped. */
export function setOutcome(state: PlantState, outcome: Outcome): PlantUpdate {
  const { plant, move } = state;
  if (!move || move.outcome === outcome) return { state, history: [] };
  if (outcome !== 'pending' && !isMarkable(move)) return { state, history: [] };

  const history: HistoryChange[] = [];
  if (outcome === 'skipped') history.push(addStageEvent(plant, 'skipped'));
  if (move.outcome === 'skipped') history.push(removeStageEvent(plant, 'skipped'));
  return { state: { ...state, move: { ...move, outcome } }, history };
}
