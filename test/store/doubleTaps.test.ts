import { waitUntilIdle } from '../support/launchStore';
import { readTables } from '../support/readDatabase';
import { getFailureCode } from '../support/storeHelpers';
import { launchFullGarden, WRITING_ACTIONS } from './writingActions';

async function readRowsWithoutIds(app) {
  const tables = await readTables(app.services.database);
  return Object.values(tables).map((rows) => rows.map(({ id, plantId, ...columns }) => columns));
}

it.each(WRITING_ACTIONS)('a double tap on %s applies once', async (_name, runAction) => {
  const singleTapApp = await launchFullGarden();
  const doubleTapApp = await launchFullGarden();

  await runAction(singleTapApp);
  await Promise.all([runAction(doubleTapApp), runAction(doubleTapApp)]);
  await waitUntilIdle();

  expect(await readRowsWithoutIds(doubleTapApp)).toEqual(await readRowsWithoutIds(singleTapApp));
  expect(getFailureCode(doubleTapApp)).toBeNull();
});

it('applies both of two overlapping calls with different arguments', async () => {
  const app = await launchFullGarden();
  const plantId = app.getPlant(1).id;

  await Promise.all([app.actions.addNote(plantId, 'Fed'), app.actions.addNote(plantId, 'Staked')]);

  expect((await app.actions.readHistory(plantId)).notes).toHaveLength(2);
});
