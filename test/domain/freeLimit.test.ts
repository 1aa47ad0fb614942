import { canAddPlant, exceedsFreeLimit, isPlantReadOnly } from '../../src/domain/freeLimit';
import { listPlantNames } from '../../src/domain/plantLists';
import { buildCompletedPlantState, buildGarden, buildPlantState } from '../support/builders';

const tomato = buildPlantState();
const basil = buildPlantState({ name: 'Basil' });
const completedMint = buildCompletedPlantState({ name: 'Mint' });

describe('canAddPlant', () => {
  it.each([
    ['no plant', [], true],
    ['a completed plant', [completedMint], true],
    ['an active plant', [tomato], false],
    ['a plant that starts later', [buildPlantState({ startDate: '2027-06-01' })], false],
  ])('without Pro and with %s', (_description, plants, expected) => {
    expect(canAddPlant(buildGarden({ plants }))).toBe(expected);
  });

  it('has no limit with Pro', () => {
    expect(canAddPlant(buildGarden({ plants: [tomato], settings: { isPro: true } }))).toBe(true);
  });
});

describe('isPlantReadOnly', () => {
  it.each([
    [false, ['Basil']],
    [true, []],
  ])('with isPro %s is true for %j', (isPro, expectedNames) => {
    const garden = buildGarden({ plants: [completedMint, tomato, basil], settings: { isPro } });
    const readOnlyStates = garden.plants.filter(({ plant }) => isPlantReadOnly(garden, plant));
    expect(listPlantNames(readOnlyStates)).toEqual(expectedNames);
  });
});

describe('exceedsFreeLimit', () => {
  it.each([
    ['a second plant is added', [tomato], [tomato, basil]],
    [
      'a second plant is restarted',
      [completedMint, tomato],
      [buildPlantState({ name: 'Mint' }), tomato],
    ],
  ])('is true when %s', (_description, previous, next) => {
    expect(exceedsFreeLimit(buildGarden({ plants: previous }), buildGarden({ plants: next }))).toBe(
      true
    );
  });

  it('is false for a change that keeps the plants of a lapsed purchase', () => {
    const garden = buildGarden({ plants: [tomato, basil] });
    expect(exceedsFreeLimit(garden, { ...garden, today: '2027-05-15' })).toBe(false);
  });
});
