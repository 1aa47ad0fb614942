import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A local calendar date, yyyy-MM-dd. String comparison gives chronological order. */
export type LocalDate = string;

/** A local time of day, HH:mm. */
export type LocalTime = string;

/** Milliseconds since the Unix epoch. */
export type Instant = number;

export interface LocalDateTime {
  date: LocalDate;
  time: LocalTime;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

function toLocalDate(date: Date): LocalDate {
  return formatISO(date, { representation: 'date' });
}

export function addCalendarDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseISO(date), dayCount));
}

/** Returns a negative count when endDate is before startDate. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** Returns dayCount consecutive dates, beginning with startDate. */
export function listDates(startDate: LocalDate, dayCount: number): LocalDate[] {
  const parsedDate = parseISO(startDate);
  return Array.from({ length: dayCount }, (_, index) => toLocalDate(addDays(parsedDate, index)));
}

/** Returns 1 for January through 12 for December. */
export function getMonthNumber(date: LocalDate): number {
  return Number(date.slice(5, 7));
}
