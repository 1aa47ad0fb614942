import {
  formatDegrees,
  formatDistance,
  formatTemperature,
  formatWind,
} from '../../src/i18n/formatUnits';

describe('formatDegrees', () => {
  it.each([
    [-0.3, 'celsius', '0°'],
    [-0.5, 'celsius', '0°'],
    [-3, 'celsius', '−3°'],
    [-17.9, 'fahrenheit', '0°'],
    [9.44, 'fahrenheit', '49°'],
    [40, 'fahrenheit', '104°'],
  ] as const)('shows %d °C in %s as %s', (temperatureC, units, expected) => {
    expect(formatDegrees(temperatureC, units)).toBe(expected);
  });
});

describe('formatTemperature', () => {
  it.each([
    ['celsius', '0\u00A0°C'],
    ['fahrenheit', '31\u00A0°F'],
  ] as const)('shows -0.3 °C in %s as %s', (units, expected) => {
    expect(formatTemperature(-0.3, units)).toBe(expected);
  });
});

describe('formatWind', () => {
  it.each([
    ['celsius', '40 km/h'],
    ['fahrenheit', '25 mph'],
  ] as const)('shows 40 km/h with %s as %s', (units, expected) => {
    expect(formatWind(40, units)).toBe(expected);
  });
});

describe('formatDistance', () => {
  it.each([
    ['celsius', '220 km'],
    ['fahrenheit', '137 mi'],
  ] as const)('shows 220 km with %s as %s', (units, expected) => {
    expect(formatDistance(220, units)).toBe(expected);
  });
});
