import { mergeWeather } from '../../src/domain/mergeWeather';
import { buildForecastDays, buildWeatherEntry, SAVED_PLACE, TODAY } from '../support/builders';

const typicalDays = buildForecastDays({ source: 'typical', lowC: 12.4 });

describe('mergeWeather', () => {
  it('overrides only the date of an entry', () => {
    expect(mergeWeather(typicalDays, [buildWeatherEntry({ lowC: 1 })], SAVED_PLACE)).toMatchObject({
      '2027-05-14': { source: 'manual', lowC: 1, isLowTypical: false },
      '2027-05-15': { source: 'typical', lowC: 12.4 },
    });
  });

  it('ignores an entry for another place', () => {
    const entry = buildWeatherEntry({ latitude: 48.86, longitude: 2.35 });
    expect(mergeWeather(typicalDays, [entry], SAVED_PLACE)[TODAY]?.source).toBe('typical');
  });

  it.each([
    ['typical weather', typicalDays, { lowC: 12.4, isLowTypical: true }],
    ['a newer forecast', buildForecastDays({ lowC: 3 }), { lowC: 3, isLowTypical: false }],
    ['the entry, as typical, without a cache', [], { lowC: 12, isLowTypical: true }],
  ])('takes an unconfirmed low from %s', (_description, forecastDays, expected) => {
    const entry = buildWeatherEntry({ lowC: 12, isLowConfirmed: false });
    expect(mergeWeather(forecastDays, [entry], SAVED_PLACE)[TODAY]).toMatchObject(expected);
  });
});
