import type { PlanDay } from '../../domain/buildWeekPlan';
import type { LocalDate } from '../../domain/dates';
import { formatDate } from '../../i18n/formatDates';
import { translate } from '../../i18n/translate';

export function formatPlanDate(
  date: LocalDate,
  today: LocalDate,
  pattern: 'weekday' | 'shortWeekday' | 'weekdayAndDay'
): string {
  return date === today ? translate('format.today') : formatDate(date, pattern);
}

/** Returns why the date has no minutes to show, or null when it has a regular move. */
export function describeMissingMinutes({ move, isComplete }: PlanDay): string | null {
  if (!move) return translate(isComplete ? 'plan.finished' : 'plan.notStarted');
  const { code } = move.reason;
  switch (code) {
    case 'frost':
    case 'heat':
    case 'coldDay':
    case 'storm':
      return translate(`plan.pause.${code}`);
    case 'noForecast':
      return translate('plan.noForecast');
    default:
      return null;
  }
}
