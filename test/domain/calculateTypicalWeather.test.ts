import { calculateTypicalWeather } from '../../src/domain/calculateTypicalWeather';
import { listDates } from '../../src/domain/dates';

const place = {
  name: 'Test place',
  region: 'Test region',
  countryCode: 'US',
  latitude: 0,
  longitude: 0,
  highC: [0, 2, 8, 15, 21, 27, 29, 28, 24, 17, 9, 3],
  lowC: [-8, -6, -1, 4, 10, 16, 19, 18, 14, 7, 0, -1],
  cloudPct: [70, 65, 60, 50, 45, 40, 35, 35, 40, 50, 65, 70],
  maxWindKmh: [28, 27, 27, 26, 23, 21, 19, 19, 21, 24, 26, 27],
};

describe('calculateTypicalWeather', () => {
  it('returns the monthly means at the midpoint of a month', () => {
    expect(calculateTypicalWeather(place, '2027-05-16')).toEqual({
      date: '2027-05-16',
      source: 'typical',
      highC: 21,
      lowC: 10,
      cloudPct: 45,
      maxWindKmh: 23,
      uvIndexMax: 11,
      sunshineSec: 23_760,
    });
  });

  it('interpolates temperatures to 1 decimal', () => {
    expect(calculateTypicalWeather(place, '2027-04-25')).toMatchObject({ highC: 16.9, lowC: 5.9 });
  });

  it('interpolates cloud and wind to integers', () => {
    expect(calculateTypicalWeather(place, '2027-04-25')).toMatchObject({
      cloudPct: 48,
      maxWindKmh: 25,
    });
  });

  it.each([
    ['2027-12-31', -4.4],
    ['2028-01-01', -4.6],
  ])('interpolates between December and January on %s', (date, expectedLowC) => {
    expect(calculateTypicalWeather(place, date).lowC).toBe(expectedLowC);
  });

  it('interpolates on a leap day', () => {
    expect(calculateTypicalWeather(place, '2028-02-29').highC).toBe(4.8);
  });

  it('returns 0 rather than -0 for a low just below zero', () => {
    expect(calculateTypicalWeather(place, '2027-11-16').lowC).toBe(0);
  });

  it('adds no day-to-day variation to constant monthly means', () => {
    const constantPlace = { ...place, lowC: Array(12).fill(7) };

    const lowsC = listDates('2028-01-01', 366).map(
      (date) => calculateTypicalWeather(constantPlace, date).lowC
    );

    expect(new Set(lowsC)).toEqual(new Set([7]));
  });
});
