import { DAY_MS } from '../../src/domain/dates';
import { selectMarkablePlants, selectPlantsToPutOut } from '../../src/store/selectors';
import { buildPlantDetails } from '../support/builders';
import { addSeedPlant, launchStore } from '../support/launchStore';
import { readTables } from '../support/readDatabase';
import { expirePurchase, getFailureCode, resumeAfter } from '../support/storeHelpers';

let app;

async function expectRefusal(runAction, expectedCode) {
  const originalTables = await readTables(app.services.database);

  expect(await runAction()).toBe(false);
  expect(getFailureCode(app)).toBe(expectedCode);
  expect(await readTables(app.services.database)).toEqual(originalTables);
}

describe('a free user', () => {
  beforeEach(async () => {
    app = await launchStore({ plants: [{ currentDay: 10 }] });
  });

  it('cannot add a second plant', async () => {
    await expectRefusal(() => addSeedPlant(app.store), 'freeLimit');
  });

  it('cannot pass the limit with overlapping additions', async () => {
    await app.actions.deletePlant(app.getPlant().id);

    const additions = ['Basil', 'Mint'].map((name) => addSeedPlant(app.store, { name }));

    expect(await Promise.all(additions)).toEqual([true, false]);
  });

  it('can add a plant after the first is complete', async () => {
    await app.actions.setOutcome(app.getPlantIds(), 'done');

    expect(await addSeedPlant(app.store)).toBe(true);
  });

  it.each([
    ['a restart', (id) => app.actions.restartPlant(id)],
    ['an undo', (id) => app.actions.setOutcome([id], 'pending')],
    ['an edit', (id) => app.actions.editPlant(id, buildPlantDetails({ moveType: 'bringIn' }))],
  ])('cannot reopen a completed plant beside an active one by %s', async (_name, reopenPlant) => {
    await app.actions.setOutcome(app.getPlantIds(), 'done');
    await addSeedPlant(app.store);

    await expectRefusal(() => reopenPlant(app.getPlant().id), 'freeLimit');
  });

  it.each([
    ['addLeafLog', (id) => [id, 'healthy', '']],
    ['addNote', (id) => [id, 'Watered']],
    ['editNote', () => [1, 'Watered']],
    ['deleteNote', () => [1]],
    ['setNotificationToggle', () => ['reminders', true]],
    ['setReminderTime', () => ['putOutTime', '08:00']],
  ])('cannot run %s', async (actionName, buildParameters) => {
    const parameters = buildParameters(app.getPlant().id);

    await expectRefusal(() => app.actions[actionName](...parameters), 'proRequired');
  });
});

describe('an extra plant after a lapse', () => {
  let plantId;

  beforeEach(async () => {
    app = await launchStore({ isPro: true, plants: [{}, { name: 'Basil', currentDay: 4 }] });
    plantId = app.getPlant(1).id;
    await app.actions.addNote(plantId, 'Pinched out');
    await expirePurchase(app);
  });

  it.each([
    ['setOutcome', () => app.actions.setOutcome([plantId], 'done')],
    ['a bulk action that includes it', () => app.actions.setOutcome(app.getPlantIds(), 'done')],
    ['startTimers', () => app.actions.startTimers([plantId])],
    ['answerUnmarkedMoves', () => app.actions.answerUnmarkedMoves([plantId], true)],
    ['editPlant', () => app.actions.editPlant(plantId, buildPlantDetails())],
    ['restartPlant', () => app.actions.restartPlant(plantId)],
    ['completePlant', () => app.actions.completePlant(plantId)],
  ])('refuses %s', async (_description, runAction) => {
    await expectRefusal(runAction, 'readOnly');
  });

  it('shows its move and holds its day', async () => {
    await resumeAfter(app, 7 * DAY_MS);

    expect(app.getMove(1)).toMatchObject({ date: '2027-05-18', pathDay: 4, minutesOutside: 180 });
  });

  it('keeps its notes', async () => {
    expect((await app.actions.readHistory(plantId)).notes).toMatchObject([{ text: 'Pinched out' }]);
  });

  it.each([selectMarkablePlants, selectPlantsToPutOut])('is excluded by %p', (selectPlants) => {
    expect(selectPlants(app.store.getState())).toMatchObject([{ plant: { name: 'Tomato' } }]);
  });

  it('can be deleted', async () => {
    await app.actions.deletePlant(plantId);

    expect(app.getPlantIds()).toHaveLength(1);
  });

  it('becomes editable when the oldest plant is complete', async () => {
    await app.actions.completePlant(app.getPlant().id);

    expect(await app.actions.setOutcome([plantId], 'done')).toBe(true);
  });

  it('becomes editable after a new purchase', async () => {
    await app.actions.purchasePro();

    expect(await app.actions.setOutcome([plantId], 'done')).toBe(true);
  });
});
