import { HOUR_MS, type Instant, type LocalDate } from './dates';
import { pickWeatherValues } from './mergeWeather';
import { isTemperatureInRange } from './temperature';
import type { ForecastDay, Position, WeatherDay } from './types/weather';

const STALE_AGE_MS = 6 * HOUR_MS;
const EXPIRY_AGE_MS = 24 * HOUR_MS;

function getCacheAgeMs(forecastDays: ForecastDay[], now: Instant): number {
  return forecastDays.length === 0 ? Infinity : now - forecastDays[0].fetchedAt;
}

/** A stale cache is refreshed on return to the foreground. */
export function isForecastStale(forecastDays: ForecastDay[], now: Instant): boolean {
  return getCacheAgeMs(forecastDays, now) > STALE_AGE_MS;
}

/** An expired cache gives no move. */
export function isForecastExpired(forecastDays: ForecastDay[], now: Instant): boolean {
  return getCacheAgeMs(forecastDays, now) > EXPIRY_AGE_MS;
}

function isValidDay(day: WeatherDay): boolean {
  return (
    Object.values(pickWeatherValues(day)).every(Number.isFinite) &&
    [day.lowC, day.highC].every(isTemperatureInRange) &&
    day.lowC <= day.highC &&
    day.cloudPct <= 100 &&
    Math.min(day.cloudPct, day.maxWindKmh, day.uvIndexMax, day.sunshineSec) >= 0
  );
}

/** Converts a response to cache rows. Throws RangeError when any of dates is missing or invalid. */
export function buildForecastDays(
  days: WeatherDay[],
  dates: LocalDate[],
  { latitude, longitude }: Position,
  fetchedAt: Instant
): ForecastDay[] {
  return dates.map((date) => {
    const day = days.find((candidate) => candidate.date === date);
    if (!day || !isValidDay(day)) {
      throw new RangeError(`days must hold valid weather for ${date}, got ${JSON.stringify(day)}`);
    }
    const id = `${latitude},${longitude}:${date}`;
    return {
      ...pickWeatherValues(day),
      id,
      date,
      source: day.source,
      latitude,
      longitude,
      fetchedAt,
    };
  });
}
