import { calculateDailyMove } from '../../src/domain/calculateDailyMove';
import { selectCareTip } from '../../src/domain/selectCareTip';
import type { Plant } from '../../src/domain/types/plant';
import type { Conditions } from '../../src/domain/types/weather';
import { buildMove, buildPlant, buildWeather } from '../support/builders';

function selectTip(plantOverrides: Partial<Plant>, weatherOverrides: Partial<Conditions>) {
  const plant = buildPlant(plantOverrides);
  const weather = buildWeather(weatherOverrides);
  return selectCareTip(plant, buildMove(calculateDailyMove(plant, weather), plant), weather);
}

describe('selectCareTip', () => {
  it.each([
    ['origin.growLight', { origin: 'growLight' }, {}],
    ['origin.greenhouse', { origin: 'greenhouse', currentDay: 2 }, {}],
    ['watering', { currentDay: 3 }, {}],
    ['breeze', { currentDay: 5 }, { maxWindKmh: 25 }],
    ['shelter', {}, { maxWindKmh: 40 }],
    ['transplant', { currentDay: 9 }, {}],
    ['heat', {}, { highC: 35 }],
    ['indoors', { currentDay: 9 }, { lowC: 0, maxWindKmh: 40 }],
    ['pestCheck', { moveType: 'bringIn', currentDay: 5 }, {}],
    ['leafDrop', { moveType: 'bringIn', currentDay: 6 }, {}],
    ['quarantine', { moveType: 'newArrival' }, {}],
    ['quarantine', { moveType: 'windowChange', origin: 'shipped' }, {}],
    ['windowGlass', { moveType: 'windowChange' }, { maxWindKmh: 40 }],
    ['windowTurn', { moveType: 'windowChange', currentDay: 3 }, {}],
  ] as const)('selects %s for %j in %j', (expectedTip, plant, weather) => {
    expect(selectTip(plant, weather)).toBe(expectedTip);
  });

  it('does not suggest planting out while the night is too cold for the plant', () => {
    expect(selectTip({ currentDay: 10 }, { lowC: 4 })).toBe('watering');
  });
});
