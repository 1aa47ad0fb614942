import {
  addSeedPlant,
  launchStore,
  PORTLAND,
  relaunchStore,
  waitUntilIdle,
} from '../support/launchStore';
import { countRows } from '../support/readDatabase';
import { deferNextResult, enterWeather, getFailureCode } from '../support/storeHelpers';

/** Returns value as SQLite stores a REAL: big-endian IEEE 754. */
function encodeReal(value) {
  const bytes = Buffer.alloc(8);
  bytes.writeDoubleBE(value);
  return bytes;
}

describe('deleteAllData', () => {
  let app;

  beforeEach(async () => {
    const now = '2027-05-11T17:00:00-07:00';
    app = await launchStore({ now, isPro: true, forecast: 'low3', plants: [{}] });
    await app.actions.addNote(app.getPlant().id, 'Key under the pot');
    await app.actions.addLeafLog(app.getPlant().id, 'healthy', 'Glossy leaves');
    await app.actions.startTimers(app.getPlantIds());
    await enterWeather(app, { lowC: 4 });
  });

  it('returns to onboarding, also after a relaunch', async () => {
    const emptyGarden = (await launchStore({ place: null })).getGarden();

    expect(await app.actions.deleteAllData()).toBe(true);

    expect(app.getGarden()).toEqual(emptyGarden);
    expect((await relaunchStore(app)).getGarden()).toEqual(emptyGarden);
  });

  it.each([
    ['note text', 'Key under the pot'],
    ['leaf log text', 'Glossy leaves'],
    ['plant name', 'Tomato'],
    ['place name', 'Portland'],
    ['coordinate as text', '-122.68'],
    ['latitude', encodeReal(45.52)],
    ['longitude', encodeReal(-122.68)],
  ])('leaves no %s in the file', async (_description, content) => {
    const isContentInFile = () => Buffer.from(app.sqlDriver.exportBytes()).includes(content);
    expect(isContentInFile()).toBe(true);

    await app.actions.deleteAllData();

    expect(isContentInFile()).toBe(false);
  });

  it('leaves no scheduled or delivered notification', async () => {
    await app.actions.deleteAllData();

    expect(app.notifications.getScheduled()).toEqual([]);
    expect(app.notifications.getDelivered()).toEqual([]);
  });

  it.each([
    ['a refresh', 'refreshForecast', 'forecastProvider', 'getForecast', null],
    [
      'a purchase check that succeeds',
      'restorePurchase',
      'purchaseGateway',
      'restorePurchase',
      'ref',
    ],
    [
      'a purchase check that finds a lapse',
      'restorePurchase',
      'purchaseGateway',
      'restorePurchase',
      null,
    ],
  ])('discards %s in flight', async (_name, actionName, serviceName, methodName, purchaseRef) => {
    app.devSettings.setState({ purchaseRef });
    const resolveRequest = deferNextResult(app.services[serviceName], methodName);
    void app.actions[actionName]();

    await app.actions.deleteAllData();
    await resolveRequest();

    expect(await countRows(app.services.database)).toEqual({});
    expect(app.store.getState()).toMatchObject({ refreshStatus: 'idle', failure: null });
  });

  it('leaves nothing from a notification sync in flight', async () => {
    const resolveSync = deferNextResult(app.services.notificationScheduler, 'getScheduledIds');
    await addSeedPlant(app.store, { name: 'Basil' });
    const deletion = app.actions.deleteAllData();
    await waitUntilIdle();

    await resolveSync();
    await deletion;

    expect(app.notifications.getScheduled()).toEqual([]);
    expect(await countRows(app.services.database)).toEqual({});
  });

  it('can run again on a new garden', async () => {
    await app.actions.deleteAllData();
    await app.actions.selectPlace(PORTLAND, null);
    await waitUntilIdle();
    await addSeedPlant(app.store);

    await app.actions.deleteAllData();

    expect(getFailureCode(app)).toBeNull();
  });

  it('deletes the data and reports notifications that could not be cleared', async () => {
    const error = new Error('Notification service is unavailable');
    jest.spyOn(app.services.notificationScheduler, 'clearNotifications').mockRejectedValue(error);

    await app.actions.deleteAllData();

    expect(await countRows(app.services.database)).toEqual({});
    expect(getFailureCode(app)).toBe('purgeFailed');
  });
});
