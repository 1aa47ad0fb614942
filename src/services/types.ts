import type { Instant, LocalDate, LocalDateTime } from '../domain/dates';
import type { Units } from '../domain/types/settings';
import type { LabelledPlace, NearestPlace, Position, WeatherDay } from '../domain/types/weather';
import type { Database } from '../storage/database';

/** A forecast, search, location or price request that takes this long counts as unreachable. */
export const SERVICE_TIMEOUT_MS = 10_000;

export interface Clock {
  getNow(): Instant;
  /** Returns the IANA name of the current time zone. */
  getTimeZone(): string;
  toLocalDateTime(instant: Instant): LocalDateTime;
  /** A repeated local time resolves to its first instant. A skipped one moves forward by the gap. */
  toInstant(localDateTime: LocalDateTime): Instant;
}

export interface ForecastRequest extends Position {
  dates: LocalDate[];
}

export type ForecastResponse = { status: 'ok'; days: WeatherDay[] } | { status: 'refused' };

export interface ForecastProvider {
  /** Rejects when the provider is unreachable. */
  getForecast(request: ForecastRequest): Promise<ForecastResponse>;
}

export interface PlaceSearch {
  /** Resolves to the matches for query, best first. Rejects when the search fails. */
  searchPlaces(query: string): Promise<LabelledPlace[]>;
  findNearestPlace(position: Position): NearestPlace;
}

/** 'unavailable' covers disabled location services, a timeout and a failed position fix. */
export type LocationResult =
  { status: 'found'; position: Position } | { status: 'denied' } | { status: 'unavailable' };

export interface LocationProvider {
  /** Requests permission when needed. Never rejects. */
  getPosition(): Promise<LocationResult>;
}

/** 'undetermined' means that the system prompt can still be shown. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

export interface NotificationMessage {
  id: string;
  title: string;
  body: string;
}

export interface ScheduledNotification extends NotificationMessage {
  dueAt: Instant;
}

export interface NotificationScheduler {
  getPermission(): Promise<NotificationPermission>;
  /** Resolves to the ids of the notifications that are not yet delivered. */
  getScheduledIds(): Promise<string[]>;
  /** Replaces a scheduled notification with the same id. dueAt must be in the future. */
  scheduleNotification(notification: ScheduledNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** Cancels all scheduled notifications and dismisses all delivered ones. */
  clearNotifications(): Promise<void>;
  /** Also reports a tap that launched the app. Returns the function that removes listener. */
  addTapListener(listener: () => void): () => void;
}

export interface PushGateway {
  /** Creates the Android channel, requests permission when possible, and resolves to the result. */
  register(): Promise<'granted' | 'denied'>;
  /** Presents message immediately. */
  send(message: NotificationMessage): Promise<void>;
}

export type PriceResult = { status: 'available'; price: string } | { status: 'unavailable' };

export type PurchaseResult =
  { status: 'purchased'; purchaseRef: string } | { status: 'cancelled' | 'failed' | 'unavailable' };

export type RestoreResult =
  { status: 'restored'; purchaseRef: string } | { status: 'notFound' | 'unavailable' };

/** Each method rejects when the store is unreachable. 'unavailable' means that there is no store. */
export interface PurchaseGateway {
  getPrice(): Promise<PriceResult>;
  purchasePro(): Promise<PurchaseResult>;
  /** Also runs at each launch of a Pro user, so it must not show a prompt. */
  restorePurchase(): Promise<RestoreResult>;
}

export interface SystemSettings {
  getUnits(): Units;
  uses24HourClock(): boolean;
  openAppSettings(): Promise<void>;
  /** True on Android 12 and later, where notifications can be late without exact alarm access. */
  hasExactAlarmSetting: boolean;
  openExactAlarmSettings(): Promise<void>;
}

export interface Services {
  database: Database;
  clock: Clock;
  forecastProvider: ForecastProvider;
  placeSearch: PlaceSearch;
  locationProvider: LocationProvider;
  notificationScheduler: NotificationScheduler;
  pushGateway: PushGateway;
  purchaseGateway: PurchaseGateway;
  systemSettings: SystemSettings;
}
