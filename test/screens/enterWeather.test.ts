import { screen, within } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { getCard, listAccessibleNames } from '../support/screenQueries';
import { listScheduled } from '../support/storeHelpers';
import { enterText, pressButton, pressControl } from '../support/userActions';

const LOW = "Tonight's low";
const HIGH = "Today's high";

/** The typical low is 12 °C and the typical high is 24 °C. */
const TYPICAL_JUNE_DAY = { forecast: 'table', now: '2027-06-15T08:00:00-07:00' };

async function openWeatherForm(options = {}) {
  const app = await renderApp({ ...TYPICAL_JUNE_DAY, plants: [{}], ...options });
  await pressButton('Enter weather');
  return app;
}

async function saveLow(text) {
  await enterText(LOW, text);
  await pressButton('Save weather');
}

describe('fields', () => {
  it.each([
    ['celsius', '12', '24'],
    ['fahrenheit', '54', '75'],
  ])('start at the current values in %s', async (units, expectedLow, expectedHigh) => {
    await openWeatherForm({ units });

    expect(screen.getByLabelText(LOW)).toHaveDisplayValue(expectedLow);
    expect(screen.getByLabelText(HIGH)).toHaveDisplayValue(expectedHigh);
  });

  it.each([
    ['Lower', '-1'],
    ['Raise', '1'],
  ])('step from 0 with "%s" to %s', async (direction, expectedText) => {
    await openWeatherForm();
    await enterText(LOW, '0');

    await pressButton(`${direction} ${LOW}`);

    expect(screen.getByLabelText(LOW)).toHaveDisplayValue(expectedText);
  });

  it('use an iOS keyboard that has a minus key', async () => {
    await openWeatherForm();

    expect(screen.getByLabelText(LOW)).toHaveProp('keyboardType', 'numbers-and-punctuation');
  });

  it.each([
    ['3,5', '4° tonight'],
    ['−3', '−3° tonight'],
    [' 4° ', '4° tonight'],
    ['-0.3', '0° tonight'],
  ])('accept "%s", which Today shows as "%s"', async (text, expectedText) => {
    await openWeatherForm();

    await saveLow(text);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    [LOW, '25', /^The low is above the high/],
    [LOW, '-61', 'Enter a temperature between −60 °C and 60 °C.'],
    [HIGH, '61', 'Enter a temperature between −60 °C and 60 °C.'],
    [LOW, 'cold', /^Enter a number/],
    [HIGH, '', 'Enter a temperature.'],
  ])('refuse %s "%s" with the cause', async (label, text, expectedMessage) => {
    const app = await openWeatherForm();

    await enterText(label, text);
    await pressButton('Save weather');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(app.getGarden().weatherEntries).toEqual([]);
  });
});

describe('effect', () => {
  it('is previewed before saving', async () => {
    await openWeatherForm();

    await enterText(LOW, '1');

    expect(screen.getByText('Tomato will stay indoors.')).toBeOnTheScreen();
  });

  it('of a low of 1 °C is a pause and a frost alert', async () => {
    const app = await openWeatherForm({ isPro: true });

    await saveLow('1');

    expect(getCard()).toHaveTextContent(/Paused/);
    expect(listScheduled(app, 'frostAlert:2027-06-15')[0].body).toMatch(/Low of 1\s°C/);
  });

  it('of a storm is a pause with its own reason', async () => {
    await openWeatherForm();

    await pressControl('radio', 'Storm');
    await pressButton('Save weather');

    expect(getCard()).toHaveAccessibleName(/Paused, .*Storm/);
  });

  it.each([
    ['49', /Bring in tonight: yes/],
    ['50', /Bring in tonight: no/],
  ])('of %s °F on day 3 of a tender arrival is %s', async (text, expectedText) => {
    const plants = [{ moveType: 'newArrival', currentDay: 3 }];
    await openWeatherForm({ units: 'fahrenheit', plants });

    await saveLow(text);

    expect(getCard()).toHaveTextContent(expectedText);
  });

  it('is a move although the provider has failed', async () => {
    await openWeatherForm({ forecastFault: 'unreachable' });

    await enterText(HIGH, '20');
    await pressControl('radio', 'Overcast');
    await saveLow('12');

    expect(within(getCard()).getByText('45 min')).toBeOnTheScreen();
  });

  it('ends when the entry is cleared', async () => {
    await openWeatherForm();
    await saveLow('1');

    await pressButton('Change weather');
    await pressButton('Use typical weather');

    expect(screen.getByText(/^Typical for June/)).toBeOnTheScreen();
    expect(getCard()).not.toHaveTextContent(/Paused/);
  });
});

describe('the last set-out day with a typical low of 12 °C', () => {
  beforeEach(() => renderApp({ ...TYPICAL_JUNE_DAY, plants: [{ currentDay: 10 }] }));

  it('brings the plant in and explains the margin', () => {
    expect(getCard()).toHaveAccessibleName(/tonight: yes, .*Nights here can drop to 8° in June/);
  });

  it('lets the plant stay out once the low is confirmed', async () => {
    await pressButton("Enter tonight's low");
    await pressControl('checkbox', 'This low is from my weather app');
    await pressButton('Save weather');

    expect(getCard()).toHaveAccessibleName(/tonight: no, .*can stay out/);
  });

  it('still brings the plant in when only the sky is entered', async () => {
    await pressButton('Enter weather');
    await pressControl('radio', 'Clear');
    await pressButton('Save weather');

    expect(getCard()).toHaveTextContent(/Bring in tonight: yes/);
    expect(screen.getByText(/low is typical$/)).toBeOnTheScreen();
  });
});

describe('dates', () => {
  it('saves the changes of several dates, and labels the source of each', async () => {
    await openWeatherForm();
    await pressControl('radio', /^Thursday/);
    await enterText("Thu night's low", '2');
    await pressControl('radio', /^Tuesday/);
    await saveLow('9');

    await pressButton('Change weather');

    expect(listAccessibleNames('radio', /June/)).toEqual([
      'Tuesday 15 June · Entered',
      'Wednesday 16 June · Typical',
      'Thursday 17 June · Entered',
      'Friday 18 June · Typical',
      'Saturday 19 June · Typical',
      'Sunday 20 June · Typical',
      'Monday 21 June · Typical',
    ]);
  });

  it('returns to the date that has an error on Save', async () => {
    await openWeatherForm();
    await enterText(LOW, '30');
    await pressControl('radio', /^Friday/);

    await pressButton('Save weather');

    expect(screen.getByRole('radio', { name: /^Tuesday/ })).toBeChecked();
    expect(screen.getByText(/^The low is above the high/)).toBeOnTheScreen();
  });
});
