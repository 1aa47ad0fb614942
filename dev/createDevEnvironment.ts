import Storage from 'expo-sqlite/kv-store';
import { Platform } from 'react-native';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { createClock } from '../src/services/createClock';
import { createDeviceServices } from '../src/services/createDeviceServices';
import { createDeviceSqlDriver } from '../src/services/deviceSqlDriver';
import type { Services } from '../src/services/types';
import { createDatabase } from '../src/storage/database';
import { DEFAULT_DEV_SETTINGS, type DevSettingsStore } from './devSettings';
import { createFakeForecastProvider } from './fakes/createFakeForecastProvider';
import { createFakeLocationProvider } from './fakes/createFakeLocationProvider';
import { createFakeNotifications } from './fakes/createFakeNotifications';
import { createFakePlaceSearch } from './fakes/createFakePlaceSearch';
import { createFakePurchaseGateway } from './fakes/createFakePurchaseGateway';
import { createFaultySqlDriver } from './fakes/createFaultySqlDriver';

export interface DevEnvironment {
  services: Services;
  settingsStore: DevSettingsStore;
  notifications: ReturnType<typeof createFakeNotifications>;
  loadSettings(): Promise<void>;
}

type NotificationServices = Pick<Services, 'notificationScheduler' | 'pushGateway'>;

/** Forwards each call to the services that selectServices returns at that moment. */
function routeNotifications(selectServices: () => NotificationServices): NotificationServices {
  const getScheduler = (): Services['notificationScheduler'] =>
    selectServices().notificationScheduler;
  return {
    notificationScheduler: {
      getPermission: () => getScheduler().getPermission(),
      getScheduledIds: () => getScheduler().getScheduledIds(),
      scheduleNotification: (notification) => getScheduler().scheduleNotification(notification),
      cancelNotification: (id) => getScheduler().cancelNotification(id),
      clearNotifications: () => getScheduler().clearNotifications(),
      addTapListener: (listener) => getScheduler().addTapListener(listener),
    },
    pushGateway: {
      register: () => selectServices().pushGateway.register(),
      send: (message) => selectServices().pushGateway.send(message),
    },
  };
}

export function createDevEnvironment(): DevEnvironment {
  const settingsStore = createStore(
    persist(() => DEFAULT_DEV_SETTINGS, {
      name: 'devSettings',
      storage: createJSONStorage(() => Storage),
      skipHydration: true,
    })
  );
  const device = createDeviceServices();
  const clock = createClock({
    getNow: () => device.clock.getNow() + settingsStore.getState().clockOffsetMs,
    getTimeZone: device.clock.getTimeZone,
  });
  const notifications = createFakeNotifications(settingsStore, clock);
  const fakeLocationProvider = createFakeLocationProvider(settingsStore);

  function selectLocationProvider(): Services['locationProvider'] {
    return settingsStore.getState().location === 'device'
      ? device.locationProvider
      : fakeLocationProvider;
  }

  // A browser cannot schedule notifications, so it always gets the fake.
  function selectNotificationServices(): NotificationServices {
    const usesDevice =
      Platform.OS !== 'web' && settingsStore.getState().notificationPermission === 'device';
    return usesDevice ? device : notifications;
  }

  return {
    services: {
      database: createDatabase(createFaultySqlDriver(settingsStore, createDeviceSqlDriver())),
      clock,
      forecastProvider: createFakeForecastProvider(settingsStore),
      placeSearch: createFakePlaceSearch(settingsStore),
      locationProvider: { getPosition: () => selectLocationProvider().getPosition() },
      ...routeNotifications(selectNotificationServices),
      purchaseGateway: createFakePurchaseGateway(settingsStore),
      systemSettings: device.systemSettings,
    },
    settingsStore,
    notifications,
    loadSettings: async () => settingsStore.persist.rehydrate(),
  };
}
