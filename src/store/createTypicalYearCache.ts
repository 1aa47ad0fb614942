import type { LocalDate } from '../domain/dates';
import { buildTypicalYear } from '../domain/findSeasonAdvice';
import { isSamePosition } from '../domain/mergeWeather';
import type { Position, WeatherDay } from '../domain/types/weather';
import type { PlaceSearch } from '../services/types';

export interface TypicalYearCache {
  /** Returns the typical year from today at the bundled place nearest to position. */
  getTypicalYear(position: Position, today: LocalDate): WeatherDay[];
}

/** Keeps the latest year, because every card with season advice needs the same one. */
export function createTypicalYearCache(placeSearch: PlaceSearch): TypicalYearCache {
  let entry: { position: Position; today: LocalDate; typicalYear: WeatherDay[] } | null = null;

  function getTypicalYear(position: Position, today: LocalDate): WeatherDay[] {
    if (entry?.today !== today || !isSamePosition(position, entry.position)) {
      const { place } = placeSearch.findNearestPlace(position);
      entry = { position, today, typicalYear: buildTypicalYear(place, today) };
    }
    return entry.typicalYear;
  }

  return { getTypicalYear };
}
