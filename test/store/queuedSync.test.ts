import { launchStore, waitUntilIdle } from '../support/launchStore';
import { deferNextResult, listScheduled } from '../support/storeHelpers';

/** Marks 3 of 4 plants done, one by one, while an earlier sync is in progress. */
async function markPlantsDuringSync() {
  const app = await launchStore({ isPro: true, plants: [{}, {}, {}, {}] });
  const { notificationScheduler } = app.services;
  const resolveResult = deferNextResult(notificationScheduler, 'getScheduledIds');
  void app.actions.syncNotifications();
  await waitUntilIdle();

  const syncSpy = jest.spyOn(notificationScheduler, 'getScheduledIds');
  for (const plantId of app.getPlantIds().slice(1)) await app.actions.setOutcome([plantId], 'done');
  await resolveResult();
  return { app, syncSpy };
}

describe('actions during a notification sync', () => {
  it('share one later sync', async () => {
    const { syncSpy } = await markPlantsDuringSync();
    expect(syncSpy).toHaveBeenCalledTimes(1);
  });

  it('all reach the scheduled notifications', async () => {
    const { app } = await markPlantsDuringSync();
    expect(listScheduled(app, 'putOutReminder:2027-05-11')[0].title).toBe('Time to move 1 plant');
  });
});
