import { calculateTypicalWeather } from '../../domain/calculateTypicalWeather';
import type { ForecastProvider } from '../types';
import { findNearestPlace } from './findNearestPlace';

/** Returns a provider of the typical weather at the bundled place nearest to each request. */
export function createBundledForecastProvider(): ForecastProvider {
  return {
    async getForecast(request) {
      const { place } = findNearestPlace(request);
      const days = request.dates.map((date) => calculateTypicalWeather(place, date));
      return { status: 'ok', days };
    },
  };
}
