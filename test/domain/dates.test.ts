import { addCalendarDays, countDaysBetween, listDates } from '../../src/domain/dates';

describe.each([
  ['2027-12-31', 1, '2028-01-01'],
  ['2028-02-28', 2, '2028-03-01'],
  ['2027-03-27', 2, '2027-03-29'],
  ['2027-10-04', -1, '2027-10-03'],
])('%s plus %i days', (startDate, dayCount, endDate) => {
  it(`is ${endDate}`, () => {
    expect(addCalendarDays(startDate, dayCount)).toBe(endDate);
  });

  it('is reversed by countDaysBetween', () => {
    expect(countDaysBetween(startDate, endDate)).toBe(dayCount);
  });
});

describe('listDates', () => {
  it('lists consecutive dates across the end of a month', () => {
    expect(listDates('2027-04-30', 3)).toEqual(['2027-04-30', '2027-05-01', '2027-05-02']);
  });
});
