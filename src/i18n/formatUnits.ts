import { convertFromCelsius, roundToDecimals } from '../domain/temperature';
import type { Units } from '../domain/types/settings';
import { translate } from './translate';

const KM_PER_MILE = 1.609344;

function formatWholeDegrees(temperatureC: number, units: Units): string {
  return String(roundToDecimals(convertFromCelsius(temperatureC, units), 0)).replace('-', '−');
}

/** Returns text such as "−3°". */
export function formatDegrees(temperatureC: number, units: Units): string {
  return `${formatWholeDegrees(temperatureC, units)}°`;
}

/** Returns text such as "−3 °C", with a no-break space. */
export function formatTemperature(temperatureC: number, units: Units): string {
  return `${formatWholeDegrees(temperatureC, units)}\u00A0${translate(`format.unitSymbol.${units}`)}`;
}

function convertKilometres(valueKm: number, units: Units): number {
  return Math.round(units === 'celsius' ? valueKm : valueKm / KM_PER_MILE);
}

export function formatWind(windKmh: number, units: Units): string {
  return translate(`format.wind.${units}`, { value: convertKilometres(windKmh, units) });
}

export function formatDistance(distanceKm: number, units: Units): string {
  return translate(`format.distance.${units}`, { value: convertKilometres(distanceKm, units) });
}
