import * as Location from 'expo-location';
import { createDeviceLocationProvider } from '../../src/services/deviceLocationProvider';

jest.mock('expo-location');

const DEVICE_LOCATION = { coords: { latitude: 45.51523, longitude: -122.67839, accuracy: 900 } };
const FOUND_RESULT = { status: 'found', position: { latitude: 45.52, longitude: -122.68 } };
const { getPosition } = createDeviceLocationProvider();

function resolveAfter(durationMs, value) {
  return () => new Promise((resolve) => setTimeout(resolve, durationMs, value));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue(DEVICE_LOCATION);
});

it('rounds the position to 2 decimals', async () => {
  expect(await getPosition()).toEqual(FOUND_RESULT);
});

it('accepts a last known position of up to 15 minutes in age', async () => {
  await getPosition();

  expect(Location.getLastKnownPositionAsync.mock.calls).toEqual([[{ maxAge: 900_000 }]]);
});

it('prefers the last known position to a new request', async () => {
  const position = { latitude: 51.5, longitude: -0.12 };
  Location.getLastKnownPositionAsync.mockResolvedValue({ coords: position });

  expect(await getPosition()).toEqual({ status: 'found', position });
});

it('requests the current position at low accuracy', async () => {
  await getPosition();

  expect(Location.getCurrentPositionAsync.mock.calls).toEqual([[{ accuracy: 2 }]]);
});

it('reports a denied permission', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await getPosition()).toEqual({ status: 'denied' });
});

it('reports disabled location services as unavailable, not denied', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await getPosition()).toEqual({ status: 'unavailable' });
});

it.each([
  ['services check', Location.hasServicesEnabledAsync],
  ['permission request', Location.requestForegroundPermissionsAsync],
  ['position request', Location.getCurrentPositionAsync],
])('reports a failed %s as unavailable', async (_, locationFunction) => {
  locationFunction.mockRejectedValue(new Error('native failure'));

  expect(await getPosition()).toEqual({ status: 'unavailable' });
});

it('shares one 10 second timeout between both position requests', async () => {
  Location.getLastKnownPositionAsync.mockImplementation(resolveAfter(6_000, null));
  Location.getCurrentPositionAsync.mockImplementation(resolveAfter(6_000, DEVICE_LOCATION));

  const result = getPosition();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await result).toEqual({ status: 'unavailable' });
});

it('excludes the permission prompt from the timeout', async () => {
  Location.requestForegroundPermissionsAsync.mockImplementation(
    resolveAfter(60_000, { granted: true })
  );

  const result = getPosition();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(await result).toEqual(FOUND_RESULT);
});
