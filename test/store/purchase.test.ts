import { launchStore, relaunchStore } from '../support/launchStore';
import { deferNextResult, expirePurchase } from '../support/storeHelpers';

const PRO_SETTINGS = { isPro: true, purchaseRef: 'fake-purchase' };
const FREE_SETTINGS = { isPro: false, purchaseRef: null };

afterEach(() => jest.useRealTimers());

describe('purchasePro', () => {
  it('saves the entitlement for a launch without the store', async () => {
    const app = await launchStore();

    expect(await app.actions.purchasePro()).toBe('purchased');
    app.devSettings.setState({ purchaseOutcome: 'unreachable' });

    expect((await relaunchStore(app)).getGarden().settings).toMatchObject(PRO_SETTINGS);
  });

  it.each([
    ['undetermined', true],
    ['denied', false],
  ])('with permission %s sets the toggles to %s', async (notificationPermission, isEnabled) => {
    const app = await launchStore({ notificationPermission });

    await app.actions.purchasePro();

    expect(app.getGarden().settings).toMatchObject({
      reminders: isEnabled,
      frostAlerts: isEnabled,
      heatAlerts: isEnabled,
    });
  });

  it.each([
    ['failure', 'failed'],
    ['cancelled', 'cancelled'],
    ['unreachable', 'unreachable'],
    ['unavailable', 'unavailable'],
  ])('unlocks nothing on the outcome %s', async (purchaseOutcome, expectedStatus) => {
    const app = await launchStore({ purchaseOutcome });

    expect(await app.actions.purchasePro()).toBe(expectedStatus);
    expect(app.getGarden().settings).toMatchObject(FREE_SETTINGS);
  });

  it('can be retried after a failure', async () => {
    const app = await launchStore({ purchaseOutcome: 'failure' });
    await app.actions.purchasePro();
    app.devSettings.setState({ purchaseOutcome: 'success' });

    expect(await app.actions.purchasePro()).toBe('purchased');
  });

  it('reports a confirmed purchase that could not be saved', async () => {
    const app = await launchStore({ place: null, databaseFault: 'failingWrites' });

    expect(await app.actions.purchasePro()).toBe('notSaved');
  });
});

describe('restorePurchase', () => {
  it.each([
    ['restored', PRO_SETTINGS],
    ['notFound', FREE_SETTINGS],
  ])('applies the answer %s', async (expectedStatus, expectedSettings) => {
    const app = await launchStore({ purchaseRef: expectedSettings.purchaseRef });

    expect(await app.actions.restorePurchase()).toBe(expectedStatus);
    expect(app.getGarden().settings).toMatchObject(expectedSettings);
  });

  it.each([
    ['success', FREE_SETTINGS],
    ['unreachable', PRO_SETTINGS],
    ['unavailable', PRO_SETTINGS],
  ])(
    'at a launch after a lapse with the outcome %s gives %j',
    async (purchaseOutcome, settings) => {
      const app = await launchStore({ isPro: true });
      app.devSettings.setState({ purchaseRef: null, purchaseOutcome });

      expect((await relaunchStore(app)).getGarden().settings).toMatchObject(settings);
    }
  );

  it('counts 10 s without an answer as unreachable', async () => {
    jest.useFakeTimers();
    const app = await launchStore({ purchaseOutcome: 'slow' });

    const statusPromise = app.actions.restorePurchase();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await statusPromise).toBe('unreachable');
  });

  it('does not clear a purchase that was made after its request', async () => {
    const app = await launchStore();
    const resolveRestore = deferNextResult(app.services.purchaseGateway, 'restorePurchase');
    void app.actions.restorePurchase();
    await app.actions.purchasePro();

    await resolveRestore();

    expect(app.getGarden().settings).toMatchObject(PRO_SETTINGS);
  });

  it('leaves a toggle off at the launch of a Pro user', async () => {
    const app = await launchStore({ isPro: true });
    await app.actions.setNotificationToggle('heatAlerts', false);

    expect((await relaunchStore(app)).getGarden().settings.heatAlerts).toBe(false);
  });

  it('cancels alerts and reminders after a lapse', async () => {
    const app = await launchStore({ isPro: true, forecast: 'low3', plants: [{}] });

    await expirePurchase(app);

    expect(app.notifications.getScheduled()).toEqual([]);
  });
});

it.each(['purchasePro', 'restorePurchase'])(
  '%s asks the store once on a double tap',
  async (name) => {
    const app = await launchStore({ purchaseRef: 'fake-purchase' });
    const gatewaySpy = jest.spyOn(app.services.purchaseGateway, name);

    await Promise.all([app.actions[name](), app.actions[name]()]);

    expect(gatewaySpy).toHaveBeenCalledTimes(1);
  }
);
