import { fireEvent, screen } from '@testing-library/react-native';
import { HOUR_MS } from '../../src/domain/dates';
import { relaunchApp, renderApp, runAndFlush } from '../support/renderApp';
import { getCard, getDoneCheckbox, queryButton } from '../support/screenQueries';
import { advanceTimers, pressButton, pressElement } from '../support/userActions';

describe('weather', () => {
  it.each([
    ['celsius', 'High of 20°, 13° tonight. Wind 10 km/h · Cloud 50% · UV 4'],
    ['fahrenheit', 'High of 68°, 55° tonight. Wind 6 mph · Cloud 50% · UV 4'],
  ])('follows a device that uses %s', async (units, expectedLabel) => {
    await renderApp({ units });

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it("never presents a typical low as tonight's", async () => {
    await renderApp({ forecast: 'table' });

    expect(screen.getByText('10° at night')).toBeOnTheScreen();
    expect(screen.queryByText(/tonight|forecast/i)).toBeNull();
  });

  it('counts the plants to bring in, without a window plant', async () => {
    await renderApp({
      isPro: true,
      forecast: 'low3',
      plants: [{}, {}, {}, { moveType: 'windowChange' }],
    });

    expect(screen.getByText('Bring 3 plants in tonight')).toBeOnTheScreen();
  });

  it('waits for a forecast without a cache, until Retry succeeds', async () => {
    const app = await renderApp({ forecastFault: 'refusing', plants: [{}] });
    expect(getCard()).toHaveTextContent(/Waiting for forecast/);
    app.devSettings.setState({ forecastFault: 'none' });

    await pressButton('Retry');

    expect(getCard()).toHaveTextContent(/30 min/);
  });

  it('loads until the timeout, then keeps plants in, with a 25-hour-old cache', async () => {
    const app = await renderApp({ plants: [{}] });
    app.clock.advanceBy(25 * HOUR_MS);
    app.devSettings.setState({ forecastFault: 'slow' });

    await relaunchApp(app);
    expect(getCard()).toHaveTextContent(/Getting the weather/);

    await advanceTimers(10_000);
    expect(getCard()).toHaveAccessibleName(/Forecast unavailable, Indoors, .*Keep it indoors/);
  });
});

describe('a card', () => {
  it.each([
    ['frost', /Frost risk, low of 1 °C/],
    ['coldDay', /Too cold, high of only 8 °C/],
    ['heat', /Too hot, high of 35 °C/],
  ])('gives the cause of a %s pause and has nothing to mark', async (forecast, expectedText) => {
    await renderApp({ forecast, plants: [{}] });

    expect(getCard()).toHaveTextContent(expectedText);
    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  it('gives a window plant its time in the bright spot', async () => {
    await renderApp({ plants: [{ moveType: 'windowChange' }] });

    expect(getCard()).toHaveAccessibleName(/1 hour in the bright spot, Sun \(window\)/);
  });
});

describe('Done', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ plants: [{}] });
  });

  it('stays done after a double tap', async () => {
    await runAndFlush(() => fireEvent.press(getDoneCheckbox()));
    await advanceTimers(150);
    await pressElement(getDoneCheckbox());

    expect(getDoneCheckbox()).toBeChecked();
  });

  it.each([
    ['a later tap', () => getDoneCheckbox()],
    ['the toast', () => queryButton('Undo')],
  ])('is undone by %s', async (_, getControl) => {
    await pressElement(getDoneCheckbox());
    expect(getDoneCheckbox()).toBeChecked();

    await pressElement(getControl());

    expect(getDoneCheckbox()).not.toBeChecked();
    expect(screen.queryByText('Tomato marked done')).toBeNull();
  });

  it('stays unchecked, with a message, when the write fails', async () => {
    app.devSettings.setState({ databaseFault: 'failingWrites' });

    await pressElement(getDoneCheckbox());

    expect(getDoneCheckbox()).not.toBeChecked();
    expect(screen.getByText(/^Couldn't save that/)).toBeOnTheScreen();
  });
});
