import * as fc from 'fast-check';
import { FORECAST_OPTIONS } from '../../dev/devSettings';
import { addCalendarDays, HOUR_MS } from '../../src/domain/dates';
import { LEAF_CONDITIONS } from '../../src/domain/types/history';
import { FROST_SENSITIVITIES, MOVE_TYPES } from '../../src/domain/types/plant';
import { selectMarkablePlants } from '../../src/store/selectors';
import { buildPlantDetails } from '../support/builders';
import { addSeedPlant, PORTLAND, relaunchStore } from '../support/launchStore';
import {
  changeForecast,
  enterWeather,
  expirePurchase,
  LONDON,
  resumeAfter,
} from '../support/storeHelpers';

const TIME_ZONES = [
  'America/Los_Angeles',
  'Europe/London',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

const traitArbitraries = {
  moveType: fc.constantFrom(...MOVE_TYPES),
  frostSensitivity: fc.constantFrom(...FROST_SENSITIVITIES),
};
const hourCountArbitrary = fc.constantFrom(24, 1, 7, 13, 25, 72, 240, -1, -24, -72);

export const plantSeedArbitrary = fc.record({
  ...traitArbitraries,
  currentDay: fc.constantFrom(1, 2, 6, 7, 9, 10),
});

/** Each generated step has run(app), and prints as its name and parameters in a counterexample. */
function defineStep(name, weight, arbitraries, runStep) {
  const arbitrary = fc.record(arbitraries).map((parameters) => ({
    run: (app) => runStep(app, parameters),
    [fc.toStringMethod]: () => `${name} ${JSON.stringify(parameters)}`,
  }));
  return { weight, arbitrary };
}

function definePlantStep(name, weight, arbitraries, runStep) {
  return defineStep(name, weight, { ...arbitraries, plantIndex: fc.nat(3) }, (app, parameters) => {
    const plantIds = app.getPlantIds();
    const plantId = plantIds[parameters.plantIndex % plantIds.length] ?? 'deleted';
    return runStep(app, plantId, parameters);
  });
}

const addDaysToToday = (app, dayCount) => addCalendarDays(app.getGarden().today, dayCount);

const PLANT_STEPS = [
  defineStep('addPlant', 2, { seed: plantSeedArbitrary }, (app, { seed }) =>
    addSeedPlant(app.store, seed)
  ),
  definePlantStep(
    'editPlant',
    2,
    { ...traitArbitraries, dayOffset: fc.integer({ min: -3, max: 3 }) },
    (app, id, { moveType, frostSensitivity, dayOffset }) => {
      const startDate = addDaysToToday(app, dayOffset);
      return app.actions.editPlant(
        id,
        buildPlantDetails({ moveType, frostSensitivity, startDate })
      );
    }
  ),
  ...['restartPlant', 'completePlant', 'endAftercare', 'deletePlant'].map((name) =>
    definePlantStep(name, 1, {}, (app, id) => app.actions[name](id))
  ),
  ...['startTimers', 'cancelTimers'].map((name) =>
    definePlantStep(name, 1, {}, (app, id) => app.actions[name]([id]))
  ),
  definePlantStep(
    'setOutcome',
    4,
    { outcome: fc.constantFrom('done', 'skipped', 'pending') },
    (app, id, { outcome }) => app.actions.setOutcome([id], outcome)
  ),
  defineStep('markAllDone', 2, {}, ({ actions, store }) => {
    const plantIds = selectMarkablePlants(store.getState()).map(({ plant }) => plant.id);
    return actions.setOutcome(plantIds, 'done');
  }),
  definePlantStep('answerUnmarkedMoves', 4, { wasDone: fc.boolean() }, (app, id, { wasDone }) =>
    app.actions.answerUnmarkedMoves([id], wasDone)
  ),
  definePlantStep(
    'addLeafLog',
    4,
    { condition: fc.constantFrom(...LEAF_CONDITIONS) },
    (app, id, { condition }) => app.actions.addLeafLog(id, condition, '')
  ),
];

const WEATHER_STEPS = [
  defineStep(
    'changeForecast',
    3,
    { forecast: fc.constantFrom(...FORECAST_OPTIONS) },
    (app, { forecast }) => changeForecast(app, forecast)
  ),
  defineStep(
    'setFault',
    1,
    { forecastFault: fc.constantFrom('none', 'unreachable') },
    (app, fault) => app.devSettings.setState(fault)
  ),
  defineStep(
    'enterWeather',
    4,
    {
      dayOffset: fc.constantFrom(0, 0, 1),
      lowC: fc.integer({ min: -3, max: 17 }),
      isLowConfirmed: fc.boolean(),
      isStorm: fc.constantFrom(false, false, true),
    },
    (app, { dayOffset, ...values }) =>
      enterWeather(app, { ...values, date: addDaysToToday(app, dayOffset) })
  ),
  defineStep('clearWeatherEntry', 1, {}, (app) =>
    app.actions.clearWeatherEntry(app.getGarden().today)
  ),
  defineStep('selectPlace', 1, { isLondon: fc.boolean() }, (app, { isLondon }) =>
    app.actions.selectPlace(isLondon ? LONDON : PORTLAND, null)
  ),
];

const DEVICE_STEPS = [
  defineStep('resume', 6, { hourCount: hourCountArbitrary }, (app, { hourCount }) =>
    resumeAfter(app, hourCount * HOUR_MS)
  ),
  defineStep('relaunch', 3, { hourCount: hourCountArbitrary }, async (app, { hourCount }) => {
    app.clock.advanceBy(hourCount * HOUR_MS);
    Object.assign(app, await relaunchStore(app));
  }),
  defineStep(
    'setTimeZone',
    2,
    { timeZone: fc.constantFrom(...TIME_ZONES) },
    (app, { timeZone }) => {
      app.clock.setTimeZone(timeZone);
      return app.actions.handleClockTick();
    }
  ),
  defineStep('expirePurchase', 1, {}, expirePurchase),
  defineStep('purchasePro', 2, {}, (app) => app.actions.purchasePro()),
];

export const stepArbitrary = fc.oneof(...PLANT_STEPS, ...WEATHER_STEPS, ...DEVICE_STEPS);
