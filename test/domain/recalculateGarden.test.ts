import { HOUR_MS } from '../../src/domain/dates';
import { recalculateGarden } from '../../src/domain/recalculateGarden';
import {
  buildForecastDays,
  buildGarden,
  buildPlantState,
  buildWeatherEntry,
  NOW,
} from '../support/builders';
import { buildGardenUpdate, getFirstState } from '../support/gardenUpdates';

describe('recalculateGarden', () => {
  it('returns the same garden object when nothing changed', () => {
    const garden = buildGarden({ plants: [buildPlantState()] });
    expect(recalculateGarden(garden, NOW + HOUR_MS).garden).toBe(garden);
  });

  it('ignores a cache that is over 24 hours old', () => {
    const update = recalculateGarden(buildGardenUpdate().garden, NOW + 25 * HOUR_MS);
    expect(getFirstState(update).move?.reason.code).toBe('noForecast');
  });

  it('gives a move from an entry when the cache has expired', () => {
    const { garden } = buildGardenUpdate({}, [{ cloudPct: 90 }]);
    const update = recalculateGarden(garden, NOW + 25 * HOUR_MS);
    expect(getFirstState(update).move?.minutesOutside).toBe(45);
  });

  it('pauses a tender plant when 1 °C is entered over a typical low of 12 °C', () => {
    const garden = buildGarden({
      plants: [buildPlantState()],
      forecastDays: buildForecastDays({ source: 'typical', lowC: 12 }),
    });
    const weatherEntries = [buildWeatherEntry({ lowC: 1 })];
    const update = recalculateGarden({ ...garden, weatherEntries }, NOW);
    expect(getFirstState(update).plant.status).toBe('paused');
  });
});
