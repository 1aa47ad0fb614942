import { addSeedPlant, launchStore } from '../support/launchStore';
import {
  changeForecast,
  enterWeather,
  expirePurchase,
  LONDON,
  resumeAfter,
} from '../support/storeHelpers';

const NOTE_ID = 1;

/** Launches a garden in which each of WRITING_ACTIONS has something to write. */
export async function launchFullGarden(options = {}) {
  const app = await launchStore({
    isPro: true,
    plants: [
      { name: 'Pending', currentDay: 4 },
      { name: 'Timed', currentDay: 2 },
      { name: 'Skipped', currentDay: 2 },
      { name: 'Complete' },
      { name: 'Last day', currentDay: 10 },
    ],
    ...options,
  });
  const [pendingId, timedId, skippedId, completeId] = app.getPlantIds();
  await resumeAfter(app);
  await app.actions.addNote(pendingId, 'Watered');
  await app.actions.startTimers([timedId]);
  await app.actions.setOutcome([skippedId], 'skipped');
  await app.actions.completePlant(completeId);
  await enterWeather(app, { date: '2027-05-13', lowC: 14 });
  return app;
}

export const WRITING_ACTIONS = Object.entries({
  addPlant: (app) => addSeedPlant(app.store),
  editPlant: ({ actions, getPlant }) =>
    actions.editPlant(getPlant().id, { ...getPlant(), moveType: 'newArrival' }),
  deletePlant: (app) => app.actions.deletePlant(app.getPlant().id),
  restartPlant: (app) => app.actions.restartPlant(app.getPlant().id),
  completePlant: (app) => app.actions.completePlant(app.getPlant().id),
  endAftercare: (app) => app.actions.endAftercare(app.getPlant(3).id),
  'setOutcome done': (app) => app.actions.setOutcome(app.getPlantIds(), 'done'),
  'setOutcome skipped': (app) => app.actions.setOutcome(app.getPlantIds(), 'skipped'),
  'setOutcome pending': (app) => app.actions.setOutcome(app.getPlantIds(), 'pending'),
  startTimers: (app) => app.actions.startTimers(app.getPlantIds()),
  cancelTimers: (app) => app.actions.cancelTimers(app.getPlantIds()),
  'answerUnmarkedMoves yes': (app) => app.actions.answerUnmarkedMoves(app.getPlantIds(), true),
  'answerUnmarkedMoves no': (app) => app.actions.answerUnmarkedMoves(app.getPlantIds(), false),
  addLeafLog: (app) => app.actions.addLeafLog(app.getPlant().id, 'scorched', 'Brown edges'),
  addNote: (app) => app.actions.addNote(app.getPlant().id, 'Staked'),
  editNote: (app) => app.actions.editNote(NOTE_ID, 'Staked'),
  deleteNote: (app) => app.actions.deleteNote(NOTE_ID),
  refreshForecast: (app) => changeForecast(app, 'frost'),
  selectPlace: (app) => {
    // The refresh that follows is a separate action with its own transaction.
    app.devSettings.setState({ forecastFault: 'unreachable' });
    return app.actions.selectPlace(LONDON, null);
  },
  saveWeatherEntries: (app) => enterWeather(app, { lowC: 1 }),
  clearWeatherEntry: (app) => app.actions.clearWeatherEntry('2027-05-13'),
  setUnits: (app) => app.actions.setUnits('fahrenheit'),
  setNotificationToggle: (app) => app.actions.setNotificationToggle('reminders', false),
  setReminderTime: (app) => app.actions.setReminderTime('putOutTime', '08:00'),
  'restorePurchase after a lapse': expirePurchase,
  deleteAllData: (app) => app.actions.deleteAllData(),
});
