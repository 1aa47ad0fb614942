import { needsColdProtection } from './aftercare';
import type { PlantState } from './types/garden';
import type { Reason } from './types/move';
import type { Conditions } from './types/weather';
import { isNightTooCold } from './weatherRules';

const COLD_REASON_CODES: Reason['code'][] = ['frost', 'coldDay', 'lastDayBringIn'];

export interface ColdNight {
  /** Every plant that comes in tonight, and every completed plant that needs protection. */
  plantNames: string[];
  /** The subset of plantNames that is complete, and can be covered instead. */
  aftercareNames: string[];
  weather: Conditions;
}

export function listPlantNames(states: PlantState[]): string[] {
  return states.map(({ plant }) => plant.name);
}

/** Returns the content of the frost alert, or null when cold brings no plant in. */
export function summarizeColdNight(
  states: PlantState[],
  weather: Conditions | undefined
): ColdNight | null {
  if (!weather) return null;

  const affectedStates = states.filter(
    (state) => state.move?.bringInTonight || needsColdProtection(state, weather)
  );
  const isCausedByCold = affectedStates.some(
    ({ plant, move }) =>
      isNightTooCold(plant, weather) || (move && COLD_REASON_CODES.includes(move.reason.code))
  );
  if (!isCausedByCold) return null;

  return {
    plantNames: listPlantNames(affectedStates),
    aftercareNames: listPlantNames(affectedStates.filter(({ move }) => !move)),
    weather,
  };
}
