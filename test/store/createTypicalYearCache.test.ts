import { buildTypicalYear } from '../../src/domain/findSeasonAdvice';
import { createBundledPlaceSearch } from '../../src/services/weather/bundledPlaceSearch';
import { createTypicalYearCache } from '../../src/store/createTypicalYearCache';
import { TODAY } from '../support/builders';
import { PORTLAND } from '../support/launchStore';
import { LONDON } from '../support/storeHelpers';

describe('getTypicalYear', () => {
  it('returns the same array for an equal position and date', () => {
    const { getTypicalYear } = createTypicalYearCache(createBundledPlaceSearch());
    expect(getTypicalYear({ ...PORTLAND }, TODAY)).toBe(getTypicalYear(PORTLAND, TODAY));
  });

  it.each([
    ['position', LONDON, TODAY],
    ['date', PORTLAND, '2027-05-15'],
  ])('builds a new year after a change of %s', (_parameterName, place, date) => {
    const { getTypicalYear } = createTypicalYearCache(createBundledPlaceSearch());
    getTypicalYear(PORTLAND, TODAY);
    expect(getTypicalYear(place, date)).toEqual(buildTypicalYear(place, date));
  });
});
