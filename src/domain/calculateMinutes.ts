import { PATHS } from './paths';
import type { Plant } from './types/plant';
import type { Conditions } from './types/weather';
import { isBright, isOvercast, isWindy } from './weatherRules';

export const MINUTE_STEP = 15;
export const TOLERANCE_STEP_PCT = 10;
const BRIGHT_PCT = 70;
const OVERCAST_PCT = 130;
const WINDY_PCT = 80;

/** Returns the minutes for an unpaused day. */
export function calculateMinutes(plant: Plant, weather: Conditions): number {
  const { firstMinutes, lastMinutes } = PATHS[plant.moveType];
  const percentages = [
    isBright(weather) ? BRIGHT_PCT : 100,
    isOvercast(weather) ? OVERCAST_PCT : 100,
    isWindy(weather) ? WINDY_PCT : 100,
    100 + plant.toleranceOffset * TOLERANCE_STEP_PCT,
  ];

  // The minutes are kept as an integer fraction, so that an exact half always rounds up.
  let denominator = plant.pathLength - 1;
  let numerator =
    firstMinutes * denominator + (lastMinutes - firstMinutes) * (plant.currentDay - 1);
  for (const percentage of percentages) {
    numerator *= percentage;
    denominator *= 100;
  }
  const roundedMinutes = Math.round(numerator / (denominator * MINUTE_STEP)) * MINUTE_STEP;

  const pathMaxMinutes = Math.max(firstMinutes, lastMinutes);
  return Math.min(roundedMinutes, pathMaxMinutes, plant.recoveryCapMinutes ?? Infinity);
}
