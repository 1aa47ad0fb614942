import { createTestEnvironment } from '../../support/createTestEnvironment';

function getPosition(location) {
  return createTestEnvironment({ location }).services.locationProvider.getPosition();
}

async function findNearestPlace(location) {
  const { position } = await getPosition(location);
  return createTestEnvironment().services.placeSearch.findNearestPlace(position);
}

beforeEach(() => jest.useFakeTimers());

it.each(['device', 'nearby'])('puts %s 6 km from Portland, Oregon', async (location) => {
  const { place, distanceKm } = await findNearestPlace(location);

  expect([place.label, Math.round(distanceKm)]).toEqual(['Portland, Oregon', 6]);
});

it('puts remote over 200 km from any place', async () => {
  expect((await findNearestPlace('remote')).distanceKm).toBeGreaterThan(200);
});

it('denies the permission', async () => {
  expect(await getPosition('denied')).toEqual({ status: 'denied' });
});

it('reports a timeout as unavailable', async () => {
  const result = getPosition('timeout');

  jest.advanceTimersByTime(10_000);

  expect(await result).toEqual({ status: 'unavailable' });
});
