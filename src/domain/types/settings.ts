import type { LocalTime } from '../dates';
import type { Position } from './weather';

export type Units = 'celsius' | 'fahrenheit';
export type LocationMode = 'device' | 'manual';

/** The position is that of the bundled place. The device position is never stored. */
export interface SavedPlace extends Position {
  placeName: string;
  /** Distance from the device when the place was chosen. Null when it was searched for. */
  distanceKm: number | null;
}

export interface Settings {
  units: Units;
  locationMode: LocationMode;
  /** Null until onboarding is complete. */
  place: SavedPlace | null;
  putOutTime: LocalTime;
  bringInTime: LocalTime;
  frostAlerts: boolean;
  heatAlerts: boolean;
  reminders: boolean;
  isPro: boolean;
  purchaseRef: string | null;
}
