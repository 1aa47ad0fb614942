import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { renderApp } from '../support/renderApp';
import { getCard, getDoneCheckbox, queryButton } from '../support/screenQueries';
import { enterText, openPlant, pressButton, pressElement } from '../support/userActions';

const { announceForAccessibility } = AccessibilityInfo;

beforeEach(() => announceForAccessibility.mockClear());

it('reads a card as one sentence', async () => {
  await renderApp({ forecast: 'bright', plants: [{}] });

  expect(getCard()).toHaveAccessibleName(
    'Tomato, Spring set-out, Day 1 of 10, 15 minutes outside, Shade, Bring in tonight: yes, Clear and UV 8: shorter, shaded start.'
  );
});

it('keeps Done outside the card button, which hides its children from VoiceOver', async () => {
  await renderApp({ plants: [{}] });

  expect(getCard()).not.toContainElement(getDoneCheckbox());
});

it('gives the chart a text equivalent', async () => {
  await renderApp({ isPro: true, forecast: 'changeable', plants: [{}] });

  await openPlant();

  expect(screen.getByRole('img')).toHaveAccessibleName(
    /^Time per day\. Today: 30 minutes, Wednesday: 1 hour, .*Friday: Frost, /
  );
});

it.each([
  ['none', /^Tomato marked done$/],
  ['failingWrites', /^Couldn't save that/],
])('announces the toast once with the database fault %s', async (databaseFault, expectedText) => {
  const app = await renderApp({ plants: [{}] });
  app.devSettings.setState({ databaseFault });

  await pressElement(getDoneCheckbox());

  expect(announceForAccessibility.mock.calls).toEqual([[expect.stringMatching(expectedText)]]);
});

it('announces a field error', async () => {
  await renderApp();
  await pressButton('Enter weather');

  await enterText("Tonight's low", '');

  expect(announceForAccessibility.mock.calls).toEqual([['Enter a temperature.']]);
});

it('does not give a moving touch on Undo to the swipe handler of the toast', async () => {
  await renderApp({ plants: [{}] });

  await pressElement(getDoneCheckbox());

  expect(fireEvent(queryButton('Undo'), 'responderTerminationRequest')).toBe(false);
});
