import type { NearestPlace, Position } from '../../domain/types/weather';
import { createLabelledPlace, PLACE_ROWS } from './placeTable';

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the great-circle distance, by the haversine formula. */
function calculateDistanceKm(start: Position, end: Position): number {
  const startLatitudeRad = start.latitude * RADIANS_PER_DEGREE;
  const endLatitudeRad = end.latitude * RADIANS_PER_DEGREE;
  const longitudeDeltaRad = (end.longitude - start.longitude) * RADIANS_PER_DEGREE;
  const haversine =
    Math.sin((endLatitudeRad - startLatitudeRad) / 2) ** 2 +
    Math.cos(startLatitudeRad) * Math.cos(endLatitudeRad) * Math.sin(longitudeDeltaRad / 2) ** 2;
  // Floating-point error can raise haversine above 1 for antipodal positions.
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Returns the bundled place nearest to position, at any distance. distanceKm is not rounded. */
export function findNearestPlace(position: Position): NearestPlace {
  const distancesKm = PLACE_ROWS.map((row) => calculateDistanceKm(position, row));
  const distanceKm = Math.min(...distancesKm);
  if (Number.isNaN(distanceKm)) {
    throw new RangeError(
      `position must be finite, got latitude ${position.latitude}, longitude ${position.longitude}`
    );
  }
  return { place: createLabelledPlace(PLACE_ROWS[distancesKm.indexOf(distanceKm)]), distanceKm };
}
