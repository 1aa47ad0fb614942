import { createStore } from 'zustand/vanilla';
import { DEFAULT_DEV_SETTINGS, type DevSettings } from '../../dev/devSettings';
import { createFakeForecastProvider } from '../../dev/fakes/createFakeForecastProvider';
import { createFakeLocationProvider } from '../../dev/fakes/createFakeLocationProvider';
import { createFakeNotifications } from '../../dev/fakes/createFakeNotifications';
import { createFakePlaceSearch } from '../../dev/fakes/createFakePlaceSearch';
import { createFakePurchaseGateway } from '../../dev/fakes/createFakePurchaseGateway';
import { createFaultySqlDriver } from '../../dev/fakes/createFaultySqlDriver';
import type { Units } from '../../src/domain/types/settings';
import type { Services } from '../../src/services/types';
import { createDatabase } from '../../src/storage/database';
import { createFakeClock } from '../fakes/createFakeClock';
import { createRecordingPushGateway } from '../fakes/createRecordingPushGateway';
import { createSqlJsDriver, type SqlJsDriver } from '../fakes/createSqlJsDriver';

export interface TestEnvironmentOptions extends Partial<DevSettings> {
  /** An ISO 8601 instant that ends with Z or a UTC offset. */
  now?: string;
  timeZone?: string;
  units?: Units;
  uses24HourClock?: boolean;
  /** The driver of an earlier environment, to launch again on its data. */
  sqlDriver?: SqlJsDriver;
}

export type TestEnvironment = ReturnType<typeof createTestEnvironment>;

export function createTestEnvironment({
  now = '2027-05-11T07:40:00-07:00',
  timeZone = 'America/Los_Angeles',
  units = 'celsius',
  uses24HourClock = true,
  sqlDriver = createSqlJsDriver(),
  ...settingsOverrides
}: TestEnvironmentOptions = {}) {
  const devSettings = createStore<DevSettings>(() => ({
    ...DEFAULT_DEV_SETTINGS,
    forecast: 'mild',
    ...settingsOverrides,
  }));

  const clock = createFakeClock(now, timeZone);
  clock.advanceBy(devSettings.getState().clockOffsetMs);
  devSettings.subscribe((settings, previousSettings) =>
    clock.advanceBy(settings.clockOffsetMs - previousSettings.clockOffsetMs)
  );

  const notifications = createFakeNotifications(devSettings, clock);
  const pushGateway = createRecordingPushGateway(notifications.pushGateway);
  const systemSettings = {
    getUnits: () => units,
    uses24HourClock: () => uses24HourClock,
    openAppSettings: jest.fn(async () => {}),
    hasExactAlarmSetting: false,
    openExactAlarmSettings: jest.fn(async () => {}),
  };
  const services: Services = {
    database: createDatabase(createFaultySqlDriver(devSettings, sqlDriver)),
    clock,
    forecastProvider: createFakeForecastProvider(devSettings),
    placeSearch: createFakePlaceSearch(devSettings),
    locationProvider: createFakeLocationProvider(devSettings),
    notificationScheduler: notifications.notificationScheduler,
    pushGateway,
    purchaseGateway: createFakePurchaseGateway(devSettings),
    systemSettings,
  };

  return { services, devSettings, clock, notifications, pushGateway, sqlDriver, systemSettings };
}
