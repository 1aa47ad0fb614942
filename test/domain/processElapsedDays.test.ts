import * as fc from 'fast-check';
import { addCalendarDays, listDates } from '../../src/domain/dates';
import { processElapsedDays } from '../../src/domain/processElapsedDays';
import type { GardenUpdate } from '../../src/domain/types/garden';
import {
  buildForecastDays,
  buildGarden,
  buildPlantState,
  buildWeatherEntry,
  NOW,
  TODAY,
} from '../support/builders';
import {
  advanceDate,
  buildGardenUpdate,
  getFirstState,
  listEvents,
  markMoves,
} from '../support/gardenUpdates';

function getProgress(update: GardenUpdate) {
  const { currentDay, heldDayCount } = getFirstState(update).plant;
  return { currentDay, heldDayCount };
}

describe('processElapsedDays', () => {
  it.each([
    ['done', 4, 2, { currentDay: 5, heldDayCount: 0 }],
    ['skipped', 4, 0, { currentDay: 4, heldDayCount: 1 }],
    ['pending', 4, 1, { currentDay: 4, heldDayCount: 2 }],
    ['skipped', 4, 2, { currentDay: 3, heldDayCount: 0 }],
    ['pending', 4, 2, { currentDay: 3, heldDayCount: 0 }],
    ['pending', 1, 2, { currentDay: 1, heldDayCount: 0 }],
  ] as const)(
    'ends a %s day %i after %i held days with %j',
    (outcome, currentDay, heldDayCount, expected) => {
      const marked = markMoves(buildGardenUpdate({ currentDay, heldDayCount }), outcome);
      expect(getProgress(advanceDate(marked))).toEqual(expected);
    }
  );

  it('holds a done day that has a stress log, and resets heldDayCount', () => {
    const state = buildPlantState(
      { currentDay: 4, heldDayCount: 2 },
      { outcome: 'done', hasStressLog: true }
    );
    const update = advanceDate({ garden: buildGarden({ plants: [state] }), history: [] });
    expect(getProgress(update)).toEqual({ currentDay: 4, heldDayCount: 0 });
  });

  it.each([
    ['is paused', {}, { forecastDays: buildForecastDays({ lowC: 1 }) }],
    ['has no forecast', {}, { forecastDays: [] }],
    ['is before startDate', { startDate: '2027-05-15' }, {}],
  ])('does not count a date that %s', (_description, plant, gardenOverrides) => {
    const plants = [buildPlantState({ currentDay: 4, heldDayCount: 2, ...plant })];
    const garden = buildGarden({ plants, ...gardenOverrides });
    expect(getProgress(advanceDate({ garden, history: [] }))).toEqual({
      currentDay: 4,
      heldDayCount: 2,
    });
  });

  it('does not count the dates of a read-only plant', () => {
    const plants = ['Tomato', 'Basil'].map((name) => buildPlantState({ name, currentDay: 4 }));
    const { garden } = advanceDate({ garden: buildGarden({ plants }), history: [] }, 3);
    expect(garden.plants.map(({ plant }) => plant.currentDay)).toEqual([3, 4]);
  });

  it('does not advance on the date of the done move', () => {
    const done = markMoves(buildGardenUpdate({ currentDay: 4 }), 'done');
    expect(getProgress(advanceDate(done, 0)).currentDay).toBe(4);
  });

  it('records an advance on the next date', () => {
    const done = markMoves(buildGardenUpdate({ currentDay: 4 }), 'done');
    expect(listEvents(advanceDate(done))).toEqual(['2027-05-15 advanced 5']);
  });

  it('records a drop back for every 3 dates on which the app was closed', () => {
    expect(listEvents(advanceDate(buildGardenUpdate({ currentDay: 6 }), 6))).toEqual([
      '2027-05-17 regressed 5',
      '2027-05-20 regressed 4',
    ]);
  });

  it('returns to day 1 after a year', () => {
    expect(getProgress(advanceDate(buildGardenUpdate({ currentDay: 9 }), 365)).currentDay).toBe(1);
  });

  it('does not drop back a new plant whose startDate was 4 days ago', () => {
    const update = buildGardenUpdate({ startDate: '2027-05-10', currentDay: 5 });
    expect(getProgress(advanceDate(update))).toEqual({ currentDay: 5, heldDayCount: 1 });
  });

  it('processes nothing twice when the date moves back and forward again', () => {
    const advanced = advanceDate(markMoves(buildGardenUpdate({ currentDay: 3 }), 'done'));
    const done = markMoves(advanced, 'done');
    expect(advanceDate(advanceDate(done, -1), 1)).toEqual(done);
  });

  it('removes the move of a completed plant on the next date', () => {
    const completed = markMoves(buildGardenUpdate({ currentDay: 10 }), 'done');
    expect(getFirstState(advanceDate(completed, 5))).toMatchObject({
      plant: { status: 'complete', currentDay: 10 },
      move: null,
    });
  });

  describe('with frost on 2 dates on which the app was closed', () => {
    const entries = ['2027-05-15', '2027-05-16'].map((date) => ({ date, lowC: 0 }));

    it('counts only the other dates as held', () => {
      const update = advanceDate(buildGardenUpdate({ currentDay: 4 }, entries), 4);
      expect(getProgress(update)).toEqual({ currentDay: 4, heldDayCount: 2 });
    });

    it('records one pause and one resumption', () => {
      const update = advanceDate(buildGardenUpdate({ currentDay: 4 }, entries), 4);
      expect(listEvents(update)).toEqual(['2027-05-15 paused frost', '2027-05-17 resumed 4']);
    });
  });

  it('gives the same result in one step as date by date', () => {
    const lowSequences = fc.array(fc.constantFrom(0, 8, 15), { minLength: 1, maxLength: 6 });
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 10 }), lowSequences, (currentDay, lows) => {
        const entries = lows.map((lowC, index) => ({ date: addCalendarDays(TODAY, index), lowC }));
        const initial = markMoves(buildGardenUpdate({ currentDay }, entries), 'done');
        const expected = lows.reduce((update) => advanceDate(update), initial);
        expect(advanceDate(initial, lows.length)).toEqual(expected);
      }),
      { seed: 1 }
    );
  });

  it('gives the same result after a long absence as date by date', () => {
    const plantOverrides = fc.record({
      currentDay: fc.integer({ min: 1, max: 10 }),
      heldDayCount: fc.nat(2),
      startDate: fc.nat(40).map((dayCount) => addCalendarDays(TODAY, dayCount - 20)),
      isColdDamaged: fc.constant(true),
      coldDamageDate: fc.nat(60).map((dayCount) => addCalendarDays(TODAY, dayCount)),
    });
    const dayCounts = fc.integer({ min: 1, max: 90 });
    fc.assert(
      fc.property(plantOverrides, dayCounts, fc.nat(90), (overrides, dayCount, entryIndex) => {
        // Without Pro, the second plant is read-only.
        const plants = ['Tomato', 'Basil'].map((name) => buildPlantState({ ...overrides, name }));
        const weatherEntries = [buildWeatherEntry({ date: addCalendarDays(TODAY, entryIndex) })];
        const garden = buildGarden({ plants, weatherEntries });
        const dates = listDates(TODAY, dayCount + 1);

        let expected = { garden, history: [] };
        for (const date of dates) {
          const update = processElapsedDays(expected.garden, date, NOW);
          expected = { garden: update.garden, history: [...expected.history, ...update.history] };
        }
        expect(processElapsedDays(garden, dates.at(-1), NOW)).toEqual(expected);
      }),
      { seed: 1 }
    );
  });
});
