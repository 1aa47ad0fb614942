import { selectCompletedPlants, selectTodayPlants } from '../../src/store/selectors';
import { addSeedPlant, launchStore, relaunchStore } from '../support/launchStore';
import { countRows } from '../support/readDatabase';
import {
  changeForecast,
  getFailureCode,
  listScheduled,
  readEventKinds,
  resumeAfter,
} from '../support/storeHelpers';

const editFirstPlant = (app, changes) =>
  app.actions.editPlant(app.getPlant().id, { ...app.getPlant(), ...changes });

describe.each([
  "Tomato 'Gardener's Delight'",
  '100% basil',
  '%{count}',
  '$& mint',
  '<b>Mint</b>',
  'トマト',
  `${'a'.repeat(39)}🍅`,
])('the name %s', (name) => {
  it('is saved as typed', async () => {
    const app = await launchStore({ plants: [{}] });

    await editFirstPlant(app, { name });

    expect((await relaunchStore(app)).getPlant().name).toBe(name);
  });

  it('appears as typed in a notification', async () => {
    const app = await launchStore({ isPro: true, plants: [{ name }] });

    expect(listScheduled(app, 'bringInReminder')[0].body).toContain(name);
  });
});

describe('addPlant', () => {
  it('gives a new tender plant its first move', async () => {
    const app = await launchStore({ plants: [{}] });

    expect(app.getMove()).toMatchObject({
      minutesOutside: 30,
      exposure: 'shade',
      bringInTonight: true,
    });
  });

  it.each(['   ', 'a'.repeat(41)])('rejects the name "%s"', async (name) => {
    const app = await launchStore();

    expect(await addSeedPlant(app.store, { name })).toBe(false);
    expect(app.getGarden().plants).toEqual([]);
  });
});

describe('a plant on its last day', () => {
  let app;
  let plantId;

  beforeEach(async () => {
    app = await launchStore({ isPro: true, plants: [{ currentDay: 10 }] });
    plantId = app.getPlant().id;
  });

  it('completes on done and stays on Today', async () => {
    await app.actions.setOutcome([plantId], 'done');

    expect(selectTodayPlants(app.store.getState())[0].plant.status).toBe('complete');
  });

  it('leaves Today on the date after its completion', async () => {
    await app.actions.setOutcome([plantId], 'done');

    await resumeAfter(app);

    expect(selectTodayPlants(app.store.getState())).toEqual([]);
    expect(selectCompletedPlants(app.store.getState())).toHaveLength(1);
  });

  it('keeps its done minutes and comes in when frost is forecast later', async () => {
    await app.actions.setOutcome([plantId], 'done');

    await changeForecast(app, 'frost');

    expect(app.getMove()).toMatchObject({ minutesOutside: 480, bringInTonight: true });
  });

  it.each(['done', 'skipped'])('keeps no event after %s is undone', async (outcome) => {
    await app.actions.setOutcome([plantId], outcome);

    await app.actions.setOutcome([plantId], 'pending');

    expect(app.getPlant().status).toBe('active');
    expect(await readEventKinds(app)).toEqual(['started']);
  });

  it('restarts on day 1 with its history and tolerance offset', async () => {
    await app.actions.addLeafLog(plantId, 'pale', '');

    await app.actions.restartPlant(plantId);

    expect(app.getPlant()).toMatchObject({ currentDay: 1, toleranceOffset: -1 });
    expect(await readEventKinds(app)).toEqual(['started', 'toleranceChanged', 'restarted']);
  });

  it('restarts when its move type changes', async () => {
    await editFirstPlant(app, { moveType: 'windowChange' });

    expect(app.getPlant()).toMatchObject({ currentDay: 1, pathLength: 7, startDate: '2027-05-11' });
  });

  it('has no stored move after its start date moves to the future', async () => {
    await editFirstPlant(app, { startDate: '2027-05-20' });

    expect(await countRows(app.services.database)).not.toHaveProperty('daily_moves');
  });

  it('is deleted with its moves and history', async () => {
    await app.actions.addLeafLog(plantId, 'healthy', '');
    await app.actions.addNote(plantId, 'Watered');
    const { actions, services } = await relaunchStore(app);

    await actions.deletePlant(plantId);

    expect(await countRows(services.database)).toEqual({ settings: 1, forecast_days: 7 });
  });

  it.each([
    ['setOutcome', () => app.actions.setOutcome([plantId], 'done')],
    ['addLeafLog', () => app.actions.addLeafLog(plantId, 'healthy', '')],
    ['addNote', () => app.actions.addNote(plantId, 'Watered')],
  ])('is reported as missing by %s after its deletion', async (_actionName, runAction) => {
    await app.actions.deletePlant(plantId);

    expect(await runAction()).toBe(false);
    expect(getFailureCode(app)).toBe('plantMissing');
  });
});
