import * as fc from 'fast-check';
import { calculateDailyMove, isBroughtInByMargin } from '../../src/domain/calculateDailyMove';
import { PATHS } from '../../src/domain/paths';
import { buildPlant, buildWeather } from '../support/builders';

describe('calculateDailyMove', () => {
  it('starts a tender set-out with 30 minutes in the shade', () => {
    expect(calculateDailyMove(buildPlant(), buildWeather())).toEqual({
      minutesOutside: 30,
      exposure: 'shade',
      bringInTonight: true,
      paused: false,
      reason: { code: 'ordinaryStep' },
    });
  });

  it.each(['setOut', 'bringIn', 'newArrival'] as const)(
    'keeps a tender %s plant indoors at a low of 1 °C',
    (moveType) => {
      expect(calculateDailyMove(buildPlant({ moveType }), buildWeather({ lowC: 1 }))).toEqual({
        minutesOutside: 0,
        exposure: 'indoors',
        bringInTonight: true,
        paused: true,
        reason: { code: 'frost', temperatureC: 1, isTypical: false },
      });
    }
  );

  it('keeps a plant indoors without a forecast', () => {
    expect(calculateDailyMove(buildPlant({ currentDay: 10 }), undefined)).toEqual({
      minutesOutside: 0,
      exposure: 'indoors',
      bringInTonight: true,
      paused: false,
      reason: { code: 'noForecast' },
    });
  });

  it.each([
    { moveType: 'bringIn', currentDay: 10 },
    { moveType: 'newArrival', recoveryCapMinutes: 0 },
  ] as const)('keeps the 0-minute move of %j indoors without a pause', (plant) => {
    expect(calculateDailyMove(buildPlant(plant), buildWeather())).toMatchObject({
      minutesOutside: 0,
      exposure: 'indoors',
      bringInTonight: true,
      paused: false,
    });
  });

  it('ignores frost and wind for a windowChange plant', () => {
    const weather = buildWeather({ lowC: -10, highC: -2, maxWindKmh: 60 });
    expect(calculateDailyMove(buildPlant({ moveType: 'windowChange' }), weather)).toEqual({
      minutesOutside: 60,
      exposure: 'sun',
      bringInTonight: false,
      paused: false,
      reason: { code: 'ordinaryStep' },
    });
  });

  it('shortens a windowChange move under a clear sky', () => {
    const plant = buildPlant({ moveType: 'windowChange', currentDay: 2 });
    expect(calculateDailyMove(plant, buildWeather({ cloudPct: 10 })).minutesOutside).toBe(105);
  });
});

describe('bringInTonight', () => {
  it.each([
    ['tender', 9.9, true],
    ['tender', 10, false],
    ['halfHardy', 4.9, true],
    ['halfHardy', 5, false],
    ['hardy', -0.1, true],
    ['hardy', 0, false],
  ] as const)('for a %s arrival on day 3 at %d °C is %s', (frostSensitivity, lowC, expected) => {
    const plant = buildPlant({ moveType: 'newArrival', currentDay: 3, frostSensitivity });
    expect(calculateDailyMove(plant, buildWeather({ lowC })).bringInTonight).toBe(expected);
  });

  it('is true on a warm night before the last set-out day', () => {
    const plant = buildPlant({ currentDay: 9, frostSensitivity: 'hardy' });
    expect(calculateDailyMove(plant, buildWeather({ lowC: 18 })).bringInTonight).toBe(true);
  });

  it.each([
    ['setOut', 'forecast', 10, true],
    ['setOut', 'forecast', 10.1, false],
    ['newArrival', 'forecast', 10, true],
    ['newArrival', 'forecast', 10.1, false],
    ['setOut', 'manual', 12, false],
    ['setOut', 'typical', 12, true],
    ['setOut', 'typical', 14, true],
    ['setOut', 'typical', 14.1, false],
  ] as const)(
    'on the last %s day with a %s low of %d °C is %s',
    (moveType, source, lowC, expected) => {
      const plant = buildPlant({ moveType, currentDay: PATHS[moveType].length });
      expect(calculateDailyMove(plant, buildWeather({ source, lowC })).bringInTonight).toBe(
        expected
      );
    }
  );

  it.each([
    ['forecast', 12.9, true],
    ['forecast', 13, false],
    ['typical', 16.9, true],
    ['typical', 17, false],
  ] as const)('after cold damage with a %s low of %d °C is %s', (source, lowC, expected) => {
    const plant = buildPlant({ moveType: 'bringIn', isColdDamaged: true });
    expect(calculateDailyMove(plant, buildWeather({ source, lowC })).bringInTonight).toBe(expected);
  });

  it('is false for a paused windowChange plant', () => {
    const plant = buildPlant({ moveType: 'windowChange' });
    expect(calculateDailyMove(plant, buildWeather({ highC: 35 })).bringInTonight).toBe(false);
  });

  it.each([
    ['tender', 9.9],
    ['halfHardy', 4.9],
    ['hardy', -0.1],
  ] as const)('is true for any outdoor %s plant at %d °C or less', (frostSensitivity, maxLowC) => {
    const plants = fc
      .record({
        moveType: fc.constantFrom('setOut', 'bringIn', 'newArrival'),
        currentDay: fc.integer({ min: 1, max: 10 }),
        recoveryCapMinutes: fc.constantFrom(null, 0, 120),
        isColdDamaged: fc.boolean(),
      })
      .map((traits) => buildPlant({ ...traits, frostSensitivity }))
      .filter((plant) => plant.currentDay <= plant.pathLength);
    const coldNights = fc
      .record({
        source: fc.constantFrom('typical', 'manual', 'forecast'),
        lowC: fc.double({ min: -60, max: maxLowC, noNaN: true }),
        highC: fc.integer({ min: 10, max: 40 }),
        cloudPct: fc.nat(100),
      })
      .map(buildWeather);

    fc.assert(
      fc.property(plants, coldNights, (plant, weather) => {
        expect(calculateDailyMove(plant, weather).bringInTonight).toBe(true);
      }),
      { seed: 1, numRuns: 300 }
    );
  });
});

describe('isBroughtInByMargin', () => {
  it.each([
    [10, 'typical', 12, true],
    [10, 'typical', 9, false],
    [10, 'typical', 15, false],
    [10, 'manual', 12, false],
    [5, 'typical', 12, false],
  ] as const)(
    'on set-out day %i with a %s low of %i °C is %s',
    (currentDay, source, lowC, expected) => {
      const weather = buildWeather({ source, lowC });
      expect(isBroughtInByMargin(buildPlant({ currentDay }), weather)).toBe(expected);
    }
  );
});
