import { act, render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { App } from '../../App';
import { createFaultySqlDriver } from '../../dev/fakes/createFaultySqlDriver';
import { usePlannerStore } from '../../src/hooks/usePlanner';
import { createDatabase } from '../../src/storage/database';
import type { PlannerStore } from '../../src/store/createPlannerStore';
import type { TestEnvironment } from './createTestEnvironment';
import { launchStore, type LaunchStoreOptions, waitUntilIdle } from './launchStore';

export type RenderedApp = Awaited<ReturnType<typeof mountApp>>;

function StoreObserver({ onStore }: { onStore(store: PlannerStore): void }) {
  const store = usePlannerStore();
  useEffect(() => onStore(store), [onStore, store]);
  return null;
}

/** Runs callback, then waits for the renders and the background work that use no timer. */
export async function runAndFlush(callback: () => unknown = () => {}) {
  await act(async () => {
    await callback();
    await waitUntilIdle();
  });
}

/** Renders App on a new connection, with the data, clock and fakes of environment. */
export async function mountApp(environment: TestEnvironment) {
  jest.useFakeTimers({ doNotFake: ['hrtime', 'nextTick', 'queueMicrotask'] });
  const { devSettings, sqlDriver, clock, notifications, pushGateway, systemSettings } = environment;
  const database = createDatabase(createFaultySqlDriver(devSettings, sqlDriver));
  const services = { ...environment.services, database };
  const onStore = jest.fn<void, [PlannerStore]>();

  render(
    <App services={services}>
      <StoreObserver onStore={onStore} />
    </App>
  );
  await runAndFlush();

  const [store] = onStore.mock.lastCall;
  const fakes = { devSettings, sqlDriver, clock, notifications, pushGateway, systemSettings };
  return { ...fakes, services, store, getGarden: () => store.getState().garden };
}

/** Seeds a database as launchStore does, and renders App on it with Jest's fake timers. */
export async function renderApp(options?: LaunchStoreOptions) {
  return mountApp(await launchStore(options));
}

/** Unmounts the rendered App and launches it again. */
export async function relaunchApp(app: RenderedApp) {
  screen.unmount();
  return mountApp(app);
}
