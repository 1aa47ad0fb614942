import { findNearestPlace } from '../../../src/services/weather/findNearestPlace';

describe('findNearestPlace', () => {
  it('returns a distance of 0 at the position of a place', () => {
    expect(findNearestPlace({ latitude: 51.51, longitude: -0.13 })).toMatchObject({
      place: { label: 'London, United Kingdom' },
      distanceKm: 0,
    });
  });

  it.each([
    ['latitude', 71.65, 18.96, 222.4],
    ['longitude', 69.65, 20.96, 77.3],
  ])('measures 2 degrees of %s from Tromsø', (_, latitude, longitude, expectedKm) => {
    expect(findNearestPlace({ latitude, longitude }).distanceKm).toBeCloseTo(expectedKm, 1);
  });

  it('searches across the antimeridian', () => {
    const chathamIslands = { latitude: -43.95, longitude: -176.56 };

    expect(findNearestPlace(chathamIslands).place.label).toBe('Wellington, New Zealand');
  });

  it('throws for a position that is not finite', () => {
    expect(() => findNearestPlace({ latitude: NaN, longitude: 0 })).toThrow(
      'position must be finite, got latitude NaN, longitude 0'
    );
  });
});
