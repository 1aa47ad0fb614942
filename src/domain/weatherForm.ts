import type { Instant, LocalDate } from './dates';
import { estimateSunlight } from './estimateSunlight';
import {
  convertFromCelsius,
  convertToCelsius,
  isTemperatureInRange,
  parseTemperature,
  roundToDecimals,
  type TemperatureError,
} from './temperature';
import type { Garden } from './types/garden';
import type { Units } from './types/settings';
import type { Conditions, WeatherEntry } from './types/weather';
import { findWeatherEntry } from './weatherEntries';
import { isClear, isOvercast, isWindy } from './weatherRules';

export const SKIES = ['clear', 'mixed', 'overcast', 'storm'] as const;
export const WINDS = ['calm', 'breezy', 'strong'] as const;
export type Sky = (typeof SKIES)[number];
export type Wind = (typeof WINDS)[number];

const CLOUD_PCT_BY_SKY: Record<Sky, number> = { clear: 10, mixed: 50, overcast: 90, storm: 90 };
const KMH_BY_WIND: Record<Wind, number> = { calm: 10, breezy: 25, strong: 40 };
const MIN_BREEZY_KMH = 18;

/** The state of the Enter Weather form for one date. */
export interface WeatherForm {
  date: LocalDate;
  lowText: string;
  highText: string;
  isLowConfirmed: boolean;
  isHighConfirmed: boolean;
  sky: Sky;
  wind: Wind;
}

export type WeatherFieldError = TemperatureError | 'lowAboveHigh';

export interface ParsedWeatherForm {
  /** Null when a field has an error. */
  entry: WeatherEntry | null;
  lowError?: WeatherFieldError;
  highError?: WeatherFieldError;
}

export function classifySky(weather: Conditions): Sky {
  if (weather.isStorm) return 'storm';
  if (isClear(weather)) return 'clear';
  return isOvercast(weather) ? 'overcast' : 'mixed';
}

export function classifyWind(weather: Conditions): Wind {
  if (isWindy(weather)) return 'strong';
  return weather.maxWindKmh >= MIN_BREEZY_KMH ? 'breezy' : 'calm';
}

/** A confirmed temperature keeps one decimal. Any other is shown in whole degrees. */
export function formatTemperatureText(
  temperatureC: number,
  units: Units,
  isConfirmed: boolean
): string {
  return String(roundToDecimals(convertFromCelsius(temperatureC, units), isConfirmed ? 1 : 0));
}

/** Returns a form that holds the current values for date. */
export function createWeatherForm(garden: Garden, date: LocalDate): WeatherForm {
  const weather = garden.weatherByDate[date];
  const { isLowConfirmed = false, isHighConfirmed = false } = findWeatherEntry(garden, date) ?? {};
  const { units } = garden.settings;

  return {
    date,
    lowText: weather ? formatTemperatureText(weather.lowC, units, isLowConfirmed) : '',
    highText: weather ? formatTemperatureText(weather.highC, units, isHighConfirmed) : '',
    isLowConfirmed,
    isHighConfirmed,
    sky: weather ? classifySky(weather) : 'mixed',
    wind: weather ? classifyWind(weather) : 'calm',
  };
}

/** Adds step degrees to text, within the valid range. Unreadable text counts as 0 °C. */
export function stepTemperatureText(text: string, step: number, units: Units): string {
  const parsed = parseTemperature(text, units);
  const temperature = convertFromCelsius(parsed.error ? 0 : parsed.temperatureC, units) + step;
  if (!isTemperatureInRange(convertToCelsius(temperature, units))) return text;
  return String(roundToDecimals(temperature, 1));
}

export function parseWeatherForm(
  form: WeatherForm,
  garden: Garden,
  now: Instant
): ParsedWeatherForm {
  const { units, place } = garden.settings;
  if (!place) throw new TypeError('settings.place must be set before weather is entered');

  const low = parseTemperature(form.lowText, units);
  const high = parseTemperature(form.highText, units);
  if (low.error || high.error) return { entry: null, lowError: low.error, highError: high.error };
  if (low.temperatureC > high.temperatureC) return { entry: null, lowError: 'lowAboveHigh' };

  // An unchanged sky or wind keeps its exact values, so that saving does not alter the minutes.
  const weather = garden.weatherByDate[form.date];
  const isSkyUnchanged = weather && classifySky(weather) === form.sky;
  const isWindUnchanged = weather && classifyWind(weather) === form.wind;
  const cloudPct = isSkyUnchanged ? weather.cloudPct : CLOUD_PCT_BY_SKY[form.sky];
  const sunlight = isSkyUnchanged ? weather : estimateSunlight(place.latitude, form.date, cloudPct);

  return {
    entry: {
      date: form.date,
      latitude: place.latitude,
      longitude: place.longitude,
      lowC: low.temperatureC,
      highC: high.temperatureC,
      maxWindKmh: isWindUnchanged ? weather.maxWindKmh : KMH_BY_WIND[form.wind],
      cloudPct,
      uvIndexMax: sunlight.uvIndexMax,
      sunshineSec: sunlight.sunshineSec,
      isStorm: form.sky === 'storm',
      isLowConfirmed: form.isLowConfirmed,
      isHighConfirmed: form.isHighConfirmed,
      enteredAt: now,
    },
  };
}
