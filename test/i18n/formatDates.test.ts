import { formatCalendarDate, formatRelativeDate, formatTime } from '../../src/i18n/formatDates';

describe('formatCalendarDate', () => {
  it.each([
    ['2027-05-18', '18 May'],
    ['2028-04-02', '2 Apr 2028'],
  ])('formats %s as %s', (date, expected) => {
    expect(formatCalendarDate(date, '2027-05-14')).toBe(expected);
  });
});

describe('formatRelativeDate', () => {
  it.each([
    ['2027-05-14', 'Today'],
    ['2027-05-15', 'Tomorrow'],
    ['2027-05-13', 'Yesterday'],
    ['2027-05-18', 'Tue 18 May'],
    ['2026-05-14', '14 May 2026'],
  ])('formats %s as %s', (date, expected) => {
    expect(formatRelativeDate(date, '2027-05-14')).toBe(expected);
  });
});

describe('formatTime', () => {
  it.each([
    ['18:05', true, '18:05'],
    ['18:05', false, '6:05 PM'],
    ['00:30', false, '12:30 AM'],
    ['12:00', false, '12:00 PM'],
  ])('formats %s with uses24HourClock %s as %s', (time, uses24HourClock, expected) => {
    expect(formatTime(time, uses24HourClock)).toBe(expected);
  });
});
