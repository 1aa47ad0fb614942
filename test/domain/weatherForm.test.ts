import {
  createWeatherForm,
  parseWeatherForm,
  stepTemperatureText,
  type WeatherForm,
} from '../../src/domain/weatherForm';
import { buildForecastDays, buildGarden, buildWeatherEntry, NOW, TODAY } from '../support/builders';

const forecastDays = buildForecastDays({
  source: 'typical',
  lowC: 12.4,
  cloudPct: 62,
  maxWindKmh: 21,
});
const garden = buildGarden({ forecastDays });

function parseChanges(changes: Partial<WeatherForm>) {
  return parseWeatherForm({ ...createWeatherForm(garden, TODAY), ...changes }, garden, NOW);
}

describe('createWeatherForm', () => {
  it('starts at the current values, unconfirmed', () => {
    expect(createWeatherForm(garden, TODAY)).toEqual({
      date: '2027-05-14',
      lowText: '12',
      highText: '20',
      isLowConfirmed: false,
      isHighConfirmed: false,
      sky: 'mixed',
      wind: 'breezy',
    });
  });

  it('shows an entered Fahrenheit low as it was typed', () => {
    const fahrenheitGarden = buildGarden({
      settings: { units: 'fahrenheit' },
      weatherEntries: [buildWeatherEntry({ lowC: 9.44 })],
    });
    expect(createWeatherForm(fahrenheitGarden, TODAY)).toMatchObject({
      lowText: '49',
      isLowConfirmed: true,
    });
  });

  it('starts empty without weather', () => {
    expect(createWeatherForm(buildGarden({ forecastDays: [] }), TODAY)).toMatchObject({
      lowText: '',
      highText: '',
    });
  });
});

describe('parseWeatherForm', () => {
  it('keeps the sky and the wind when only the low changes', () => {
    expect(parseChanges({ lowText: '3,5', isLowConfirmed: true }).entry).toMatchObject({
      lowC: 3.5,
      cloudPct: 62,
      uvIndexMax: 4,
      maxWindKmh: 21,
    });
  });

  it.each([
    [{ sky: 'clear' }, { cloudPct: 10, isStorm: false }],
    [{ sky: 'overcast' }, { cloudPct: 90, isStorm: false }],
    [{ sky: 'storm' }, { isStorm: true }],
    [{ wind: 'calm' }, { maxWindKmh: 10 }],
    [{ wind: 'strong' }, { maxWindKmh: 40 }],
  ] as const)('converts %j to %j', (changes, expected) => {
    expect(parseChanges(changes).entry).toMatchObject(expected);
  });

  it('derives a higher UV index for a clear sky', () => {
    expect(parseChanges({ sky: 'clear' }).entry?.uvIndexMax).toBeGreaterThan(4);
  });

  it('leaves the low unconfirmed when only the sky changes', () => {
    expect(parseChanges({ sky: 'clear' }).entry?.isLowConfirmed).toBe(false);
  });

  it('accepts a low that equals the high', () => {
    expect(parseChanges({ lowText: '20' }).entry).toMatchObject({ lowC: 20, highC: 20 });
  });

  it.each([
    [{ lowText: '21' }, { lowError: 'lowAboveHigh' }],
    [{ highText: '61' }, { highError: 'outOfRange' }],
    [
      { lowText: '', highText: 'warm' },
      { lowError: 'empty', highError: 'notANumber' },
    ],
  ])('rejects %j with %j', (changes, expectedErrors) => {
    expect(parseChanges(changes)).toEqual({ entry: null, ...expectedErrors });
  });
});

describe('stepTemperatureText', () => {
  it.each([
    ['0', -1, 'celsius', '-1'],
    ['−1', 1, 'celsius', '0'],
    ['3,5', 1, 'celsius', '4.5'],
    ['60', 1, 'celsius', '60'],
    ['', 1, 'celsius', '1'],
    ['49', 1, 'fahrenheit', '50'],
  ] as const)('steps %j by %i in %s to %j', (text, step, units, expected) => {
    expect(stepTemperatureText(text, step, units)).toBe(expected);
  });
});
