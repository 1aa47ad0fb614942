import { createContext, useContext } from 'react';
import type { Instant, LocalDate, LocalDateTime } from '../domain/dates';
import type { Units } from '../domain/types/settings';

/** What components need to format values for the gardener. */
export interface Display {
  today: LocalDate;
  units: Units;
  timeZone: string;
  uses24HourClock: boolean;
  getNow(): Instant;
  toLocalDateTime(instant: Instant): LocalDateTime;
}

export const DisplayContext = createContext<Display | null>(null);

export function useDisplay(): Display {
  const display = useContext(DisplayContext);
  if (!display) throw new Error('useDisplay must be called inside a DisplayContext provider');
  return display;
}
