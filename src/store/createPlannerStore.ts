import { createStore } from 'zustand/vanilla';
import { createEmptyGarden } from '../domain/createEmptyGarden';
import type { Services } from '../services/types';
import { createDeletionActions, type DeletionActions } from './actions/deletionActions';
import { createHistoryActions, type HistoryActions } from './actions/historyActions';
import { createLifecycleActions, type LifecycleActions } from './actions/lifecycleActions';
import { createMoveActions, type MoveActions } from './actions/moveActions';
import { createNotificationActions, type NotificationActions } from './actions/notificationActions';
import { createPlantActions, type PlantActions } from './actions/plantActions';
import { createPurchaseActions, type PurchaseActions } from './actions/purchaseActions';
import { createSettingsActions, type SettingsActions } from './actions/settingsActions';
import { createWeatherActions, type WeatherActions } from './actions/weatherActions';
import { createActionContext } from './createActionContext';
import { createTypicalYearCache, type TypicalYearCache } from './createTypicalYearCache';
import { getToday } from './getToday';
import type { PlannerState, StateStore } from './plannerState';

/** An action that resolves to a boolean resolves to true when its change was saved. */
export type PlannerActions = DeletionActions &
  HistoryActions &
  LifecycleActions &
  MoveActions &
  NotificationActions &
  PlantActions &
  PurchaseActions &
  SettingsActions &
  WeatherActions;

export interface PlannerStore extends StateStore {
  actions: PlannerActions;
  services: Services;
  typicalYearCache: TypicalYearCache;
}

export function createPlannerStore(services: Services): PlannerStore {
  const { clock, placeSearch, systemSettings } = services;
  const store = createStore<PlannerState>(() => ({
    launchStatus: 'loading',
    garden: createEmptyGarden(getToday(clock), systemSettings.getUnits()),
    refreshStatus: 'idle',
    notificationPermission: 'undetermined',
    timeZone: clock.getTimeZone(),
    uses24HourClock: systemSettings.uses24HourClock(),
    historyVersion: 0,
    failure: null,
  }));

  const context = createActionContext(services, store);
  const notificationActions = createNotificationActions(context);
  const weatherActions = createWeatherActions(context);
  const purchaseActions = createPurchaseActions(context, notificationActions);
  const lifecycleActions = createLifecycleActions(context, weatherActions, purchaseActions);

  const actions: PlannerActions = {
    ...notificationActions,
    ...weatherActions,
    ...purchaseActions,
    ...lifecycleActions,
    ...createDeletionActions(context, lifecycleActions),
    ...createHistoryActions(context),
    ...createMoveActions(context, notificationActions),
    ...createPlantActions(context),
    ...createSettingsActions(context),
  };
  return { ...store, actions, services, typicalYearCache: createTypicalYearCache(placeSearch) };
}
