import { estimateSunlight } from '../../src/domain/estimateSunlight';

const HOUR_SEC = 3600;

describe('estimateSunlight', () => {
  it.each([
    ['London in June', 51.51, '2027-06-21', 7],
    ['London in December', 51.51, '2027-12-21', 0],
    ['Chicago in March', 41.88, '2027-03-21', 5],
    ['Melbourne in June', -37.81, '2027-06-21', 2],
    ['Melbourne in December', -37.81, '2027-12-21', 10],
    ['Singapore in March', 1.35, '2027-03-21', 13],
  ])('estimates the clear-sky UV index of %s', (_, latitude, date, expectedUvIndex) => {
    expect(estimateSunlight(latitude, date, 0).uvIndexMax).toBe(expectedUvIndex);
  });

  it.each([
    [10, 10],
    [50, 9],
    [90, 5],
    [100, 2],
  ])('gives cloudPct %i a midsummer UV index of %i at 42° N', (cloudPct, expectedUvIndex) => {
    expect(estimateSunlight(42, '2027-06-21', cloudPct).uvIndexMax).toBe(expectedUvIndex);
  });

  it.each([
    [0, 12],
    [25, 9],
    [100, 0],
  ])('gives cloudPct %i %i hours of sunshine at the equator', (cloudPct, expectedHours) => {
    expect(estimateSunlight(0, '2027-05-01', cloudPct).sunshineSec).toBe(expectedHours * HOUR_SEC);
  });

  it.each([
    ['2027-06-21', 16],
    ['2027-12-21', 8],
  ])('follows the day length of London on %s', (date, expectedHours) => {
    expect(estimateSunlight(51.51, date, 0).sunshineSec / HOUR_SEC).toBeCloseTo(expectedHours, 0);
  });

  it('returns no sunlight during polar night', () => {
    expect(estimateSunlight(69.65, '2027-12-21', 0)).toEqual({ uvIndexMax: 0, sunshineSec: 0 });
  });

  it('returns 24 hours of sunshine during a clear polar day', () => {
    expect(estimateSunlight(69.65, '2027-06-21', 0).sunshineSec).toBe(24 * HOUR_SEC);
  });
});
