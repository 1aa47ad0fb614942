import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { countDaysBetween, type LocalDate, type LocalTime } from '../domain/dates';
import { translate } from './translate';

const DATE_PATTERNS = {
  full: 'EEEE d MMMM',
  short: 'EEE d MMM',
  dayAndMonth: 'd MMMM',
  withYear: 'd MMM yyyy',
  month: 'MMMM',
  weekday: 'EEEE',
  shortWeekday: 'EEE',
  weekdayAndDay: 'EEE d',
  dayOfMonth: 'd',
};

export function formatDate(date: LocalDate, pattern: keyof typeof DATE_PATTERNS): string {
  return format(parseISO(date), DATE_PATTERNS[pattern]);
}

function isSameYear(first: LocalDate, second: LocalDate): boolean {
  return first.slice(0, 4) === second.slice(0, 4);
}

/** Returns "18 May", with the year when it is not the year of today. */
export function formatCalendarDate(date: LocalDate, today: LocalDate): string {
  return formatDate(date, isSameYear(date, today) ? 'dayAndMonth' : 'withYear');
}

/** Returns "Today", "Tomorrow", "Yesterday" or a short date. */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return translate('format.today');
  if (dayCount === 1) return translate('format.tomorrow');
  if (dayCount === -1) return translate('format.yesterday');
  return formatDate(date, isSameYear(date, today) ? 'short' : 'withYear');
}

export function formatTime(time: LocalTime, uses24HourClock: boolean): string {
  // The date is arbitrary, and has no clock change in any time zone.
  return uses24HourClock ? time : format(parseISO(`2001-01-15T${time}`), 'h:mm a');
}
