import {
  buildTypicalYear,
  findSeasonAdvice,
  type SeasonTraits,
} from '../../src/domain/findSeasonAdvice';
import { buildPlantDetails } from '../support/builders';

// 10 °C is crossed halfway between two mid-months, at about 0.2 °C a day.
const NORTHERN_LOWS_C = [-5, -3, 1, 7, 13, 16, 18, 17, 13, 7, 1, -3];
const SOUTHERN_LOWS_C = [18, 17, 13, 7, 1, -3, -5, -3, 1, 7, 13, 16];
const SUBTROPICAL_LOWS_C = [11, 11, 15, 18, 20, 22, 23, 23, 22, 19, 17, 11];
const SUBARCTIC_LOWS_C = [-6, -6, -5, -2, 0, 2, 8, 8, 4, 1, -3, -5];
const DESERT_LOWS_C = [11, 12, 14, 17, 22, 27, 30, 29, 27, 21, 14, 11];

function findAdvice(lowC: number[], today: string, traits: Partial<SeasonTraits> = {}) {
  const place = {
    name: 'Test place',
    region: '',
    countryCode: 'US',
    latitude: 45,
    longitude: 0,
    lowC,
    highC: lowC.map((low) => low + 8),
    cloudPct: Array(12).fill(50),
    maxWindKmh: Array(12).fill(15),
  };
  return findSeasonAdvice(buildPlantDetails(traits), buildTypicalYear(place, today));
}

describe('set-out advice', () => {
  it.each([
    ['a northern winter', NORTHERN_LOWS_C, '2027-01-10', '2027-05-01'],
    ['a northern autumn with under 10 mild days left', NORTHERN_LOWS_C, '2027-09-25', '2028-05-01'],
    ['a southern winter', SOUTHERN_LOWS_C, '2027-07-10', '2027-10-31'],
    ['a desert summer', DESERT_LOWS_C, '2027-07-10', '2027-10-02'],
  ])('in %s gives the next start date', (_description, lows, today, date) => {
    expect(findAdvice(lows, today)).toEqual({ kind: 'setOutStart', date });
  });

  it('starts a hardy plant when the typical low reaches 0 °C', () => {
    expect(findAdvice(NORTHERN_LOWS_C, '2027-01-10', { frostSensitivity: 'hardy' })).toEqual({
      kind: 'setOutStart',
      date: '2027-03-09',
    });
  });

  it('starts a half-hardy plant when the night margin clears the frost limit, at 6 °C', () => {
    expect(findAdvice(NORTHERN_LOWS_C, '2027-01-10', { frostSensitivity: 'halfHardy' })).toEqual({
      kind: 'setOutStart',
      date: '2027-04-11',
    });
  });

  it.each([
    ['a northern summer', 'inSeason', NORTHERN_LOWS_C],
    ['a place that is never cold', 'inSeason', Array(12).fill(22)],
    ['a place that is always hot', 'alwaysHot', Array(12).fill(25)],
    ['the mildest weeks of a cold place', 'neverWarm', SUBARCTIC_LOWS_C],
  ])('in %s is %s', (_description, kind, lows) => {
    expect(findAdvice(lows, '2027-07-20')).toEqual({ kind });
  });

  it('gives the mildest weeks of a place that is never warm enough', () => {
    expect(findAdvice(SUBARCTIC_LOWS_C, '2027-01-10')).toEqual({
      kind: 'mildestStart',
      date: '2027-07-11',
    });
  });
});

describe('bring-in advice', () => {
  const traits = { moveType: 'bringIn' } as const;

  it.each([
    ['northern', NORTHERN_LOWS_C, '2027-07-10', '2027-09-22'],
    ['southern', SOUTHERN_LOWS_C, '2027-01-10', '2027-03-22'],
  ])(
    'ends the path before the first cold date of a %s autumn',
    (_description, lows, today, date) => {
      expect(findAdvice(lows, today, traits)).toEqual({ kind: 'bringInStart', date });
    }
  );

  it.each([
    ['2027-09-25', 'inSeason'],
    ['2027-10-20', 'alreadyCold'],
  ])('in the north on %s is %s', (today, kind) => {
    expect(findAdvice(NORTHERN_LOWS_C, today, traits)).toEqual({ kind });
  });

  it('is neverCold when every night clears the threshold by the margin', () => {
    expect(findAdvice(Array(12).fill(14), '2027-07-10', traits)).toEqual({ kind: 'neverCold' });
  });

  it('ends the path before the coldest weeks when only the margin crosses the threshold', () => {
    expect(findAdvice(SUBTROPICAL_LOWS_C, '2027-07-10', traits)).toEqual({
      kind: 'bringInStart',
      date: '2027-12-02',
    });
  });
});

describe('window advice', () => {
  it('is inSeason in winter', () => {
    expect(findAdvice(NORTHERN_LOWS_C, '2027-01-10', { moveType: 'windowChange' })).toEqual({
      kind: 'inSeason',
    });
  });
});
