import { calculateDailyMove } from '../../src/domain/calculateDailyMove';
import type { Plant } from '../../src/domain/types/plant';
import type { Conditions } from '../../src/domain/types/weather';
import { buildPlant, buildWeather } from '../support/builders';

function calculateReason(plant: Partial<Plant>, weather: Partial<Conditions>) {
  return calculateDailyMove(buildPlant(plant), buildWeather(weather)).reason;
}

describe('the reason of a move', () => {
  it.each([
    ['storm', 'recovery', { recoveryCapMinutes: 15 }, { isStorm: true }],
    ['recovery', 'lastDayStayOut', { currentDay: 10, recoveryCapMinutes: 120 }, {}],
    ['lastDayStayOut', 'bright', { currentDay: 10 }, { uvIndexMax: 8 }],
    ['bright', 'overcast', {}, { uvIndexMax: 8, cloudPct: 90 }],
    ['overcast', 'wind', {}, { cloudPct: 90, maxWindKmh: 40 }],
    ['wind', 'toleranceLowered', { toleranceOffset: -1 }, { maxWindKmh: 40 }],
    ['toleranceLowered', 'coldNight', { toleranceOffset: -1 }, { lowC: 6 }],
    ['toleranceRaised', 'coldNight', { toleranceOffset: 1 }, { lowC: 6 }],
    ['coldNight', 'ordinaryStep', {}, { lowC: 6 }],
  ])('ranks %s above %s', (expectedCode, _otherCode, plant, weather) => {
    expect(calculateReason(plant, weather).code).toBe(expectedCode);
  });

  it.each([
    ['newArrival', 7, 'lastDayStayOut'],
    ['bringIn', 10, 'lastDayIndoors'],
    ['windowChange', 7, 'lastDayWindow'],
  ] as const)('ends %s on day %i with %s', (moveType, currentDay, expectedCode) => {
    expect(calculateReason({ moveType, currentDay }, {}).code).toBe(expectedCode);
  });

  it('ignores a recovery cap that is above the minutes', () => {
    expect(calculateReason({ recoveryCapMinutes: 120 }, { cloudPct: 10 }).code).toBe('bright');
  });

  it('carries the low after the margin on a typical night', () => {
    expect(calculateReason({ currentDay: 10 }, { source: 'typical', lowC: 12 })).toEqual({
      code: 'lastDayBringIn',
      temperatureC: 8,
      isTypical: true,
    });
  });

  it('marks an unconfirmed high as typical on an entered date', () => {
    expect(calculateReason({}, { source: 'manual', highC: 34, isHighTypical: true })).toEqual({
      code: 'heat',
      temperatureC: 34,
      isTypical: true,
    });
  });
});
