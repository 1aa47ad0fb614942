import { DAY_MS, type Instant, type LocalDate } from './dates';
import { estimateSunlight } from './estimateSunlight';
import { roundToDecimals } from './temperature';
import type { Place, WeatherDay } from './types/weather';

const MONTHS_PER_YEAR = 12;

/** The two consecutive months whose midpoints enclose a date. January has index 0. */
interface MonthInterval {
  startMonthIndex: number;
  endMonthIndex: number;
  /** 0 at the midpoint of the start month, 1 at the midpoint of the end month. */
  fraction: number;
}

/** A monthIndex of -1 or 12 selects the adjacent month of the previous or next year. */
function getMonthMidpoint(year: number, monthIndex: number): Instant {
  return (Date.UTC(year, monthIndex) + Date.UTC(year, monthIndex + 1)) / 2;
}

/** Uses UTC throughout, so that the result is independent of the device's time zone. */
function findMonthInterval(date: LocalDate): MonthInterval {
  const midnight = new Date(date);
  const year = midnight.getUTCFullYear();
  const monthIndex = midnight.getUTCMonth();
  const noon = midnight.getTime() + DAY_MS / 2;
  const startMonthIndex = noon < getMonthMidpoint(year, monthIndex) ? monthIndex - 1 : monthIndex;
  const start = getMonthMidpoint(year, startMonthIndex);
  const end = getMonthMidpoint(year, startMonthIndex + 1);
  return {
    startMonthIndex: (startMonthIndex + MONTHS_PER_YEAR) % MONTHS_PER_YEAR,
    endMonthIndex: (startMonthIndex + 1) % MONTHS_PER_YEAR,
    fraction: (noon - start) / (end - start),
  };
}

function interpolateMonthlyValues(monthlyValues: number[], interval: MonthInterval): number {
  const startValue = monthlyValues[interval.startMonthIndex];
  const endValue = monthlyValues[interval.endMonthIndex];
  return startValue + (endValue - startValue) * interval.fraction;
}

/** Returns the monthly means of place, interpolated linearly between mid-months to date. */
export function calculateTypicalWeather(place: Place, date: LocalDate): WeatherDay {
  const interval = findMonthInterval(date);
  const cloudPct = Math.round(interpolateMonthlyValues(place.cloudPct, interval));
  return {
    date,
    source: 'typical',
    highC: roundToDecimals(interpolateMonthlyValues(place.highC, interval), 1),
    lowC: roundToDecimals(interpolateMonthlyValues(place.lowC, interval), 1),
    maxWindKmh: Math.round(interpolateMonthlyValues(place.maxWindKmh, interval)),
    cloudPct,
    ...estimateSunlight(place.latitude, date, cloudPct),
  };
}
