import { needsColdProtection } from './aftercare';
import { listPlantNames } from './plantLists';
import type { PlantState } from './types/garden';
import type { Conditions } from './types/weather';
import { isNightTooCold, isTooColdToStayOut } from './weatherRules';

export interface ColdNight {
  /** Every plant that comes in tonight, and every plant without a move that needs protection. */
  plantNames: string[];
  /** The subset of plantNames that has no move, and can be covered instead. */
  aftercareNames: string[];
  weather: Conditions;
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
    ({ plant, move }) => isTooColdToStayOut(plant, weather) || move?.reason.code === 'coldDay'
  );
  if (!isCausedByCold) return null;

  return {
    plantNames: listPlantNames(affectedStates),
    aftercareNames: listPlantNames(affectedStates.filter(({ move }) => !move)),
    weather,
  };
}

/** Returns the plants that go outdoors and for which the night after lastNight.date is too cold. */
export function listPlantsAtRisk(states: PlantState[], lastNight: Conditions): string[] {
  return listPlantNames(
    states.filter((state) =>
      state.move
        ? state.plant.moveType !== 'windowChange' && isNightTooCold(state.plant, lastNight)
        : needsColdProtection(state, lastNight)
    )
  );
}
