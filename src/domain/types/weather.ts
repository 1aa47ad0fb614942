import type { Instant, LocalDate } from '../dates';

/** Degrees, rounded to 2 decimals. */
export interface Position {
  latitude: number;
  longitude: number;
}

/** A row of the bundled table. Each array holds 12 monthly means, January first. */
export interface Place extends Position {
  name: string;
  region: string;
  countryCode: string;
  highC: number[];
  lowC: number[];
  cloudPct: number[];
  maxWindKmh: number[];
}

/** A place with its display text. */
export interface LabelledPlace extends Place {
  /** Unique in the table, such as "Portland, Oregon" or "Zürich, Switzerland". */
  label: string;
  countryName: string;
}

export interface NearestPlace {
  place: LabelledPlace;
  distanceKm: number;
}

export type WeatherSource = 'typical' | 'manual' | 'forecast';

export interface WeatherValues {
  highC: number;
  /** The low of the night that follows the date. */
  lowC: number;
  maxWindKmh: number;
  cloudPct: number;
  uvIndexMax: number;
  sunshineSec: number;
}

/** One date of a ForecastProvider response. */
export interface WeatherDay extends WeatherValues {
  date: LocalDate;
  source: WeatherSource;
}

/** One date of the forecast cache. */
export interface ForecastDay extends WeatherDay, Position {
  id: string;
  fetchedAt: Instant;
}

/** Weather that the gardener entered. Unchanged fields hold the values that the form showed. */
export interface WeatherEntry extends WeatherValues, Position {
  date: LocalDate;
  isStorm: boolean;
  isLowConfirmed: boolean;
  isHighConfirmed: boolean;
  enteredAt: Instant;
}

/** The input of the rules. The optional flags are set only when source is 'manual'. */
export interface Conditions extends WeatherDay {
  isStorm?: boolean;
  isLowTypical?: boolean;
  isHighTypical?: boolean;
  isSkyTypical?: boolean;
  isWindTypical?: boolean;
}

/** The result of merging the cache and the entries for one date. */
export interface MergedWeather extends Conditions {
  forecastId: string | null;
  updatedAt: Instant;
}

export type WeatherByDate = Partial<Record<LocalDate, MergedWeather>>;

/**
 * 'cached': the refresh failed and today's move uses the cache. 'unavailable': it failed and the
 * cache has expired. 'waiting': it failed and there is no cache.
 */
export type ForecastStatus = 'ready' | 'cached' | 'loading' | 'unavailable' | 'waiting';
