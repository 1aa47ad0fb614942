import { summarizeColdNight } from '../../src/domain/summarizeColdNight';
import type { PlantState } from '../../src/domain/types/garden';
import type { ForecastDay } from '../../src/domain/types/weather';
import {
  buildCompletedPlantState,
  buildForecastDays,
  buildGarden,
  buildPlantState,
  TODAY,
} from '../support/builders';

function summarizeNight(plants: PlantState[], weather: Partial<ForecastDay>) {
  const garden = buildGarden({ plants, forecastDays: buildForecastDays(weather) });
  return summarizeColdNight(garden.plants, garden.weatherByDate[TODAY]);
}

describe('summarizeColdNight', () => {
  const tomato = buildPlantState();
  const kale = buildPlantState({ name: 'Kale', frostSensitivity: 'hardy' });
  const fern = buildPlantState({ name: 'Fern', moveType: 'windowChange' });

  it.each([
    ['a routine bring-in on a warm night', tomato, { lowC: 15 }],
    ['a heat pause', tomato, { highC: 35 }],
    ['a hardy plant above its threshold', kale, { lowC: 3 }],
    ['a windowChange plant', fern, { lowC: -5 }],
  ])('returns null for %s', (_description, state, weather) => {
    expect(summarizeNight([state], weather)).toBeNull();
  });

  it('lists every plant that comes in once cold affects one', () => {
    expect(summarizeNight([tomato, kale, fern], { lowC: 3 })?.plantNames).toEqual([
      'Tomato',
      'Kale',
    ]);
  });

  it.each([null, 120])(
    'includes a last day at the threshold with recoveryCapMinutes %s',
    (recoveryCapMinutes) => {
      const state = buildPlantState({ currentDay: 10, recoveryCapMinutes });
      expect(summarizeNight([state], { lowC: 10 })?.plantNames).toEqual(['Tomato']);
    }
  );

  it('includes a plant in aftercare', () => {
    expect(
      summarizeNight([tomato, buildCompletedPlantState({ name: 'Basil' })], { lowC: 3 })
    ).toMatchObject({ plantNames: ['Tomato', 'Basil'], aftercareNames: ['Basil'] });
  });
});
