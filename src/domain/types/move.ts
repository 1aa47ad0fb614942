import type { Instant, LocalDate } from '../dates';

export type Exposure = 'sun' | 'partial' | 'shade' | 'indoors';
export type Outcome = 'pending' | 'done' | 'skipped';
export type PauseCode = 'frost' | 'heat' | 'coldDay' | 'storm';

export interface TemperatureReason {
  code: 'frost' | 'heat' | 'coldDay' | 'coldNight' | 'lastDayStayOut' | 'lastDayBringIn';
  temperatureC: number;
  isTypical: boolean;
}

/** The strongest factor of a move. The text is formatted at display, in the current units. */
export type Reason =
  | TemperatureReason
  | { code: 'bright'; uvIndex: number; isClear: boolean; isTypical: boolean }
  | { code: 'overcast'; isTypical: boolean }
  | { code: 'wind'; windKmh: number; isTypical: boolean }
  | {
      code:
        | 'storm'
        | 'recovery'
        | 'lastDayIndoors'
        | 'lastDayWindow'
        | 'toleranceLowered'
        | 'toleranceRaised'
        | 'ordinaryStep'
        | 'noForecast';
    };

export interface MoveAdvice {
  minutesOutside: number;
  exposure: Exposure;
  bringInTonight: boolean;
  paused: boolean;
  reason: Reason;
}

export interface DailyMove extends MoveAdvice {
  id: string;
  plantId: string;
  date: LocalDate;
  /** The plant's currentDay on this date. */
  pathDay: number;
  forecastId: string | null;
  outcome: Outcome;
  /** True when scorched, pale or wilted was logged on this date. */
  hasStressLog: boolean;
  timerStartedAt: Instant | null;
}
