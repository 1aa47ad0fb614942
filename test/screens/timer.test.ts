import { screen } from '@testing-library/react-native';
import { relaunchApp, renderApp } from '../support/renderApp';
import { advanceMinutes } from '../support/systemEvents';
import { openPlant, pressButton, pullToRefresh } from '../support/userActions';

/** Starts 30 minutes at 07:40, and stays on Plant Detail. */
async function startTimer(options = {}) {
  const app = await renderApp({ plants: [{}], ...options });
  await openPlant();
  await pressButton('Put out now');
  return app;
}

it('counts down in the ring', async () => {
  const app = await startTimer();

  await advanceMinutes(app, 10);

  expect(screen.getByText('20 min')).toBeOnTheScreen();
  expect(screen.getByText('left of 30 min')).toBeOnTheScreen();
});

it('shows the return time on Today after a relaunch', async () => {
  await relaunchApp(await startTimer());

  expect(screen.getByText('Back inside at 08:10')).toBeOnTheScreen();
});

it('shows how long it is overdue', async () => {
  const app = await startTimer();

  await advanceMinutes(app, 35);

  expect(screen.getByText('5 min over')).toBeOnTheScreen();
  expect(screen.getByText("Time's up: due back at 08:10")).toBeOnTheScreen();
});

it('notifies a free user once when time is up', async () => {
  const app = await startTimer();

  await advanceMinutes(app, 30);

  expect(app.notifications.getDelivered()).toMatchObject([{ title: "Time's up for 1 plant" }]);
});

it.each(['Cancel timer', 'Done today', 'Undo'])('ends with "%s"', async (buttonName) => {
  const app = await startTimer();

  await pressButton(buttonName);

  expect(screen.queryByText(/^Back inside/)).toBeNull();
  expect(app.notifications.getScheduled()).toEqual([]);
});

it('runs without notification permission and says so', async () => {
  await startTimer({ notificationPermission: 'denied' });

  expect(screen.getByText('Back inside at 08:10')).toBeOnTheScreen();
  expect(screen.getByText(/won't ring when time is up/)).toBeOnTheScreen();
});

it('calls the plant back when new weather pauses it', async () => {
  const app = await startTimer();
  await pressButton('Back');
  app.devSettings.setState({ forecast: 'heat' });

  await pullToRefresh();

  expect(screen.getByText(/move it back now/)).toBeOnTheScreen();
});

it('links to the exact alarm setting on a phone that has one', async () => {
  const { systemSettings } = await renderApp({ plants: [{}] });
  systemSettings.hasExactAlarmSetting = true;
  await openPlant();
  await pressButton('Put out now');

  await pressButton('Check alarm access');

  expect(systemSettings.openExactAlarmSettings).toHaveBeenCalledTimes(1);
});
