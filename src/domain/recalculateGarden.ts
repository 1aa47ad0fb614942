import isDeepEqual from 'fast-deep-equal';
import type { Instant } from './dates';
import { isForecastExpired } from './forecastCache';
import { mergeWeather } from './mergeWeather';
import { recalculateMove } from './recalculateMove';
import type { Garden, GardenUpdate } from './types/garden';
import { updatePlants } from './updatePlants';

/** Derives the merged weather, and from it each plant's move and status. */
export function recalculateGarden(garden: Garden, now: Instant): GardenUpdate {
  const usableDays = isForecastExpired(garden.forecastDays, now) ? [] : garden.forecastDays;
  const weatherByDate = mergeWeather(usableDays, garden.weatherEntries, garden.settings.place);
  const isWeatherUnchanged = isDeepEqual(weatherByDate, garden.weatherByDate);

  return updatePlants(isWeatherUnchanged ? garden : { ...garden, weatherByDate }, now, (state) =>
    recalculateMove(state, weatherByDate[garden.today])
  );
}
