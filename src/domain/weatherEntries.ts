import { addCalendarDays, type LocalDate } from './dates';
import { isSamePosition } from './mergeWeather';
import type { Garden } from './types/garden';
import type { WeatherEntry } from './types/weather';

// Past entries are retained for this long in case the clock or the time zone moves the date back.
const RETENTION_DAY_COUNT = 7;

export function findWeatherEntry(garden: Garden, date: LocalDate): WeatherEntry | undefined {
  return garden.weatherEntries.find(
    (entry) => entry.date === date && isSamePosition(entry, garden.settings.place)
  );
}

/** Adds entries for the current place, replacing any for the same dates. */
export function addWeatherEntries(garden: Garden, entries: WeatherEntry[]): Garden {
  const replacedEntries = entries.map(({ date }) => findWeatherEntry(garden, date));
  const oldestDate = addCalendarDays(garden.today, -RETENTION_DAY_COUNT);
  const retainedEntries = garden.weatherEntries.filter(
    (entry) => entry.date >= oldestDate && !replacedEntries.includes(entry)
  );
  return { ...garden, weatherEntries: [...retainedEntries, ...entries] };
}

export function removeWeatherEntry(garden: Garden, date: LocalDate): Garden {
  const removedEntry = findWeatherEntry(garden, date);
  return {
    ...garden,
    weatherEntries: garden.weatherEntries.filter((entry) => entry !== removedEntry),
  };
}
