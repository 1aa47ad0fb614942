import type { LocalDate } from './dates';
import { isArchived } from './plantStatus';
import type { PlantState, PlantUpdate } from './types/garden';
import type { Conditions } from './types/weather';
import { isNightTooCold } from './weatherRules';

/** False while the plant still has its last move, which makes the night decision itself. */
export function isInAftercare(state: PlantState, date: LocalDate): boolean {
  const { aftercareEndDate } = state.plant;
  return isArchived(state) && aftercareEndDate !== null && date <= aftercareEndDate;
}

export function needsColdProtection(state: PlantState, weather: Conditions | undefined): boolean {
  if (!weather) return false;
  return isInAftercare(state, weather.date) && isNightTooCold(state.plant, weather);
}

export function endAftercare(state: PlantState): PlantUpdate {
  return { state: { ...state, plant: { ...state.plant, aftercareEndDate: null } }, history: [] };
}
