import { Mutex } from 'async-mutex';
import isDeepEqual from 'fast-deep-equal';
import type { Instant } from '../domain/dates';
import { exceedsFreeLimit } from '../domain/freeLimit';
import { processElapsedDays } from '../domain/processElapsedDays';
import { recalculateGarden } from '../domain/recalculateGarden';
import type { Garden, GardenUpdate, PlantState, PlantUpdate } from '../domain/types/garden';
import type { Settings } from '../domain/types/settings';
import { updatePlants } from '../domain/updatePlants';
import type { Services } from '../services/types';
import { saveGardenUpdate } from '../storage/saveGardenUpdate';
import { createNotificationSync, type NotificationSync } from './createNotificationSync';
import { getToday } from './getToday';
import type { StateStore } from './plannerState';
import { assertPlantsEditable, assertPro, RefusalError } from './refusals';

type ActionTask = (garden: Garden, now: Instant) => Promise<void>;
type PlantUpdater = (state: PlantState, garden: Garden, now: Instant) => PlantUpdate;

/** What every action is built from. The commit functions must be called inside runAction. */
export interface ActionContext {
  services: Services;
  store: StateStore;
  notificationSync: NotificationSync;
  /** Runs task after all earlier actions. */
  runExclusive(task: () => Promise<void>): Promise<void>;
  /** Queues task on an up-to-date garden. Resolves to false, and sets state.failure, if it fails. */
  runAction(task: ActionTask): Promise<boolean>;
  /** Runs an action that is refused without Pro. */
  runProAction(task: ActionTask): Promise<boolean>;
  /** Runs commitPlants as an action. */
  runPlantAction(plantIds: string[], updatePlant: PlantUpdater): Promise<boolean>;
  /** Recalculates the moves, writes in one transaction, and then updates the state. */
  commitUpdate(update: GardenUpdate): Promise<void>;
  commitSettings(changes: Partial<Settings>): Promise<void>;
  /** Applies updatePlant to each of plantIds, unless one is missing or read-only. */
  commitPlants(plantIds: string[], updatePlant: PlantUpdater): Promise<void>;
  commitElapsedDays(): Promise<void>;
}

export function createActionContext(services: Services, store: StateStore): ActionContext {
  const { clock, database } = services;
  const mutex = new Mutex();
  const notificationSync = createNotificationSync(services, store);

  async function commitUpdate(update: GardenUpdate): Promise<void> {
    const { garden: previousGarden, historyVersion } = store.getState();
    const now = clock.getNow();
    const { garden, history: statusHistory } = recalculateGarden(update.garden, now);
    if (garden === previousGarden) return;
    if (exceedsFreeLimit(previousGarden, garden)) throw new RefusalError('freeLimit');

    const history = [...update.history, ...statusHistory];
    await saveGardenUpdate(database, previousGarden, { garden, history }, now);
    store.setState({ garden, historyVersion: historyVersion + history.length });
    void notificationSync.syncNotifications();
  }

  async function commitSettings(changes: Partial<Settings>): Promise<void> {
    const { garden } = store.getState();
    const settings = { ...garden.settings, ...changes };
    if (isDeepEqual(settings, garden.settings)) return;
    await commitUpdate({ garden: { ...garden, settings }, history: [] });
  }

  async function commitPlants(plantIds: string[], updatePlant: PlantUpdater): Promise<void> {
    const { garden } = store.getState();
    const now = clock.getNow();
    const idSet = new Set(plantIds);
    assertPlantsEditable(garden, idSet);
    await commitUpdate(
      updatePlants(garden, now, (state) =>
        idSet.has(state.plant.id) ? updatePlant(state, garden, now) : { state, history: [] }
      )
    );
  }

  function commitElapsedDays(): Promise<void> {
    const { garden } = store.getState();
    return commitUpdate(processElapsedDays(garden, getToday(clock), clock.getNow()));
  }

  async function runAction(task: ActionTask): Promise<boolean> {
    try {
      await mutex.runExclusive(async () => {
        const { launchStatus, garden } = store.getState();
        // A write from a garden that was not loaded would overwrite the stored one.
        if (launchStatus !== 'ready') {
          throw new Error(`launchStatus must be ready, got ${launchStatus}`);
        }
        if (garden.today !== getToday(clock)) await commitElapsedDays();
        await task(store.getState().garden, clock.getNow());
      });
      return true;
    } catch (cause) {
      const code = cause instanceof RefusalError ? cause.code : 'writeFailed';
      store.setState({ failure: { code, cause } });
      return false;
    }
  }

  function runProAction(task: ActionTask): Promise<boolean> {
    return runAction((garden, now) => {
      assertPro(garden);
      return task(garden, now);
    });
  }

  function runPlantAction(plantIds: string[], updatePlant: PlantUpdater): Promise<boolean> {
    return runAction(() => commitPlants(plantIds, updatePlant));
  }

  return {
    services,
    store,
    notificationSync,
    runExclusive: (task) => mutex.runExclusive(task),
    runAction,
    runProAction,
    runPlantAction,
    commitUpdate,
    commitSettings,
    commitPlants,
    commitElapsedDays,
  };
}
