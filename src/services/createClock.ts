import { DAY_MS, type Instant, type LocalDateTime } from '../domain/dates';
import type { Clock } from './types';

/** A local date and time, encoded as the Unix time at which UTC has the same date and time. */
type LocalTimestamp = number;

/** The output has the form "05/11/2027, 07:40". */
function createFormatter(timeZone: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });
}

/** Truncates instant to the minute. */
function toLocalTimestamp(instant: Instant, formatter: Intl.DateTimeFormat): LocalTimestamp {
  const [month, day, year, hour, minute] = formatter.format(instant).split(/\D+/).map(Number);
  // Hermes on Android can format the first hour of a date as 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute);
}

/** Converts through Intl, because Date on Hermes keeps the time zone in which the app launched. */
export function createClock(source: Pick<Clock, 'getNow' | 'getTimeZone'>): Clock {
  const formatterByTimeZone = new Map<string, Intl.DateTimeFormat>();

  function getFormatter(): Intl.DateTimeFormat {
    const timeZone = source.getTimeZone();
    const formatter = formatterByTimeZone.get(timeZone) ?? createFormatter(timeZone);
    formatterByTimeZone.set(timeZone, formatter);
    return formatter;
  }

  function toLocalDateTime(instant: Instant): LocalDateTime {
    const isoText = new Date(toLocalTimestamp(instant, getFormatter())).toISOString();
    return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
  }

  function toInstant({ date, time }: LocalDateTime): Instant {
    const formatter = getFormatter();
    const localTimestamp = Date.parse(`${date}T${time}:00Z`);
    const getOffsetMs = (instant: Instant): number =>
      toLocalTimestamp(instant, formatter) - instant;
    const isMatch = (instant: Instant): boolean =>
      toLocalTimestamp(instant, formatter) === localTimestamp;

    // The candidates differ only near an offset transition. Both match a repeated local time and
    // neither matches a skipped one. The previous offset is correct in both of those cases.
    const previousOffsetInstant = localTimestamp - getOffsetMs(localTimestamp - DAY_MS);
    if (isMatch(previousOffsetInstant)) return previousOffsetInstant;
    const nextOffsetInstant = localTimestamp - getOffsetMs(localTimestamp + DAY_MS);
    return isMatch(nextOffsetInstant) ? nextOffsetInstant : previousOffsetInstant;
  }

  return { getNow: source.getNow, getTimeZone: source.getTimeZone, toLocalDateTime, toInstant };
}
