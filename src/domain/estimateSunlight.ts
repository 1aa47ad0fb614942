import { DAY_MS, type LocalDate } from './dates';
import type { WeatherValues } from './types/weather';

export type Sunlight = Pick<WeatherValues, 'uvIndexMax' | 'sunshineSec'>;

const RADIANS_PER_DEGREE = Math.PI / 180;
const SECONDS_PER_DAY = DAY_MS / 1000;
const DAYS_PER_YEAR = 365.2422;
const AXIAL_TILT_RAD = 23.44 * RADIANS_PER_DEGREE;
const REFERENCE_JUNE_SOLSTICE = Date.parse('2000-06-21');

/** Clear-sky UV index at sea level, with the sun at the zenith and REFERENCE_OZONE_DU. */
const ZENITH_UV_INDEX = 12.5;
const UV_ZENITH_EXPONENT = 2.42;

/** Ozone columns, in Dobson units. */
const REFERENCE_OZONE_DU = 300;
const EQUATORIAL_OZONE_DU = 285;
const POLAR_OZONE_DU = 400;
const UV_OZONE_EXPONENT = -1.23;

/** Scattered cloud removes little UV. Full cover removes 75%. */
const OVERCAST_UV_LOSS = 0.75;
const UV_CLOUD_EXPONENT = 3.4;

function calculateDeclinationRad(date: LocalDate): number {
  const daysSinceSolstice = (Date.parse(date) - REFERENCE_JUNE_SOLSTICE) / DAY_MS;
  return AXIAL_TILT_RAD * Math.cos((2 * Math.PI * daysSinceSolstice) / DAYS_PER_YEAR);
}

function calculateDaylightSec(latitudeRad: number, declinationRad: number): number {
  // Above 1 during polar night and below -1 during polar day.
  const sunsetCosine = -Math.tan(latitudeRad) * Math.tan(declinationRad);
  const sunsetHourAngleRad = Math.acos(Math.min(1, Math.max(-1, sunsetCosine)));
  return (sunsetHourAngleRad / Math.PI) * SECONDS_PER_DAY;
}

function calculateClearSkyUvIndex(latitudeRad: number, declinationRad: number): number {
  const noonZenithCosine = Math.max(0, Math.cos(latitudeRad - declinationRad));
  const ozoneDu =
    EQUATORIAL_OZONE_DU + (POLAR_OZONE_DU - EQUATORIAL_OZONE_DU) * Math.sin(latitudeRad) ** 2;
  const ozoneFactor = (ozoneDu / REFERENCE_OZONE_DU) ** UV_OZONE_EXPONENT;
  return ZENITH_UV_INDEX * noonZenithCosine ** UV_ZENITH_EXPONENT * ozoneFactor;
}

/**
 * Returns the UV index at solar noon and the sunshine duration, both as integers.
 * latitude is in degrees, and cloudPct is in 0..100.
 */
export function estimateSunlight(latitude: number, date: LocalDate, cloudPct: number): Sunlight {
  const latitudeRad = latitude * RADIANS_PER_DEGREE;
  const declinationRad = calculateDeclinationRad(date);
  const cloudFraction = cloudPct / 100;
  const uvTransmission = 1 - OVERCAST_UV_LOSS * cloudFraction ** UV_CLOUD_EXPONENT;
  const daylightSec = calculateDaylightSec(latitudeRad, declinationRad);
  return {
    uvIndexMax: Math.round(calculateClearSkyUvIndex(latitudeRad, declinationRad) * uvTransmission),
    sunshineSec: Math.round(daylightSec * (1 - cloudFraction)),
  };
}
