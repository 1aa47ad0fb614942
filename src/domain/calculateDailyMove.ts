import { calculateMinutes } from './calculateMinutes';
import { calculateExposure } from './paths';
import { buildPauseReason, selectReason } from './selectReason';
import type { MoveAdvice, Reason } from './types/move';
import type { Plant } from './types/plant';
import type { Conditions } from './types/weather';
import { findPauseCode, isTooColdToStayOut } from './weatherRules';

function shouldBringIn(plant: Plant, weather: Conditions, minutesOutside: number): boolean {
  if (plant.moveType === 'windowChange') return false;
  if (minutesOutside === 0 || isTooColdToStayOut(plant, weather)) return true;
  return plant.moveType === 'setOut' && plant.currentDay < plant.pathLength;
}

function buildIndoorMove(plant: Plant, reason: Reason): MoveAdvice {
  return {
    minutesOutside: 0,
    exposure: 'indoors',
    bringInTonight: plant.moveType !== 'windowChange',
    paused: reason.code !== 'noForecast',
    reason,
  };
}

/** Returns the move for plant.currentDay. Without forecastDay the plant stays indoors. */
export function calculateDailyMove(plant: Plant, forecastDay: Conditions | undefined): MoveAdvice {
  if (!forecastDay) return buildIndoorMove(plant, { code: 'noForecast' });

  const pauseCode = findPauseCode(plant, forecastDay);
  if (pauseCode) return buildIndoorMove(plant, buildPauseReason(pauseCode, forecastDay));

  // A windowChange plant is indoors, so wind does not apply.
  const weather =
    plant.moveType === 'windowChange' ? { ...forecastDay, maxWindKmh: 0 } : forecastDay;
  const minutesOutside = calculateMinutes(plant, weather);
  const bringInTonight = shouldBringIn(plant, weather, minutesOutside);
  return {
    minutesOutside,
    exposure: minutesOutside === 0 ? 'indoors' : calculateExposure(plant, plant.currentDay),
    bringInTonight,
    paused: false,
    reason: selectReason(plant, weather, minutesOutside, bringInTonight),
  };
}

/** True when the plant comes in tonight only because of the margin on a typical low. */
export function isBroughtInByMargin(plant: Plant, weather: Conditions): boolean {
  const weatherWithoutMargin: Conditions = { ...weather, source: 'manual', isLowTypical: false };
  return (
    calculateDailyMove(plant, weather).bringInTonight &&
    !calculateDailyMove(plant, weatherWithoutMargin).bringInTonight
  );
}
