import {
  COUNTRIES_BY_CODE,
  createLabelledPlace,
  PLACE_ROWS,
} from '../../../src/services/weather/placeTable';
import regionAliases from '../../../src/services/weather/regionAliases.json';

function listInvalidNames(isValid) {
  return PLACE_ROWS.filter((row) => !isValid(row)).map((row) => row.name);
}

describe('PLACE_ROWS', () => {
  it.each([
    ['highC', -30, 50],
    ['lowC', -40, 35],
    ['cloudPct', 0, 100],
    ['maxWindKmh', 5, 60],
  ])('holds 12 integer %s values in %i..%i per place', (field, minimum, maximum) => {
    const isInRange = (value) => Number.isInteger(value) && value >= minimum && value <= maximum;
    const isValid = (row) => row[field].length === 12 && row[field].every(isInRange);

    expect(listInvalidNames(isValid)).toEqual([]);
  });

  it.each([
    ['latitude', 90],
    ['longitude', 180],
  ])('holds a %s within ±%i with at most 2 decimals', (field, limit) => {
    const isValid = (row) =>
      Math.abs(row[field]) <= limit && Number(row[field].toFixed(2)) === row[field];

    expect(listInvalidNames(isValid)).toEqual([]);
  });

  it('has every monthly low below its high', () => {
    const isValid = (row) => row.lowC.every((lowC, monthIndex) => lowC < row.highC[monthIndex]);

    expect(listInvalidNames(isValid)).toEqual([]);
  });

  it.each(['cloudPct', 'maxWindKmh'])('shares no %s series between places', (field) => {
    const allSeries = PLACE_ROWS.map((row) => row[field].join());
    const isUnique = (row) =>
      allSeries.filter((series) => series === row[field].join()).length === 1;

    expect(listInvalidNames(isUnique)).toEqual([]);
  });

  it('covers the 50 US states and the District of Columbia', () => {
    const regions = PLACE_ROWS.filter((row) => row.countryCode === 'US').map((row) => row.region);

    expect(new Set(regions).size).toBe(51);
  });

  it('uses exactly the country codes of COUNTRIES_BY_CODE', () => {
    const countryCodes = PLACE_ROWS.map((row) => row.countryCode);

    expect(new Set(countryCodes)).toEqual(new Set(Object.keys(COUNTRIES_BY_CODE)));
  });

  it.each(['US', 'CA', 'AU'])('has an abbreviation for every region in %s', (countryCode) => {
    const isValid = (row) => row.countryCode !== countryCode || row.region in regionAliases;

    expect(listInvalidNames(isValid)).toEqual([]);
  });
});

describe('createLabelledPlace', () => {
  it.each([
    ['Honolulu', 'Honolulu, Hawaii', 'United States'],
    ['Toronto', 'Toronto, Ontario', 'Canada'],
    ['Melbourne', 'Melbourne, Victoria', 'Australia'],
    ['Zürich', 'Zürich, Switzerland', 'Switzerland'],
    ['Singapore', 'Singapore', 'Singapore'],
  ])('labels %s as "%s"', (name, label, countryName) => {
    const row = PLACE_ROWS.find((candidate) => candidate.name === name);

    expect(createLabelledPlace(row)).toMatchObject({ label, countryName });
  });

  it('gives every place a unique label', () => {
    const labels = PLACE_ROWS.map((row) => createLabelledPlace(row).label);

    expect(new Set(labels).size).toBe(PLACE_ROWS.length);
  });
});
