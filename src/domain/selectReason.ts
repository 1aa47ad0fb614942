import type { PauseCode, Reason, TemperatureReason } from './types/move';
import type { Plant } from './types/plant';
import type { Conditions } from './types/weather';
import {
  getNightLowC,
  hasTypicalHigh,
  hasTypicalLow,
  hasTypicalSky,
  hasTypicalWind,
  isBright,
  isClear,
  isNightTooCold,
  isOvercast,
  isWindy,
} from './weatherRules';

export function buildPauseReason(code: PauseCode, weather: Conditions): Reason {
  switch (code) {
    case 'frost':
      return { code, temperatureC: weather.lowC, isTypical: hasTypicalLow(weather) };
    case 'heat':
    case 'coldDay':
      return { code, temperatureC: weather.highC, isTypical: hasTypicalHigh(weather) };
    case 'storm':
      return { code };
  }
}

function buildNightReason(code: TemperatureReason['code'], weather: Conditions): Reason {
  return { code, temperatureC: getNightLowC(weather), isTypical: hasTypicalLow(weather) };
}

function selectLastDayReason(plant: Plant, weather: Conditions, bringInTonight: boolean): Reason {
  if (plant.moveType === 'bringIn') return { code: 'lastDayIndoors' };
  if (plant.moveType === 'windowChange') return { code: 'lastDayWindow' };
  return buildNightReason(bringInTonight ? 'lastDayBringIn' : 'lastDayStayOut', weather);
}

/** Returns the strongest factor of an unpaused move. */
export function selectReason(
  plant: Plant,
  weather: Conditions,
  minutesOutside: number,
  bringInTonight: boolean
): Reason {
  const isTypical = hasTypicalSky(weather);

  if (minutesOutside === plant.recoveryCapMinutes) return { code: 'recovery' };
  if (plant.currentDay === plant.pathLength) {
    return selectLastDayReason(plant, weather, bringInTonight);
  }
  if (isBright(weather)) {
    return { code: 'bright', uvIndex: weather.uvIndexMax, isClear: isClear(weather), isTypical };
  }
  if (isOvercast(weather)) return { code: 'overcast', isTypical };
  if (isWindy(weather)) {
    return { code: 'wind', windKmh: weather.maxWindKmh, isTypical: hasTypicalWind(weather) };
  }
  if (plant.toleranceOffset < 0) return { code: 'toleranceLowered' };
  if (plant.toleranceOffset > 0) return { code: 'toleranceRaised' };
  if (bringInTonight && isNightTooCold(plant, weather)) {
    return buildNightReason('coldNight', weather);
  }
  return { code: 'ordinaryStep' };
}
