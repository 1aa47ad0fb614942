import { createDatabase } from '../storage/database';
import { createDeviceClock } from './deviceClock';
import { createDeviceLocationProvider } from './deviceLocationProvider';
import { createDeviceNotificationScheduler } from './deviceNotificationScheduler';
import { createDeviceSqlDriver } from './deviceSqlDriver';
import { createDeviceSystemSettings } from './deviceSystemSettings';
import { createLocalPushGateway } from './localPushGateway';
import type { Services } from './types';
import { createUnavailablePurchaseGateway } from './unavailablePurchaseGateway';
import { createBundledForecastProvider } from './weather/bundledForecastProvider';
import { createBundledPlaceSearch } from './weather/bundledPlaceSearch';

export function createDeviceServices(): Services {
  return {
    database: createDatabase(createDeviceSqlDriver()),
    clock: createDeviceClock(),
    forecastProvider: createBundledForecastProvider(),
    placeSearch: createBundledPlaceSearch(),
    locationProvider: createDeviceLocationProvider(),
    notificationScheduler: createDeviceNotificationScheduler(),
    pushGateway: createLocalPushGateway(),
    purchaseGateway: createUnavailablePurchaseGateway(),
    systemSettings: createDeviceSystemSettings(),
  };
}
