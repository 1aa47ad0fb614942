import type { StoreApi } from 'zustand/vanilla';

export const FORECAST_OPTIONS = [
  'table',
  'mild',
  'bright',
  'overcast',
  'windy',
  'low3',
  'frost',
  'coldDay',
  'heat',
  'changeable',
] as const;
export const SERVICE_FAULT_OPTIONS = ['none', 'slow', 'unreachable', 'refusing'] as const;
export const LOCATION_OPTIONS = ['device', 'nearby', 'remote', 'denied', 'timeout'] as const;
export const NOTIFICATION_PERMISSION_OPTIONS = [
  'device',
  'undetermined',
  'granted',
  'denied',
] as const;
export const PURCHASE_OUTCOME_OPTIONS = [
  'success',
  'failure',
  'cancelled',
  'slow',
  'unreachable',
  'unavailable',
] as const;
export const DATABASE_FAULT_OPTIONS = [
  'none',
  'failingWrites',
  'slowWrites',
  'failingOpen',
] as const;

export type ForecastOption = (typeof FORECAST_OPTIONS)[number];
export type ServiceFault = (typeof SERVICE_FAULT_OPTIONS)[number];
export type PurchaseOutcome = (typeof PURCHASE_OUTCOME_OPTIONS)[number];

export interface DevSettings {
  /** 'table' selects the bundled provider. The other options are the same for every place. */
  forecast: ForecastOption;
  forecastFault: ServiceFault;
  searchFault: ServiceFault;
  location: (typeof LOCATION_OPTIONS)[number];
  notificationPermission: (typeof NOTIFICATION_PERMISSION_OPTIONS)[number];
  isSchedulingFailing: boolean;
  purchaseOutcome: PurchaseOutcome;
  /** The purchase that the fake store has on record. Null after a lapse. */
  purchaseRef: string | null;
  databaseFault: (typeof DATABASE_FAULT_OPTIONS)[number];
  /** Added to the device time. */
  clockOffsetMs: number;
}

/** Each fake reads the store at call time, so a change applies to its next call. */
export type DevSettingsStore = StoreApi<DevSettings>;

export const DEFAULT_DEV_SETTINGS: DevSettings = {
  forecast: 'table',
  forecastFault: 'none',
  searchFault: 'none',
  location: 'device',
  notificationPermission: 'device',
  isSchedulingFailing: false,
  purchaseOutcome: 'success',
  purchaseRef: null,
  databaseFault: 'none',
  clockOffsetMs: 0,
};
