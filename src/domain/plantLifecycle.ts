import { countDaysBetween, type Instant, type LocalDate } from './dates';
import { PATHS } from './paths';
import { completePath } from './plantStatus';
import { addStageEvent } from './stageEvents';
import type { PlantState, PlantUpdate } from './types/garden';
import type { DailyMove } from './types/move';
import type { Plant, PlantDetails } from './types/plant';

interface CreatePlantOptions {
  id: string;
  reachedDay: number;
  today: LocalDate;
  now: Instant;
}

/** Returns the highest path day that a plant with details.startDate can have reached by today. */
export function getMaxReachedDay(details: PlantDetails, today: LocalDate): number {
  const elapsedDayCount = Math.max(countDaysBetween(details.startDate, today), 0);
  return Math.min(elapsedDayCount + 1, PATHS[details.moveType].length);
}

export function createPlant(details: PlantDetails, options: CreatePlantOptions): PlantUpdate {
  const plant: Plant = {
    ...details,
    id: options.id,
    currentDay: Math.min(options.reachedDay, getMaxReachedDay(details, options.today)),
    pathLength: PATHS[details.moveType].length,
    status: 'active',
    toleranceOffset: 0,
    heldDayCount: 0,
    healthyLogCount: 0,
    recoveryCapMinutes: null,
    isColdDamaged: false,
    coldDamageDate: null,
    openDate: options.today,
    completedDate: null,
    aftercareEndDate: null,
    createdAt: options.now,
    updatedAt: options.now,
  };
  return {
    state: { plant, move: null, unmarkedMove: null },
    history: [addStageEvent(plant, 'started')],
  };
}

/** Returns to day 1. The effects of leaf logs remain, including the hold on today's move. */
export function restartPlant(
  state: PlantState,
  today: LocalDate,
  startDate: LocalDate = today
): PlantUpdate {
  const isStillPaused = state.plant.status === 'paused' && startDate === today;
  const plant: Plant = {
    ...state.plant,
    startDate,
    openDate: today,
    currentDay: 1,
    pathLength: PATHS[state.plant.moveType].length,
    status: isStillPaused ? 'paused' : 'active',
    heldDayCount: 0,
    completedDate: null,
    aftercareEndDate: null,
  };
  const move: DailyMove | null =
    state.move?.date === today ? { ...state.move, outcome: 'pending', timerStartedAt: null } : null;
  return {
    state: { plant, move, unmarkedMove: null },
    history: [addStageEvent(plant, 'restarted')],
  };
}

/** True for a new moveType, and for postponing a path under way, since hardening wears off indoors. */
export function requiresRestart(plant: Plant, details: PlantDetails, today: LocalDate): boolean {
  const isUnderWay = plant.currentDay > 1 && plant.status !== 'complete';
  const isPostponed = details.startDate !== plant.startDate && details.startDate > today;
  return details.moveType !== plant.moveType || (isUnderWay && isPostponed);
}

/** A restart begins today or on a later details.startDate. */
export function editPlant(state: PlantState, details: PlantDetails, today: LocalDate): PlantUpdate {
  const editedState = { ...state, plant: { ...state.plant, ...details } };
  if (!requiresRestart(state.plant, details, today)) return { state: editedState, history: [] };
  return restartPlant(editedState, today, details.startDate > today ? details.startDate : today);
}

/** Ends the path before its last move. */
export function completePlantEarly(state: PlantState): PlantUpdate {
  if (state.plant.status === 'complete') return { state, history: [] };
  return completePath({ plant: state.plant, move: null, unmarkedMove: null });
}
