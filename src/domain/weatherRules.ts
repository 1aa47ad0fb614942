import { endsOutdoors } from './paths';
import type { PauseCode } from './types/move';
import type { FrostSensitivity, Plant } from './types/plant';
import type { Conditions } from './types/weather';

export const BRING_IN_THRESHOLDS_C: Record<FrostSensitivity, number> = {
  tender: 10,
  halfHardy: 5,
  hardy: 0,
};

export const TYPICAL_LOW_MARGIN_C = 4;
export const COLD_DAMAGE_MARGIN_C = 3;
export const FROST_LOW_C = 2;
export const HEAT_HIGH_C = 32;
const COLD_DAY_HIGH_C = 10;
const BRIGHT_UV_INDEX = 7;
const CLEAR_CLOUD_PCT = 20;
const OVERCAST_CLOUD_PCT = 75;
const STRONG_WIND_KMH = 30;

export function isClear(weather: Conditions): boolean {
  return weather.cloudPct < CLEAR_CLOUD_PCT;
}

export function isBright(weather: Conditions): boolean {
  return weather.uvIndexMax >= BRIGHT_UV_INDEX || isClear(weather);
}

export function isOvercast(weather: Conditions): boolean {
  return weather.cloudPct > OVERCAST_CLOUD_PCT;
}

export function isWindy(weather: Conditions): boolean {
  return weather.maxWindKmh > STRONG_WIND_KMH;
}

export function hasTypicalLow(weather: Conditions): boolean {
  return weather.source === 'typical' || weather.isLowTypical === true;
}

export function hasTypicalHigh(weather: Conditions): boolean {
  return weather.source === 'typical' || weather.isHighTypical === true;
}

export function hasTypicalSky(weather: Conditions): boolean {
  return weather.source === 'typical' || weather.isSkyTypical === true;
}

export function hasTypicalWind(weather: Conditions): boolean {
  return weather.source === 'typical' || weather.isWindTypical === true;
}

/** Returns the low for night decisions: lowC, minus the margin when lowC is an average. */
export function getNightLowC(weather: Conditions): number {
  return hasTypicalLow(weather) ? weather.lowC - TYPICAL_LOW_MARGIN_C : weather.lowC;
}

export function isNightTooCold(plant: Plant, weather: Conditions): boolean {
  const marginC = plant.isColdDamaged ? COLD_DAMAGE_MARGIN_C : 0;
  return getNightLowC(weather) < BRING_IN_THRESHOLDS_C[plant.frostSensitivity] + marginC;
}

/** On the last day of a path that ends outdoors, a low equal to the threshold is also too cold. */
export function isTooColdToStayOut(plant: Plant, weather: Conditions): boolean {
  const isLastDay = plant.currentDay === plant.pathLength && endsOutdoors(plant.moveType);
  const isAtThreshold = getNightLowC(weather) === BRING_IN_THRESHOLDS_C[plant.frostSensitivity];
  return isNightTooCold(plant, weather) || (isLastDay && isAtThreshold);
}

/** Returns the first cause that pauses the plant, or null. Pauses use lowC without the margin. */
export function findPauseCode(
  { moveType, frostSensitivity }: Pick<Plant, 'moveType' | 'frostSensitivity'>,
  weather: Conditions
): PauseCode | null {
  const goesOutdoors = moveType !== 'windowChange';
  if (goesOutdoors && frostSensitivity !== 'hardy' && weather.lowC <= FROST_LOW_C) return 'frost';
  if (weather.highC >= HEAT_HIGH_C) return 'heat';
  if (!goesOutdoors) return null;
  if (frostSensitivity === 'tender' && weather.highC < COLD_DAY_HIGH_C) return 'coldDay';
  return weather.isStorm ? 'storm' : null;
}
