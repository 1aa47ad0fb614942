import { DAY_MS } from '../../src/domain/dates';
import { launchStore, relaunchStore } from '../support/launchStore';
import { changeForecast, resumeAfter } from '../support/storeHelpers';

let app;
let plantId;

beforeEach(async () => {
  app = await launchStore({ isPro: true, plants: [{ currentDay: 4 }, { name: 'Basil' }] });
  plantId = app.getPlant().id;
});

async function readNoteTexts(limit?) {
  const { notes } = await app.actions.readHistory(plantId, limit);
  return notes.map(({ text }) => text);
}

describe('notes', () => {
  let noteId;

  beforeEach(async () => {
    await app.actions.addNote(plantId, 'Watered');
    noteId = (await app.actions.readHistory(plantId)).notes[0].id;
  });

  it('are listed newest first after a relaunch', async () => {
    await app.actions.addNote(plantId, ' Staked\nand tied ');

    app = await relaunchStore(app);

    expect(await readNoteTexts()).toEqual(['Staked\nand tied', 'Watered']);
  });

  it('belong to one plant', async () => {
    await app.actions.addNote(app.getPlant(1).id, 'Pinched out');

    expect(await readNoteTexts()).toEqual(['Watered']);
  });

  it('can repeat the text of a saved note', async () => {
    await app.actions.addNote(plantId, 'Watered');

    expect(await readNoteTexts()).toEqual(['Watered', 'Watered']);
  });

  it('are read up to the limit', async () => {
    await app.actions.addNote(plantId, 'Staked');

    expect(await readNoteTexts(1)).toEqual(['Staked']);
  });

  it('can be edited to 1000 characters', async () => {
    await app.actions.editNote(noteId, '🌱'.repeat(1000));

    expect(await readNoteTexts()).toEqual(['🌱'.repeat(1000)]);
  });

  it('reject 1001 characters without cutting the text', async () => {
    expect(await app.actions.editNote(noteId, 'a'.repeat(1001))).toBe(false);
    expect(await readNoteTexts()).toEqual(['Watered']);
  });

  it('can be deleted', async () => {
    await app.actions.deleteNote(noteId);

    expect(await readNoteTexts()).toEqual([]);
  });

  it.each([
    ['addNote', () => app.actions.addNote(plantId, 'Staked')],
    ['editNote', () => app.actions.editNote(noteId, 'Staked')],
    ['deleteNote', () => app.actions.deleteNote(noteId)],
  ])('increase historyVersion on %s', async (_actionName, runAction) => {
    const { historyVersion } = app.store.getState();

    await runAction();

    expect(app.store.getState().historyVersion).toBeGreaterThan(historyVersion);
  });
});

describe('a leaf log', () => {
  it.each([
    [' Brown edges ', 'Brown edges'],
    ['  ', null],
  ])('stores the note %j as %j', async (note, expectedNote) => {
    await app.actions.addLeafLog(plantId, 'scorched', note);

    expect((await app.actions.readHistory(plantId)).leafLogs).toMatchObject([
      { date: '2027-05-11', condition: 'scorched', note: expectedNote },
    ]);
  });

  it('of scorching holds the day and shortens the next move by at least 10%', async () => {
    await app.actions.setOutcome([plantId], 'done');
    await app.actions.addLeafLog(plantId, 'scorched', '');

    await resumeAfter(app);

    expect(app.getMove()).toMatchObject({ pathDay: 4, minutesOutside: 150 });
  });

  it('on a paused date takes the recovery cap from the last move with minutes', async () => {
    await app.actions.setOutcome([plantId], 'done');
    await resumeAfter(app);
    await changeForecast(app, 'heat');

    await app.actions.addLeafLog(plantId, 'wilted', '');

    expect(app.getPlant().recoveryCapMinutes).toBe(150);
  });

  it('counts toward three healthy logs across relaunches', async () => {
    for (let logCount = 0; logCount < 3; logCount += 1) {
      await app.actions.addLeafLog(plantId, 'healthy', '');
      app = await relaunchStore(app);
    }

    expect(app.getPlant().toleranceOffset).toBe(1);
  });
});

it('lists stage events newest first, on the dates on which they took effect', async () => {
  await app.actions.setOutcome([plantId], 'done');

  await resumeAfter(app, 5 * DAY_MS);

  expect((await app.actions.readHistory(plantId)).stageEvents).toMatchObject([
    { date: '2027-05-15', kind: 'regressed', detail: '4' },
    { date: '2027-05-12', kind: 'advanced', detail: '5' },
    { date: '2027-05-11', kind: 'started', detail: '4' },
  ]);
});

it('caps a scorch logged the next morning below the 180 minutes that caused it', async () => {
  await app.actions.setOutcome([plantId], 'done');
  await resumeAfter(app);

  await app.actions.addLeafLog(plantId, 'scorched', '');

  expect(app.getGarden().plants[0].move.minutesOutside).toBe(150);
});
