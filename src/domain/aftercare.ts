import type { LocalDate } from './dates';
import { isArchived } from './plantStatus';
import type { PlantState, PlantUpdate } from './types/garden';
import type { Conditions } from './types/weather';
import { BRING_IN_THRESHOLDS_C, isNightTooCold } from './weatherRules';

/** False while the plant still has its last move, which makes the night decision itself. */
export function isInAftercare(state: PlantState, date: LocalDate): boolean {
  const { aftercareEndDate } = state.plant;
  return isArchived(state) && aftercareEndDate !== null && date <= aftercareEndDate;
}

function isAwaitingBringIn({ plant }: PlantState, date: LocalDate): boolean {
  return plant.moveType === 'bringIn' && plant.status !== 'complete' && date < plant.startDate;
}

/** True when a plant is outdoors without a move, and the night is too cold for it. */
export function needsColdProtection(state: PlantState, weather: Conditions | undefined): boolean {
  if (!weather) return false;
  if (isAwaitingBringIn(state, weather.date)) {
    // No margin applies, since it would warn on most summer nights in a cool climate.
    return weather.lowC < BRING_IN_THRESHOLDS_C[state.plant.frostSensitivity];
  }
  return isInAftercare(state, weather.date) && isNightTooCold(state.plant, weather);
}

export function endAftercare(state: PlantState): PlantUpdate {
  return { state: { ...state, plant: { ...state.plant, aftercareEndDate: null } }, history: [] };
}
