import { applyDoneMove } from './closeDate';
import { completePath, isCompletingMove } from './plantStatus';
import { addStageEvent, removeStageEvent } from './stageEvents';
import type { PlantState, PlantUpdate } from './types/garden';
import type { HistoryChange } from './types/history';
import type { DailyMove } from './types/move';

/** Completes the plant on doneMove.date and discards the move and events of the date after it. */
function completeOnMoveDate({ plant }: PlantState, doneMove: DailyMove): PlantUpdate {
  const { state, history } = completePath({
    plant: { ...applyDoneMove(plant, doneMove), openDate: doneMove.date },
    move: null,
    unmarkedMove: null,
  });
  const discardedKinds = ['paused', 'skipped', 'completed'] as const;
  return {
    state: { ...state, plant: { ...state.plant, openDate: plant.openDate } },
    history: [...discardedKinds.map((kind) => removeStageEvent(plant, kind)), ...history],
  };
}

function advanceFromMove(
  { plant: previousPlant, move }: PlantState,
  doneMove: DailyMove
): PlantUpdate {
  const advancedPlant = applyDoneMove(previousPlant, doneMove);
  // A cap from a stress log dated after doneMove is not cleared by it.
  const { recoveryCapMinutes } = move?.hasStressLog ? previousPlant : advancedPlant;
  const plant = { ...advancedPlant, recoveryCapMinutes };

  const history: HistoryChange[] = [];
  if (plant.currentDay > doneMove.pathDay) history.push(addStageEvent(plant, 'advanced'));
  if (move?.outcome === 'skipped') {
    // The event is replaced because its detail is the path day.
    history.push(removeStageEvent(plant, 'skipped'), addStageEvent(plant, 'skipped'));
  }
  return { state: { plant, move, unmarkedMove: null }, history };
}

/** Returns the state that marking unmarkedMove done on its own date would have given. */
export function confirmUnmarkedMove(state: PlantState): PlantUpdate {
  const { plant, unmarkedMove } = state;
  if (!unmarkedMove) return { state, history: [] };

  const doneMove: DailyMove = { ...unmarkedMove, outcome: 'done' };
  const history: HistoryChange[] = [{ type: 'savePastMove', move: doneMove }];
  if (plant.currentDay < doneMove.pathDay) history.push(removeStageEvent(plant, 'regressed'));

  const update = isCompletingMove(plant, doneMove)
    ? completeOnMoveDate(state, doneMove)
    : advanceFromMove(state, doneMove);
  return { state: update.state, history: [...history, ...update.history] };
}

export function dismissUnmarkedMove(state: PlantState): PlantUpdate {
  return { state: state.unmarkedMove ? { ...state, unmarkedMove: null } : state, history: [] };
}
