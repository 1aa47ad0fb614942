import { formatSeasonAdvice } from '../../src/i18n/formatSeasonAdvice';
import { TODAY } from '../support/builders';

describe('formatSeasonAdvice', () => {
  it('returns null in season', () => {
    expect(formatSeasonAdvice({ kind: 'inSeason' }, TODAY)).toBeNull();
  });

  it.each(['setOutStart', 'bringInStart', 'mildestStart'] as const)(
    'names the date of %s',
    (kind) => {
      expect(formatSeasonAdvice({ kind, date: '2027-06-15' }, TODAY)).toContain('around 15 June');
    }
  );

  it.each([
    ['neverCold', 'stay out all year'],
    ['neverWarm', 'under cover'],
    ['alreadyCold', 'Bring it in'],
    ['alwaysHot', 'too hot'],
  ] as const)('words %s with "%s"', (kind, expected) => {
    expect(formatSeasonAdvice({ kind }, TODAY)).toContain(expected);
  });
});
