import type { LocalDate } from '../dates';
import type { HistoryChange } from './history';
import type { DailyMove } from './move';
import type { Plant } from './plant';
import type { Settings } from './settings';
import type { ForecastDay, WeatherByDate, WeatherEntry } from './weather';

export interface PlantState {
  plant: Plant;
  /** The move of plant.openDate. Null before startDate and after completion. */
  move: DailyMove | null;
  /** Yesterday's pending move, until the gardener answers whether it was done. */
  unmarkedMove: DailyMove | null;
}

export interface PlantUpdate {
  state: PlantState;
  history: HistoryChange[];
}

/** All data that the app holds in memory. */
export interface Garden {
  today: LocalDate;
  settings: Settings;
  /** In creation order. */
  plants: PlantState[];
  /** The cache for settings.place. */
  forecastDays: ForecastDay[];
  /** The entries for all places. */
  weatherEntries: WeatherEntry[];
  /** Derived by mergeWeather. */
  weatherByDate: WeatherByDate;
}

export interface GardenUpdate {
  garden: Garden;
  history: HistoryChange[];
}
