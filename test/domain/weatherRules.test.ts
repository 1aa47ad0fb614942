import { findPauseCode, getNightLowC } from '../../src/domain/weatherRules';
import { buildPlant, buildWeather } from '../support/builders';

describe('findPauseCode', () => {
  it.each([
    ['tender', { lowC: 2 }, 'frost'],
    ['tender', { lowC: 2.1 }, null],
    ['halfHardy', { lowC: 2 }, 'frost'],
    ['hardy', { lowC: -5 }, null],
    ['hardy', { highC: 32 }, 'heat'],
    ['tender', { highC: 31.9 }, null],
    ['tender', { highC: 9.9, lowC: 4 }, 'coldDay'],
    ['tender', { highC: 10, lowC: 4 }, null],
    ['halfHardy', { highC: 6, lowC: 4 }, null],
    ['hardy', { isStorm: true }, 'storm'],
  ] as const)('gives a %s plant in %j the pause %s', (frostSensitivity, weather, expected) => {
    expect(findPauseCode(buildPlant({ frostSensitivity }), buildWeather(weather))).toBe(expected);
  });

  it.each([
    ['frost', 'heat', { lowC: 1, highC: 33 }],
    ['frost', 'coldDay', { lowC: 1, highC: 8 }],
    ['heat', 'storm', { highC: 33, isStorm: true }],
    ['coldDay', 'storm', { lowC: 4, highC: 8, isStorm: true }],
  ])('ranks %s above %s', (expected, _otherCode, weather) => {
    expect(findPauseCode(buildPlant(), buildWeather(weather))).toBe(expected);
  });

  it.each([
    [{ lowC: -10, highC: -2 }, null],
    [{ isStorm: true }, null],
    [{ highC: 32 }, 'heat'],
  ])('gives a windowChange plant in %j the pause %s', (weather, expected) => {
    const plant = buildPlant({ moveType: 'windowChange' });
    expect(findPauseCode(plant, buildWeather(weather))).toBe(expected);
  });

  it('applies no margin to a typical low', () => {
    expect(findPauseCode(buildPlant(), buildWeather({ source: 'typical', lowC: 3 }))).toBeNull();
  });
});

describe('getNightLowC', () => {
  it.each([
    [{ source: 'typical' }, 8],
    [{ source: 'manual', isLowTypical: true }, 8],
    [{ source: 'manual' }, 12],
    [{ source: 'forecast' }, 12],
  ] as const)('reads a low of 12 °C with %j as %i °C', (weather, expected) => {
    expect(getNightLowC(buildWeather({ lowC: 12, ...weather }))).toBe(expected);
  });
});
