import { addCalendarDays } from './dates';
import { endsOutdoors } from './paths';
import { addStageEvent, removeStageEvent } from './stageEvents';
import type { PlantState, PlantUpdate } from './types/garden';
import type { HistoryChange } from './types/history';
import type { DailyMove } from './types/move';
import type { Plant, PlantStatus } from './types/plant';

const AFTERCARE_DAY_COUNT = 14;

export function isCompletingMove(plant: Plant, move: DailyMove): boolean {
  return move.outcome === 'done' && move.pathDay === plant.pathLength && !move.hasStressLog;
}

/** Completes the plant on its openDate. */
export function completePath(state: PlantState): PlantUpdate {
  const { openDate, moveType } = state.plant;
  const plant: Plant = {
    ...state.plant,
    status: 'complete',
    completedDate: openDate,
    aftercareEndDate: endsOutdoors(moveType)
      ? addCalendarDays(openDate, AFTERCARE_DAY_COUNT)
      : null,
  };
  return { state: { ...state, plant }, history: [addStageEvent(plant, 'completed')] };
}

function deriveStatus(plant: Plant, move: DailyMove): PlantStatus {
  if (isCompletingMove(plant, move)) return 'complete';
  // A missing forecast does not end a pause.
  if (move.reason.code === 'noForecast' && plant.status === 'paused') return 'paused';
  return move.paused ? 'paused' : 'active';
}

/** Sets plant.status from the current move and records the transition. */
export function updateStatus(state: PlantState): PlantUpdate {
  const { plant, move } = state;
  if (!move) return { state, history: [] };

  const status = deriveStatus(plant, move);
  if (status === plant.status) return { state, history: [] };
  if (status === 'complete') return completePath(state);

  const history: HistoryChange[] = [];
  if (plant.status === 'complete') history.push(removeStageEvent(plant, 'completed'));
  if (plant.status === 'paused') history.push(addStageEvent(plant, 'resumed'));
  if (status === 'paused') history.push(addStageEvent(plant, 'paused', move.reason.code));
  return {
    state: { ...state, plant: { ...plant, status, completedDate: null, aftercareEndDate: null } },
    history,
  };
}

/** True when the plant is complete and has no move left to show or process. */
export function isArchived({ plant, move }: PlantState): boolean {
  return plant.status === 'complete' && move === null;
}
