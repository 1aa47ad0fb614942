import { calculateMinutes } from '../../src/domain/calculateMinutes';
import { PATHS } from '../../src/domain/paths';
import { buildPlant, buildWeather } from '../support/builders';

const SKIES_BY_NAME = { mixed: {}, bright: { cloudPct: 10 }, overcast: { cloudPct: 90 } };

describe('calculateMinutes', () => {
  it.each([
    ['setOut', 'mixed', [30, 75, 135, 180, 225, 285, 330, 375, 435, 480]],
    ['setOut', 'bright', [15, 60, 90, 120, 165, 195, 225, 270, 300, 330]],
    ['setOut', 'overcast', [45, 105, 165, 240, 300, 360, 435, 480, 480, 480]],
    ['bringIn', 'mixed', [480, 420, 375, 315, 270, 210, 165, 105, 60, 0]],
    ['newArrival', 'mixed', [30, 90, 135, 195, 255, 300, 360]],
    ['windowChange', 'mixed', [60, 150, 240, 330, 420, 510, 600]],
  ] as const)('follows the %s path when the sky is %s', (moveType, sky, expectedMinutes) => {
    const weather = buildWeather(SKIES_BY_NAME[sky]);
    const minutes = Array.from({ length: PATHS[moveType].length }, (_, index) =>
      calculateMinutes(buildPlant({ moveType, currentDay: index + 1 }), weather)
    );
    expect(minutes).toEqual(expectedMinutes);
  });

  it.each([
    [{ uvIndexMax: 6.9 }, 225],
    [{ uvIndexMax: 7 }, 165],
    [{ cloudPct: 20 }, 225],
    [{ cloudPct: 19 }, 165],
    [{ cloudPct: 75 }, 225],
    [{ cloudPct: 76 }, 300],
    [{ maxWindKmh: 30 }, 225],
    [{ maxWindKmh: 31 }, 180],
    [{ uvIndexMax: 8, cloudPct: 10 }, 165],
    [{ uvIndexMax: 8, cloudPct: 90 }, 210],
    [{ cloudPct: 10, maxWindKmh: 40 }, 135],
  ])('adjusts a base of 230 minutes for %j to %i', (weather, expectedMinutes) => {
    expect(calculateMinutes(buildPlant({ currentDay: 5 }), buildWeather(weather))).toBe(
      expectedMinutes
    );
  });

  it.each([
    [-2, 180],
    [-1, 210],
    [1, 255],
    [2, 270],
  ])(
    'adjusts a base of 230 minutes for a toleranceOffset of %i to %i',
    (toleranceOffset, expectedMinutes) => {
      const plant = buildPlant({ currentDay: 5, toleranceOffset });
      expect(calculateMinutes(plant, buildWeather())).toBe(expectedMinutes);
    }
  );

  it.each([
    ['setOut', 10, 480],
    ['bringIn', 1, 480],
    ['newArrival', 7, 360],
    ['windowChange', 7, 600],
  ] as const)('clamps %s on day %i to %i minutes', (moveType, currentDay, expectedMinutes) => {
    const plant = buildPlant({ moveType, currentDay, toleranceOffset: 2 });
    expect(calculateMinutes(plant, buildWeather({ cloudPct: 90 }))).toBe(expectedMinutes);
  });

  it('applies the recovery cap after the weather', () => {
    const plant = buildPlant({ currentDay: 5, recoveryCapMinutes: 135 });
    expect(calculateMinutes(plant, buildWeather({ cloudPct: 90 }))).toBe(135);
  });
});
