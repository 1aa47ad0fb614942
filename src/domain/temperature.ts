import type { Units } from './types/settings';

export const MIN_TEMPERATURE_C = -60;
export const MAX_TEMPERATURE_C = 60;

export type TemperatureError = 'empty' | 'notANumber' | 'outOfRange';
export type ParsedTemperature =
  { temperatureC: number; error?: undefined } | { error: TemperatureError };

export function isTemperatureInRange(temperatureC: number): boolean {
  return temperatureC >= MIN_TEMPERATURE_C && temperatureC <= MAX_TEMPERATURE_C;
}

/** Never returns negative zero. */
export function roundToDecimals(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  return Math.round(value * scale) / scale || 0;
}

export function convertFromCelsius(temperatureC: number, units: Units): number {
  return units === 'celsius' ? temperatureC : (temperatureC * 9) / 5 + 32;
}

/** Rounds to 2 decimals, so that 35.6 °F is exactly the 2 °C threshold. */
export function convertToCelsius(temperature: number, units: Units): number {
  return roundToDecimals(units === 'celsius' ? temperature : ((temperature - 32) * 5) / 9, 2);
}

// Replaced before NFKC normalization, which would turn "1⁰" into "10".
const DEGREE_SIGN_VARIANTS = /[º˚⁰]/g;
const INVISIBLE_CHARACTERS = /[\u200B-\u200F]/g;
const TEMPERATURE_PATTERN = /^([+-]?)\s*(\d+\.?\d*|\.\d+)\s*([cf]?)$/;
const UNITS_BY_SUFFIX: Partial<Record<string, Units>> = { c: 'celsius', f: 'fahrenheit' };

/** Accepts a decimal comma, any dash as minus, and a degree sign. A C or F suffix overrides units. */
export function parseTemperature(text: string, units: Units): ParsedTemperature {
  const normalizedText = text
    .replace(DEGREE_SIGN_VARIANTS, '°')
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/°|deg(rees?)?/i, ' ')
    .replace(/[−‐‒–—]/, '-')
    .replace(',', '.')
    .trim()
    .toLowerCase();
  if (normalizedText === '') return { error: 'empty' };

  const match = TEMPERATURE_PATTERN.exec(normalizedText);
  if (!match) return { error: 'notANumber' };

  const [, sign, digits, suffix] = match;
  const temperatureC = convertToCelsius(Number(sign + digits), UNITS_BY_SUFFIX[suffix] ?? units);
  return isTemperatureInRange(temperatureC) ? { temperatureC } : { error: 'outOfRange' };
}
