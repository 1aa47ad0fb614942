import {
  completePlantEarly,
  createPlant,
  editPlant,
  restartPlant,
} from '../../src/domain/plantLifecycle';
import type { PlantState } from '../../src/domain/types/garden';
import type { PlantDetails } from '../../src/domain/types/plant';
import {
  buildCompletedPlantState,
  buildPlantDetails,
  buildPlantState,
  NOW,
  TODAY,
} from '../support/builders';
import {
  applyAction,
  buildGardenUpdate,
  getFirstState,
  listEvents,
  markMoves,
} from '../support/gardenUpdates';

describe('createPlant', () => {
  it.each([
    ['2027-05-14', 1, 1],
    ['2027-05-10', 3, 3],
    ['2027-05-10', 9, 5],
    ['2027-01-01', 30, 10],
    ['2027-05-20', 4, 1],
  ])(
    'with startDate %s and reachedDay %i begins on day %i',
    (startDate, reachedDay, expectedDay) => {
      const options = { id: 'tomato', reachedDay, today: TODAY, now: NOW };
      const { state } = createPlant(buildPlantDetails({ startDate }), options);
      expect(state.plant.currentDay).toBe(expectedDay);
    }
  );
});

describe('restartPlant', () => {
  const restartToday = (state: PlantState) => restartPlant(state, TODAY);

  it('gives a completed plant a pending day 1 today', () => {
    const completed = markMoves(buildGardenUpdate({ currentDay: 10 }), 'done');
    expect(getFirstState(applyAction(completed, restartToday))).toMatchObject({
      plant: { status: 'active', completedDate: null, aftercareEndDate: null },
      move: { date: '2027-05-14', pathDay: 1, minutesOutside: 30, outcome: 'pending' },
    });
  });

  it('keeps toleranceOffset', () => {
    const { state } = restartToday(buildPlantState({ toleranceOffset: -2 }));
    expect(state.plant.toleranceOffset).toBe(-2);
  });

  it('cancels the timer', () => {
    const { state } = restartToday(buildPlantState({}, { timerStartedAt: NOW }));
    expect(state.move?.timerStartedAt).toBeNull();
  });

  it('does not record a continuing pause again', () => {
    const paused = buildGardenUpdate({ currentDay: 4 }, [{ lowC: 0 }]);
    expect(listEvents(applyAction(paused, restartToday))).toEqual(['2027-05-14 restarted 1']);
  });
});

describe('editPlant', () => {
  function editDetails(details: Partial<PlantDetails>) {
    return editPlant(buildPlantState({ currentDay: 9 }), buildPlantDetails(details), TODAY).state
      .plant;
  }

  it('keeps the day when moveType is unchanged', () => {
    expect(editDetails({ name: 'Basil' })).toMatchObject({ name: 'Basil', currentDay: 9 });
  });

  it('restarts on the new path when moveType changes', () => {
    expect(editDetails({ moveType: 'newArrival' })).toMatchObject({ currentDay: 1, pathLength: 7 });
  });

  it.each([
    ['2027-05-01', '2027-05-14'],
    ['2027-09-20', '2027-09-20'],
  ])('starts a new path with startDate %s on %s', (startDate, expectedDate) => {
    expect(editDetails({ moveType: 'bringIn', startDate }).startDate).toBe(expectedDate);
  });
});

describe('completePlantEarly', () => {
  it('replaces the move with aftercare', () => {
    expect(completePlantEarly(buildPlantState({ currentDay: 6 })).state).toMatchObject({
      plant: { status: 'complete', aftercareEndDate: '2027-05-28' },
      move: null,
    });
  });

  it('leaves a completed plant unchanged', () => {
    const state = buildCompletedPlantState();
    expect(completePlantEarly(state)).toEqual({ state, history: [] });
  });
});

it('restarts a path under way when its start date moves into the future', () => {
  const state = buildPlantState({ currentDay: 8 });

  const { plant } = editPlant(state, buildPlantDetails({ startDate: '2027-12-01' }), TODAY).state;

  expect(plant).toMatchObject({ currentDay: 1, startDate: '2027-12-01' });
});
