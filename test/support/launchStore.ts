import { setImmediate } from 'node:timers/promises';
import { createFaultySqlDriver } from '../../dev/fakes/createFaultySqlDriver';
import { addCalendarDays } from '../../src/domain/dates';
import type { PlantDetails } from '../../src/domain/types/plant';
import type { LabelledPlace } from '../../src/domain/types/weather';
import { findNearestPlace } from '../../src/services/weather/findNearestPlace';
import { createDatabase } from '../../src/storage/database';
import { createPlannerStore, type PlannerStore } from '../../src/store/createPlannerStore';
import { buildPlantDetails } from './builders';
import {
  createTestEnvironment,
  type TestEnvironment,
  type TestEnvironmentOptions,
} from './createTestEnvironment';

export const PORTLAND = findNearestPlace({ latitude: 45.52, longitude: -122.68 }).place;

/** The defaults describe a tender "Tomato" on day 1 of setOut. */
export interface PlantSeed extends Partial<PlantDetails> {
  currentDay?: number;
}

export interface LaunchStoreOptions extends TestEnvironmentOptions {
  /** Defaults to PORTLAND. Null leaves the app in onboarding. */
  place?: LabelledPlace | null;
  /** Buys Pro, which also turns notifications on unless notificationPermission is 'denied'. */
  isPro?: boolean;
  plants?: PlantSeed[];
}

export type LaunchedStore = Awaited<ReturnType<typeof relaunchStore>>;

/**
 * Waits for background work that uses no timer. The fakes resolve in microtasks, and all of those
 * run before the next event loop turn. Jest's fake timers do not replace node:timers/promises.
 */
export function waitUntilIdle(): Promise<void> {
  return setImmediate();
}

export function addSeedPlant(
  store: PlannerStore,
  { currentDay = 1, ...overrides }: PlantSeed = {}
) {
  const startDate = addCalendarDays(store.getState().garden.today, 1 - currentDay);
  return store.actions.addPlant(buildPlantDetails({ startDate, ...overrides }), currentDay);
}

/** Launches a new store, on a new connection, with the data, clock and fakes of environment. */
export async function relaunchStore(environment: TestEnvironment) {
  const { devSettings, sqlDriver } = environment;
  const database = createDatabase(createFaultySqlDriver(devSettings, sqlDriver));
  const services = { ...environment.services, database };
  const store = createPlannerStore(services);

  await waitUntilIdle();
  await store.actions.launchApp();
  await waitUntilIdle();

  const getGarden = () => store.getState().garden;
  return {
    ...environment,
    services,
    store,
    actions: store.actions,
    getGarden,
    getPlantIds: () => getGarden().plants.map(({ plant }) => plant.id),
    getPlant: (index = 0) => getGarden().plants[index].plant,
    getMove: (index = 0) => getGarden().plants[index].move,
  };
}

/** Launches a store in a new environment and seeds it through its actions. */
export async function launchStore({
  place = PORTLAND,
  isPro = false,
  plants = [],
  ...environmentOptions
}: LaunchStoreOptions = {}): Promise<LaunchedStore> {
  const app = await relaunchStore(createTestEnvironment(environmentOptions));
  if (place) await app.actions.selectPlace(place, null);
  if (isPro) await app.actions.purchasePro();
  await waitUntilIdle();
  for (const seed of plants) {
    if (!(await addSeedPlant(app.store, seed))) throw app.store.getState().failure.cause;
  }
  await waitUntilIdle();
  return app;
}
