import type { LocalDate } from '../../src/domain/dates';
import type { WeatherDay, WeatherValues } from '../../src/domain/types/weather';
import type { ForecastProvider } from '../../src/services/types';
import { createBundledForecastProvider } from '../../src/services/weather/bundledForecastProvider';
import type { DevSettingsStore, ForecastOption } from '../devSettings';
import { simulateRequest } from './simulateRequest';

type FixedForecast = Exclude<ForecastOption, 'table' | 'changeable'>;

const MILD_VALUES: WeatherValues = {
  highC: 20,
  lowC: 13,
  maxWindKmh: 10,
  cloudPct: 50,
  uvIndexMax: 4,
  sunshineSec: 21_600,
};

const OVERRIDES_BY_FORECAST: Record<FixedForecast, Partial<WeatherValues>> = {
  mild: {},
  bright: { cloudPct: 10, uvIndexMax: 8 },
  overcast: { cloudPct: 90, uvIndexMax: 2 },
  windy: { maxWindKmh: 40 },
  low3: { lowC: 3 },
  frost: { highC: 11, lowC: 1 },
  coldDay: { highC: 8, lowC: 4 },
  heat: { highC: 35, lowC: 22, cloudPct: 10, uvIndexMax: 9 },
};

/** Indexed by day of the week, Sunday first, so that a date keeps its weather across requests. */
const CHANGEABLE_CYCLE: FixedForecast[] = [
  'windy',
  'mild',
  'mild',
  'bright',
  'overcast',
  'frost',
  'low3',
];

function buildWeatherDay(forecast: FixedForecast | 'changeable', date: LocalDate): WeatherDay {
  const fixedForecast =
    forecast === 'changeable' ? CHANGEABLE_CYCLE[new Date(date).getUTCDay()] : forecast;
  return { ...MILD_VALUES, ...OVERRIDES_BY_FORECAST[fixedForecast], date, source: 'forecast' };
}

export function createFakeForecastProvider(settingsStore: DevSettingsStore): ForecastProvider {
  const bundledProvider = createBundledForecastProvider();

  return {
    getForecast: async (request) => {
      const { forecast, forecastFault } = settingsStore.getState();
      await simulateRequest('ForecastProvider', forecastFault);
      if (forecastFault === 'refusing') return { status: 'refused' };
      if (forecast === 'table') return bundledProvider.getForecast(request);
      return { status: 'ok', days: request.dates.map((date) => buildWeatherDay(forecast, date)) };
    },
  };
}
