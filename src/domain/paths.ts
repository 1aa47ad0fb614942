import type { Exposure } from './types/move';
import type { MoveType, Plant } from './types/plant';

interface Path {
  length: number;
  firstMinutes: number;
  lastMinutes: number;
}

export const PATHS: Record<MoveType, Path> = {
  setOut: { length: 10, firstMinutes: 30, lastMinutes: 480 },
  bringIn: { length: 10, firstMinutes: 480, lastMinutes: 0 },
  newArrival: { length: 7, firstMinutes: 30, lastMinutes: 360 },
  windowChange: { length: 7, firstMinutes: 60, lastMinutes: 600 },
};

/** The number of dates, today included, that the forecast, the plan and notifications cover. */
export const PLAN_DAY_COUNT = 7;

const SHADE_BAND_END = 0.3;
const PARTIAL_BAND_END = 0.6;

export function endsOutdoors(moveType: MoveType): boolean {
  return moveType === 'setOut' || moveType === 'newArrival';
}

/** Returns the exposure on pathDay for a move with more than 0 minutes. */
export function calculateExposure(plant: Plant, pathDay: number): Exposure {
  if (plant.moveType === 'windowChange') return 'sun';

  // A bringIn plant adjusts to less light, so its bands run from sun to shade.
  const bandDay = plant.moveType === 'bringIn' ? plant.pathLength - pathDay + 1 : pathDay;
  const fraction = bandDay / plant.pathLength;
  const hasLowTolerance = plant.lightTolerance === 'low';

  if (fraction < SHADE_BAND_END) return 'shade';
  if (fraction < PARTIAL_BAND_END) return hasLowTolerance ? 'shade' : 'partial';
  return hasLowTolerance ? 'partial' : 'sun';
}
