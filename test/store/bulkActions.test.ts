import { selectMarkablePlants, selectPlantsToPutOut } from '../../src/store/selectors';
import { launchStore } from '../support/launchStore';
import { readTables } from '../support/readDatabase';

const HARDY_PLANTS = Array.from({ length: 10 }, (_, index) => ({
  name: 'Kale',
  frostSensitivity: 'hardy',
  currentDay: Math.min(index + 1, 9),
}));

describe.each([
  {
    name: 'mark all done',
    selectPlants: selectMarkablePlants,
    runAction: (actions, plantIds) => actions.setOutcome(plantIds, 'done'),
    undoAction: (actions, plantIds) => actions.setOutcome(plantIds, 'pending'),
    isChanged: ({ move }) => move.outcome === 'done',
  },
  {
    name: 'put all out',
    selectPlants: selectPlantsToPutOut,
    runAction: (actions, plantIds) => actions.startTimers(plantIds),
    undoAction: (actions, plantIds) => actions.cancelTimers(plantIds),
    isChanged: ({ move }) => move.timerStartedAt !== null,
  },
])('$name with 2 of 12 plants paused', ({ selectPlants, runAction, undoAction, isChanged }) => {
  let app;

  beforeEach(async () => {
    app = await launchStore({ isPro: true, forecast: 'frost', plants: [{}, {}, ...HARDY_PLANTS] });
  });

  it('is offered for 10 plants', () => {
    expect(selectPlants(app.store.getState())).toHaveLength(10);
  });

  it('skips the paused plants', async () => {
    await runAction(app.actions, app.getPlantIds());

    const changedStates = app.getGarden().plants.filter(isChanged);
    expect(changedStates.map(({ plant }) => plant.name)).toEqual(Array(10).fill('Kale'));
  });

  it('is reversed by one undo', async () => {
    const originalTables = await readTables(app.services.database);
    const plantIds = selectPlants(app.store.getState()).map(({ plant }) => plant.id);
    await runAction(app.actions, plantIds);

    await undoAction(app.actions, plantIds);

    expect(await readTables(app.services.database)).toEqual(originalTables);
  });
});
