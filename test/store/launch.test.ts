import { launchStore, relaunchStore } from '../support/launchStore';

describe('launchApp', () => {
  it('starts in onboarding with the units of the device', async () => {
    const app = await launchStore({ place: null, units: 'fahrenheit' });

    expect(app.store.getState()).toMatchObject({
      launchStatus: 'ready',
      garden: { plants: [], settings: { place: null, units: 'fahrenheit', isPro: false } },
    });
  });

  it('restores the garden of the previous launch', async () => {
    const app = await launchStore({ isPro: true, plants: [{}, { name: 'Basil', currentDay: 4 }] });

    const relaunchedApp = await relaunchStore(app);

    expect(relaunchedApp.getGarden()).toEqual(app.getGarden());
  });
});
