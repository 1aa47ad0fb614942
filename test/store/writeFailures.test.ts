import { DAY_MS } from '../../src/domain/dates';
import { createFailingSqlDriver } from '../fakes/createFailingSqlDriver';
import { launchStore, waitUntilIdle } from '../support/launchStore';
import { countRows, readTables } from '../support/readDatabase';
import { changeForecast, getFailureCode } from '../support/storeHelpers';
import { launchFullGarden, WRITING_ACTIONS } from './writingActions';

const WRITE_FAILED_STATE = { failure: { code: 'writeFailed' } };

/** Returns the number of writes from BEGIN to the last COMMIT of a successful run. */
async function countWrites(app, runAction) {
  const startIndex = app.sqlDriver.executedStatements.length;
  await runAction(app);
  await waitUntilIdle();
  const statements = app.sqlDriver.executedStatements.slice(startIndex);
  return statements.filter((sql) => !sql.startsWith('SELECT')).lastIndexOf('COMMIT') + 1;
}

async function expectRollbackAtEachWrite(launchApp, runAction, expectedState) {
  const writeCount = await countWrites(await launchApp({}), runAction);
  expect(writeCount).toBeGreaterThanOrEqual(3);

  for (let failingIndex = 0; failingIndex < writeCount; failingIndex += 1) {
    const app = await launchApp({ sqlDriver: createFailingSqlDriver() });
    const originalGarden = app.getGarden();
    const originalTables = await readTables(app.services.database);
    app.sqlDriver.failWrite((_sql, writeIndex) => writeIndex === failingIndex);

    await runAction(app);
    await waitUntilIdle();

    expect(app.store.getState()).toMatchObject(expectedState);
    expect(app.getGarden()).toBe(originalGarden);
    expect(await readTables(app.services.database)).toEqual(originalTables);
  }
}

describe('a failure of each write in turn', () => {
  it.each(WRITING_ACTIONS)('rolls back and reports %s', async (_name, runAction) => {
    await expectRollbackAtEachWrite(launchFullGarden, runAction, WRITE_FAILED_STATE);
  });

  it.each(['purchasePro', 'restorePurchase'])('rolls back and reports %s', async (actionName) => {
    await expectRollbackAtEachWrite(
      (options) =>
        launchStore({ ...options, purchaseRef: 'ref', notificationPermission: 'denied' }),
      (app) => app.actions[actionName](),
      WRITE_FAILED_STATE
    );
  });

  it('rolls back elapsed dates and shows the error screen', async () => {
    function resumeOffline(app) {
      app.devSettings.setState({ forecastFault: 'unreachable' });
      app.clock.advanceBy(3 * DAY_MS);
      return app.actions.handleForeground();
    }

    await expectRollbackAtEachWrite(launchFullGarden, resumeOffline, { launchStatus: 'failed' });
  });
});

describe('a single failed write', () => {
  let app;

  beforeEach(async () => {
    app = await launchStore({ sqlDriver: createFailingSqlDriver(), plants: [{}] });
  });

  it('does not block a retry', async () => {
    app.sqlDriver.failWrite((sql) => sql === 'COMMIT');

    expect(await app.actions.restartPlant(app.getPlant().id)).toBe(false);
    expect(await app.actions.restartPlant(app.getPlant().id)).toBe(true);
  });

  it('of the toggles that follow a purchase keeps Pro', async () => {
    app.sqlDriver.failWrite(() => app.getGarden().settings.isPro);

    await app.actions.purchasePro();

    expect(app.getGarden().settings).toMatchObject({ isPro: true, frostAlerts: false });
    expect(getFailureCode(app)).toBe('writeFailed');
  });

  it('of an alert record keeps the forecast that caused it', async () => {
    await app.actions.purchasePro();
    app.sqlDriver.failWrite((sql) => sql.startsWith('INSERT INTO alerts'));

    await changeForecast(app, 'frost');

    expect(app.getMove().paused).toBe(true);
    expect(getFailureCode(app)).toBe('notificationFailed');
  });

  it('of the purge that follows deleteAllData keeps the data deleted', async () => {
    app.sqlDriver.failWrite((sql) => sql.startsWith('VACUUM'));

    await app.actions.deleteAllData();

    expect(getFailureCode(app)).toBe('purgeFailed');
    expect(await countRows(app.services.database)).toEqual({});
  });
});
