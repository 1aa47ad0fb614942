import type { LocalDate } from '../domain/dates';
import type { SeasonAdvice } from '../domain/findSeasonAdvice';
import { formatCalendarDate } from './formatDates';
import { translate } from './translate';

/** Returns null when the plant is in season. */
export function formatSeasonAdvice(advice: SeasonAdvice, today: LocalDate): string | null {
  if ('date' in advice) {
    return translate(`season.${advice.kind}`, { date: formatCalendarDate(advice.date, today) });
  }
  return advice.kind === 'inSeason' ? null : translate(`season.${advice.kind}`);
}
