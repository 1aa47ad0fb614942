import { HOUR_MS } from '../../src/domain/dates';
import {
  buildForecastDays,
  isForecastExpired,
  isForecastStale,
} from '../../src/domain/forecastCache';
import { buildWeather, NOW, SAVED_PLACE, TODAY } from '../support/builders';

const cache = buildForecastDays([buildWeather()], [TODAY], SAVED_PLACE, NOW);

describe.each([
  ['isForecastStale', isForecastStale, 6],
  ['isForecastExpired', isForecastExpired, 24],
])('%s', (_name, isOverAge, maxAgeHours) => {
  it(`is false at ${maxAgeHours} hours`, () => {
    expect(isOverAge(cache, NOW + maxAgeHours * HOUR_MS)).toBe(false);
  });

  it(`is true after ${maxAgeHours} hours`, () => {
    expect(isOverAge(cache, NOW + maxAgeHours * HOUR_MS + 1)).toBe(true);
  });

  it('is true for an empty cache', () => {
    expect(isOverAge([], NOW)).toBe(true);
  });
});

describe('buildForecastDays', () => {
  it('keeps only the requested dates, with the position and fetchedAt', () => {
    const days = [buildWeather({ date: '2027-05-13' }), buildWeather()];
    expect(buildForecastDays(days, [TODAY], SAVED_PLACE, NOW)).toMatchObject([
      { date: '2027-05-14', latitude: 51.51, longitude: -0.13, fetchedAt: NOW },
    ]);
  });

  it.each([
    { date: '2027-05-15' },
    { lowC: NaN },
    { lowC: 21 },
    { highC: 61 },
    { cloudPct: 101 },
    { maxWindKmh: -1 },
  ])('rejects a response with %p', (weather) => {
    expect(() => buildForecastDays([buildWeather(weather)], [TODAY], SAVED_PLACE, NOW)).toThrow(
      RangeError
    );
  });
});
