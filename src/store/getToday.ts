import type { LocalDate } from '../domain/dates';
import type { Clock } from '../services/types';

export function getToday(clock: Clock): LocalDate {
  return clock.toLocalDateTime(clock.getNow()).date;
}
