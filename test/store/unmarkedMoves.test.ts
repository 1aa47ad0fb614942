import { DAY_MS } from '../../src/domain/dates';
import { selectUnmarkedPlants } from '../../src/store/selectors';
import { launchStore, relaunchStore } from '../support/launchStore';
import { readTables } from '../support/readDatabase';
import { readEventKinds, resumeAfter } from '../support/storeHelpers';

/** Omits the generated ids and the times of the writes. */
async function readComparableRows(app) {
  const tables = await readTables(app.services.database);
  return [tables.plants, tables.daily_moves, tables.stage_events].map(
    (rows) => new Set(rows.map(({ id, plantId, at, updatedAt, ...columns }) => columns))
  );
}

async function runScenario(scenario, isMarkedOnTime) {
  const { currentDay = 4, heldDayCount = 0, condition, nextCondition, nextForecast } = scenario;
  const app = await launchStore({ isPro: true, plants: [{ currentDay }] });
  const [plantId] = app.getPlantIds();
  await resumeAfter(app, heldDayCount * DAY_MS);
  if (condition) await app.actions.addLeafLog(plantId, condition, '');
  if (isMarkedOnTime) await app.actions.setOutcome([plantId], 'done');

  if (nextForecast) app.devSettings.setState({ forecast: nextForecast });
  await resumeAfter(app);
  if (nextCondition) await app.actions.addLeafLog(plantId, nextCondition, '');
  if (!isMarkedOnTime) await app.actions.answerUnmarkedMoves([plantId], true);
  return readComparableRows(app);
}

describe('an unmarked move', () => {
  it.each([
    ['on an ordinary day', {}],
    ['after the drop back that it caused', { heldDayCount: 2 }],
    ['on the last day', { currentDay: 10 }],
    ['on the last day, after a drop back', { currentDay: 10, heldDayCount: 2 }],
    ['on the last day, before a frost', { currentDay: 10, nextForecast: 'frost' }],
    ['before a frost', { nextForecast: 'frost' }],
    ['with a stress log', { condition: 'scorched' }],
    ['with a stress log on the last day', { currentDay: 10, condition: 'wilted' }],
    ['before a cold damage log', { nextCondition: 'coldDamaged' }],
  ])('gives the on-time state when confirmed %s', async (_description, scenario) => {
    expect(await runScenario(scenario, false)).toEqual(await runScenario(scenario, true));
  });

  it('advances the plant once on a double tap', async () => {
    const app = await launchStore({ plants: [{ currentDay: 4 }] });
    await resumeAfter(app, 3 * DAY_MS);
    const confirmMove = () => app.actions.answerUnmarkedMoves(app.getPlantIds(), true);

    await Promise.all([confirmMove(), confirmMove()]);

    expect(app.getPlant().currentDay).toBe(5);
    expect(await readEventKinds(app)).toEqual(['started', 'advanced']);
  });

  it('is still asked about after a relaunch', async () => {
    const app = await launchStore({ plants: [{}] });
    await resumeAfter(app);

    const { store } = await relaunchStore(app);

    expect(selectUnmarkedPlants(store.getState())).toHaveLength(1);
  });

  it('is not asked about again after the answer no', async () => {
    const app = await launchStore({ plants: [{}] });
    await resumeAfter(app);

    await app.actions.answerUnmarkedMoves(app.getPlantIds(), false);
    const { store } = await relaunchStore(app);

    expect(selectUnmarkedPlants(store.getState())).toEqual([]);
  });

  it.each([
    ['skipped', 'mild', 'skipped'],
    ['paused', 'frost', 'pending'],
  ])('is not asked about when the date was %s', async (_description, forecast, outcome) => {
    const app = await launchStore({ forecast, plants: [{}] });
    await app.actions.setOutcome(app.getPlantIds(), outcome);

    await resumeAfter(app);

    expect(selectUnmarkedPlants(app.store.getState())).toEqual([]);
  });
});
