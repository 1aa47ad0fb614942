import type {
  ForecastDay,
  MergedWeather,
  Position,
  WeatherByDate,
  WeatherEntry,
  WeatherValues,
} from './types/weather';

export function isSamePosition(first: Position, second: Position | null): boolean {
  return first.latitude === second?.latitude && first.longitude === second.longitude;
}

export function pickWeatherValues(values: WeatherValues): WeatherValues {
  const { highC, lowC, maxWindKmh, cloudPct, uvIndexMax, sunshineSec } = values;
  return { highC, lowC, maxWindKmh, cloudPct, uvIndexMax, sunshineSec };
}

/** A temperature that the gardener did not confirm follows the provider and keeps its source. */
function mergeEntry(entry: WeatherEntry, provided: MergedWeather | undefined): MergedWeather {
  const unconfirmedValues = provided ?? entry;
  const isUnconfirmedTypical = provided?.source !== 'forecast';
  return {
    ...pickWeatherValues(entry),
    date: entry.date,
    source: 'manual',
    lowC: entry.isLowConfirmed ? entry.lowC : unconfirmedValues.lowC,
    highC: entry.isHighConfirmed ? entry.highC : unconfirmedValues.highC,
    isLowTypical: !entry.isLowConfirmed && isUnconfirmedTypical,
    isHighTypical: !entry.isHighConfirmed && isUnconfirmedTypical,
    isSkyTypical: provided?.source === 'typical' && entry.cloudPct === provided.cloudPct,
    isWindTypical: provided?.source === 'typical' && entry.maxWindKmh === provided.maxWindKmh,
    isStorm: entry.isStorm,
    forecastId: provided?.forecastId ?? null,
    updatedAt: entry.enteredAt,
  };
}

/** Returns the weather for each date. The entries for position override forecastDays. */
export function mergeWeather(
  forecastDays: ForecastDay[],
  entries: WeatherEntry[],
  position: Position | null
): WeatherByDate {
  const weatherByDate: WeatherByDate = {};
  for (const day of forecastDays) {
    weatherByDate[day.date] = {
      ...pickWeatherValues(day),
      date: day.date,
      source: day.source,
      forecastId: day.id,
      updatedAt: day.fetchedAt,
    };
  }
  for (const entry of entries) {
    if (isSamePosition(entry, position)) {
      weatherByDate[entry.date] = mergeEntry(entry, weatherByDate[entry.date]);
    }
  }
  return weatherByDate;
}
