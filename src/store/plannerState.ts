import type { StoreApi } from 'zustand/vanilla';
import type { Garden } from '../domain/types/garden';
import type { NotificationPermission } from '../services/types';

export type RefusalCode =
  'freeLimit' | 'readOnly' | 'proRequired' | 'plantMissing' | 'reminderOrder';
export type FailureCode =
  RefusalCode | 'writeFailed' | 'purgeFailed' | 'notificationFailed' | 'systemSettingsFailed';

/** Each failure is a new object, so that a repeated code is shown again. */
export interface Failure {
  code: FailureCode;
  cause: unknown;
}

export interface PlannerState {
  launchStatus: 'loading' | 'ready' | 'failed' | 'newerSchema';
  garden: Garden;
  refreshStatus: 'idle' | 'refreshing' | 'failed';
  notificationPermission: NotificationPermission;
  timeZone: string;
  uses24HourClock: boolean;
  /** Increases with each write to the history, so that open lists read it again. */
  historyVersion: number;
  failure: Failure | null;
}

export type StateStore = StoreApi<PlannerState>;
