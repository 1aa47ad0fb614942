import type { Instant, LocalDate } from '../dates';
import type { DailyMove } from './move';

export const LEAF_CONDITIONS = ['healthy', 'pale', 'scorched', 'wilted', 'coldDamaged'] as const;
export type LeafCondition = (typeof LEAF_CONDITIONS)[number];

export interface LeafLog {
  id: number;
  plantId: string;
  date: LocalDate;
  condition: LeafCondition;
  note: string | null;
}

export interface Note {
  id: number;
  plantId: string;
  createdAt: Instant;
  text: string;
}

export type StageEventKind =
  | 'started'
  | 'advanced'
  | 'regressed'
  | 'paused'
  | 'resumed'
  | 'skipped'
  | 'restarted'
  | 'completed'
  | 'toleranceChanged';

export interface StageEvent {
  id: number;
  plantId: string;
  /** The date on which the event took effect. It precedes `at` when the app was closed then. */
  date: LocalDate;
  at: Instant;
  kind: StageEventKind;
  /** A PauseCode for 'paused', the new offset for 'toleranceChanged', otherwise the path day. */
  detail: string;
}

export type NewLeafLog = Omit<LeafLog, 'id'>;
export type NewStageEvent = Omit<StageEvent, 'id' | 'at'>;
export type StageEventKey = Pick<StageEvent, 'plantId' | 'date' | 'kind'>;

/** A write to the history, which is stored but not held in memory. */
export type HistoryChange =
  | { type: 'addEvent'; event: NewStageEvent }
  | { type: 'removeEvent'; key: StageEventKey }
  | { type: 'addLeafLog'; leafLog: NewLeafLog }
  | { type: 'savePastMove'; move: DailyMove };

/** Each list is ordered newest first. */
export interface PlantHistory {
  leafLogs: LeafLog[];
  notes: Note[];
  stageEvents: StageEvent[];
}
