import { DAY_MS } from '../../src/domain/dates';
import { createSqlJsDriver } from '../fakes/createSqlJsDriver';
import { launchStore, relaunchStore, waitUntilIdle } from '../support/launchStore';
import { countRows, queryRows } from '../support/readDatabase';
import { getFailureCode, resumeAfter } from '../support/storeHelpers';

async function listLaunchQueries(plantCount) {
  const app = await launchStore({ isPro: true, plants: Array(plantCount).fill({}) });
  app.clock.advanceBy(DAY_MS);
  const startIndex = app.sqlDriver.executedStatements.length;
  await relaunchStore(app);
  return app.sqlDriver.executedStatements.slice(startIndex).filter((sql) => sql.includes('SELECT'));
}

async function launchWithNewerSchema() {
  const app = await launchStore({ isPro: true, plants: [{}] });
  await queryRows(app.services.database, 'PRAGMA user_version = 99');
  const originalBytes = Buffer.from(app.sqlDriver.exportBytes());
  return { app: await relaunchStore(app), originalBytes };
}

async function launchWithOpenFailure() {
  const app = await launchStore({ isPro: true, plants: [{}] });
  app.devSettings.setState({ databaseFault: 'failingOpen' });
  const originalBytes = Buffer.from(app.sqlDriver.exportBytes());
  const failedApp = await relaunchStore({ ...app, sqlDriver: createSqlJsDriver(originalBytes) });
  app.devSettings.setState({ databaseFault: 'none' });
  return { app: failedApp, originalBytes };
}

async function launchWithCorruptFile() {
  const app = await launchStore({ isPro: true, plants: [{}] });
  const [{ pageOffset }] = await queryRows(
    app.services.database,
    `SELECT (rootpage - 1) * page_size AS pageOffset
     FROM sqlite_schema, pragma_page_size WHERE name = 'plants'`
  );
  const originalBytes = Buffer.from(app.sqlDriver.exportBytes());
  // The first byte of a page is its type, and 0 is not a valid type.
  originalBytes[pageOffset] = 0;
  const sqlDriver = createSqlJsDriver(originalBytes);
  return { app: await relaunchStore({ ...app, sqlDriver }), originalBytes };
}

describe('launchApp', () => {
  it('starts in onboarding with the units of the device', async () => {
    const app = await launchStore({ place: null, units: 'fahrenheit' });

    expect(app.store.getState()).toMatchObject({
      launchStatus: 'ready',
      garden: { plants: [], settings: { place: null, units: 'fahrenheit', isPro: false } },
    });
  });

  it('restores the garden of the previous launch', async () => {
    const app = await launchStore({ isPro: true, plants: [{}, { name: 'Basil', currentDay: 4 }] });
    await app.actions.setUnits('fahrenheit');

    const relaunchedApp = await relaunchStore(app);

    expect(relaunchedApp.getGarden()).toEqual(app.getGarden());
  });

  it('runs the same read queries for 1 plant and for 30', async () => {
    expect(await listLaunchQueries(30)).toEqual(await listLaunchQueries(1));
  });

  it('reads no history', async () => {
    const queries = await listLaunchQueries(1);

    expect(queries.join('\n')).not.toMatch(/leaf_logs|notes|stage_events/);
  });

  it('shows the moves of today when the disk is full', async () => {
    const app = await launchStore({ plants: [{}] });
    app.devSettings.setState({ databaseFault: 'failingWrites' });

    const relaunchedApp = await relaunchStore(app);

    expect(relaunchedApp.store.getState().launchStatus).toBe('ready');
    expect(relaunchedApp.getMove().minutesOutside).toBe(30);
  });

  it('opens the garden on a retry after the database failed to open', async () => {
    const { app } = await launchWithOpenFailure();

    await app.actions.launchApp();

    expect(app.store.getState().launchStatus).toBe('ready');
    expect(app.getPlant().name).toBe('Tomato');
  });

  it('keeps the scheduled notifications when the database fails to open', async () => {
    const { app } = await launchWithOpenFailure();

    await app.actions.handleForeground();
    await app.actions.syncNotifications();

    expect(app.notifications.getScheduled()).toHaveLength(15);
  });
});

describe.each([
  ['has a newer schema', launchWithNewerSchema, 'newerSchema'],
  ['cannot be opened', launchWithOpenFailure, 'failed'],
  ['is corrupt', launchWithCorruptFile, 'failed'],
])('a database that %s', (_description, launchWithFault, expectedStatus) => {
  it(`gives the launch status ${expectedStatus}`, async () => {
    const { app } = await launchWithFault();

    expect(app.store.getState().launchStatus).toBe(expectedStatus);
  });

  it('is not modified by the launch or by a later action', async () => {
    const { app, originalBytes } = await launchWithFault();

    await resumeAfter(app);
    await app.actions.setUnits('fahrenheit');

    expect(originalBytes.equals(app.sqlDriver.exportBytes())).toBe(true);
  });

  it('is replaced by an empty one after deleteDatabaseFile', async () => {
    const { app } = await launchWithFault();

    await app.actions.deleteDatabaseFile();
    await waitUntilIdle();

    expect(app.store.getState().launchStatus).toBe('ready');
    expect(await countRows(app.services.database)).toEqual({});
    expect(app.notifications.getScheduled()).toEqual([]);
  });

  it('is deleted without a failure on a double tap', async () => {
    const { app } = await launchWithFault();

    await Promise.all([app.actions.deleteDatabaseFile(), app.actions.deleteDatabaseFile()]);

    expect(getFailureCode(app)).toBeNull();
  });

  it('reports a failed deletion', async () => {
    const { app } = await launchWithFault();
    app.devSettings.setState({ databaseFault: 'failingWrites' });

    expect(await app.actions.deleteDatabaseFile()).toBe(false);
    expect(getFailureCode(app)).toBe('writeFailed');
  });
});
