import type { LocalDate } from './dates';
import { isSuspended } from './moveOutcome';
import { isArchived } from './plantStatus';
import { addStageEvent } from './stageEvents';
import type { PlantState, PlantUpdate } from './types/garden';
import type { HistoryChange } from './types/history';
import type { DailyMove } from './types/move';
import type { Plant } from './types/plant';
import type { Conditions } from './types/weather';
import { isNightTooCold } from './weatherRules';

export const HELD_DAY_LIMIT = 3;

interface CloseDateOptions {
  /** The weather of the date that is closed. */
  weather: Conditions | undefined;
  nextDate: LocalDate;
  isReadOnly: boolean;
}

/** Returns the plant as it is on the date after doneMove. */
export function applyDoneMove(plant: Plant, doneMove: DailyMove): Plant {
  if (doneMove.hasStressLog) return { ...plant, currentDay: doneMove.pathDay, heldDayCount: 0 };
  const currentDay = Math.min(doneMove.pathDay + 1, plant.pathLength);
  return { ...plant, currentDay, heldDayCount: 0, recoveryCapMinutes: null };
}

function applyHeldDay(plant: Plant): Plant {
  const heldDayCount = plant.heldDayCount + 1;
  if (heldDayCount < HELD_DAY_LIMIT) return { ...plant, heldDayCount };
  return { ...plant, currentDay: Math.max(plant.currentDay - 1, 1), heldDayCount: 0 };
}

function applyOutcome({ plant, move }: PlantState, isReadOnly: boolean): Plant {
  if (move?.outcome === 'done') return applyDoneMove(plant, move);
  const isExempt = isReadOnly || plant.openDate < plant.startDate || (move && isSuspended(move));
  return isExempt ? plant : applyHeldDay(plant);
}

function updateColdDamage(plant: Plant, weather: Conditions | undefined): Plant {
  const isAfterDamage = plant.coldDamageDate !== null && plant.openDate > plant.coldDamageDate;
  if (!isAfterDamage || !weather || isNightTooCold(plant, weather)) return plant;
  return { ...plant, isColdDamaged: false, coldDamageDate: null };
}

/** Processes the end of plant.openDate and opens nextDate, which has no move yet. */
export function closeDate(state: PlantState, options: CloseDateOptions): PlantUpdate {
  if (isArchived(state)) return { state, history: [] };

  const closedPlant = updateColdDamage(applyOutcome(state, options.isReadOnly), options.weather);
  const plant = { ...closedPlant, openDate: options.nextDate };

  const history: HistoryChange[] = [];
  if (plant.currentDay > state.plant.currentDay) history.push(addStageEvent(plant, 'advanced'));
  if (plant.currentDay < state.plant.currentDay) history.push(addStageEvent(plant, 'regressed'));
  return { state: { plant, move: null, unmarkedMove: null }, history };
}
