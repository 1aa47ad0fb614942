import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { queryButton, queryHeading } from '../support/screenQueries';
import { advanceTimers, doublePressButton, openPlant, pressButton } from '../support/userActions';

const BUY_BUTTON = 'Unlock Pro for €4.99';

async function openPaywall(options = {}) {
  const app = await renderApp({ plants: [{}], ...options });
  await openPlant();
  await pressButton(/^Next 7 days/);
  return app;
}

describe('price', () => {
  it('cannot be paid while it loads', async () => {
    await openPaywall({ purchaseOutcome: 'slow' });

    expect(queryButton('Getting the price…')).toBeDisabled();
  });

  it('times out with a message', async () => {
    await openPaywall({ purchaseOutcome: 'slow' });

    await advanceTimers(10_000);

    expect(screen.getByText(/^Couldn't reach the store/)).toBeOnTheScreen();
  });

  it('loads after Retry', async () => {
    const app = await openPaywall({ purchaseOutcome: 'unreachable' });
    app.devSettings.setState({ purchaseOutcome: 'success' });

    await pressButton('Retry');

    expect(queryButton(BUY_BUTTON)).toBeEnabled();
    expect(screen.queryByText(/^Couldn't reach/)).toBeNull();
  });

  it('is replaced by a way back when the store is unavailable', async () => {
    await openPaywall({ purchaseOutcome: 'unavailable' });
    expect(screen.getByText(/^The store is unavailable/)).toBeOnTheScreen();
    expect(queryButton(/^Unlock/)).toBeNull();

    await pressButton('Continue with one plant');

    expect(queryHeading('Tomato')).toBeOnTheScreen();
  });
});

describe('purchase', () => {
  it('returns to the previous screen with its Pro sections unlocked', async () => {
    await openPaywall();

    await pressButton(BUY_BUTTON);

    expect(screen.getAllByRole('listitem')).toHaveLength(7);
    expect(screen.getByText(/^Pro is unlocked/)).toBeOnTheScreen();
  });

  it('buys once, and goes back once, after a double tap', async () => {
    const app = await openPaywall();
    const purchasePro = jest.spyOn(app.services.purchaseGateway, 'purchasePro');

    await doublePressButton(BUY_BUTTON);

    expect(purchasePro).toHaveBeenCalledTimes(1);
    expect(queryHeading('Tomato')).toBeOnTheScreen();
  });

  it('disables both buttons while the store responds', async () => {
    const app = await openPaywall();
    app.devSettings.setState({ purchaseOutcome: 'slow' });

    await pressButton(BUY_BUTTON);

    expect(queryButton('Waiting for the store…')).toBeDisabled();
    expect(queryButton('Restore purchase')).toBeDisabled();
  });

  it.each([
    [{ purchaseOutcome: 'cancelled' }, /^Purchase cancelled/],
    [{ purchaseOutcome: 'failure' }, /didn't go through/],
    [{ purchaseOutcome: 'unreachable' }, /^Couldn't reach the store/],
    [{ databaseFault: 'failingWrites' }, /Tap Restore purchase/],
  ])('stays open with a message, and unlocks nothing, with %j', async (fault, expectedText) => {
    const app = await openPaywall();
    app.devSettings.setState(fault);

    await pressButton(BUY_BUTTON);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(queryButton(BUY_BUTTON)).toBeEnabled();
    expect(app.getGarden().settings.isPro).toBe(false);
  });
});

it.each([
  ['earlier-purchase', 'Tomato', 'Your Pro purchase is restored.'],
  [null, 'Sunstep Pro', /has no Pro purchase/],
])(
  'restores with the record %s and shows "%s"',
  async (purchaseRef, expectedHeading, expectedText) => {
    await openPaywall({ purchaseRef });

    await pressButton('Restore purchase');

    expect(queryHeading(expectedHeading)).toBeOnTheScreen();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  }
);
