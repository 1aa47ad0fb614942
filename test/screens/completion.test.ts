import { screen } from '@testing-library/react-native';
import { DAY_MS } from '../../src/domain/dates';
import { relaunchApp, renderApp } from '../support/renderApp';
import { getCard, getDoneCheckbox, queryButton, queryHeading } from '../support/screenQueries';
import { resumeNextDay, returnToForeground } from '../support/systemEvents';
import { enterText, openPlant, pressButton, pressElement } from '../support/userActions';

const COVER_WARNING = 'Cover Tomato or bring it in tonight';

it('completes a path early after a confirmation', async () => {
  await renderApp({ plants: [{ moveType: 'bringIn' }] });
  await openPlant();

  await pressButton('Mark complete');
  await pressButton('Finish path');

  expect(queryHeading('Settled indoors')).toBeOnTheScreen();
});

describe('after the last move is done', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ plants: [{ currentDay: 10 }] });
    await pressElement(getDoneCheckbox());
  });

  async function openCompletedPlant() {
    await pressButton(/^Completed plants/);
    await openPlant();
  }

  it('shows the completion state on Plant Detail', async () => {
    await openPlant();

    expect(queryHeading('Ready for the garden')).toBeOnTheScreen();
    expect(screen.getByText('Watching the nights until 25 May')).toBeOnTheScreen();
  });

  it('can be undone on the same date', async () => {
    await openPlant();

    await pressButton('Undo done');

    expect(screen.getByText('Day 10 of 10')).toBeOnTheScreen();
  });

  it('moves the plant from Today to Completed plants on the next date', async () => {
    expect(getCard()).toHaveTextContent(/Path complete/);

    await resumeNextDay(app);
    expect(queryHeading('All settled in')).toBeOnTheScreen();

    await pressButton(/^Completed plants/);
    expect(getCard()).toHaveTextContent(/Completed on 11 May/);
  });

  it.each([
    [14, 1],
    [15, 0],
  ])('shows on a cold night %i days later %i warning', async (dayCount, expectedCount) => {
    app.devSettings.setState({ forecast: 'low3' });
    app.clock.advanceBy(dayCount * DAY_MS);

    await returnToForeground();

    expect(screen.queryAllByText(COVER_WARNING)).toHaveLength(expectedCount);
  });

  it('ends the warnings with "Stop watching"', async () => {
    app.devSettings.setState({ forecast: 'low3' });
    await resumeNextDay(app);
    await openCompletedPlant();
    expect(screen.getByText(COVER_WARNING)).toBeOnTheScreen();

    await pressButton('Stop watching');
    await relaunchApp(app);

    expect(screen.queryByText(COVER_WARNING)).toBeNull();
  });

  it('lets a free user add another plant, after which a restart needs Pro', async () => {
    await pressButton('Add a plant');
    await enterText('Name', 'Basil');
    await pressButton('Save plant');
    await openCompletedPlant();

    await pressButton('Restart path');

    expect(queryButton(/^Unlock Pro/)).toBeOnTheScreen();
  });
});
