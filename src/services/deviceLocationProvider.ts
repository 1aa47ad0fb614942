import * as Location from 'expo-location';
import { MINUTE_MS } from '../domain/dates';
import { roundToDecimals } from '../domain/temperature';
import type { Position } from '../domain/types/weather';
import type { LocationProvider, LocationResult } from './types';
import { withTimeout } from './withTimeout';

const MAX_POSITION_AGE_MS = 15 * MINUTE_MS;

async function readPosition(): Promise<Position> {
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
    (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low }));
  return {
    latitude: roundToDecimals(coords.latitude, 2),
    longitude: roundToDecimals(coords.longitude, 2),
  };
}

async function getPosition(): Promise<LocationResult> {
  try {
    // Checked first, because iOS reports disabled location services as a denied permission.
    const isEnabled = await withTimeout(Location.hasServicesEnabledAsync());
    if (!isEnabled) return { status: 'unavailable' };

    // The prompt waits for the user, so it has no timeout.
    const permission = await Location.requestForegroundPermissionsAsync();
    if (!permission.granted) return { status: 'denied' };

    return { status: 'found', position: await withTimeout(readPosition()) };
  } catch {
    return { status: 'unavailable' };
  }
}

export function createDeviceLocationProvider(): LocationProvider {
  return { getPosition };
}
