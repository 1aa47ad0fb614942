import { createEmptyGarden } from '../../domain/createEmptyGarden';
import { isForecastStale } from '../../domain/forecastCache';
import { loadGarden } from '../../storage/loadGarden';
import { NewerSchemaError, prepareDatabase } from '../../storage/prepareDatabase';
import type { ActionContext } from '../createActionContext';
import { deduplicateCalls } from '../deduplicateCalls';
import { getToday } from '../getToday';
import type { PurchaseActions } from './purchaseActions';
import type { WeatherActions } from './weatherActions';

export interface LifecycleActions {
  /** Resolves when the cached garden is ready. The refresh and the purchase check continue. */
  launchApp(): Promise<void>;
  /** Processes a change of date or time zone, and an ageing cache, while the app is open. */
  handleClockTick(): Promise<void>;
  handleForeground(): Promise<void>;
}

export function createLifecycleActions(
  context: ActionContext,
  { refreshForecast }: WeatherActions,
  { restorePurchase }: PurchaseActions
): LifecycleActions {
  const { store, runExclusive, commitElapsedDays, commitUpdate } = context;
  const { clock, database, systemSettings } = context.services;
  const { syncNotifications } = context.notificationSync;

  async function launchApp(): Promise<void> {
    store.setState({ launchStatus: 'loading' });
    try {
      await runExclusive(async () => {
        await prepareDatabase(database);
        const emptyGarden = createEmptyGarden(getToday(clock), systemSettings.getUnits());
        store.setState({ garden: await loadGarden(database, emptyGarden) });
        await commitElapsedDays();
        store.setState({ launchStatus: 'ready' });
      });
    } catch (error) {
      store.setState({
        launchStatus: error instanceof NewerSchemaError ? 'newerSchema' : 'failed',
      });
      return;
    }
    void syncNotifications();
    void refreshForecast();
    if (store.getState().garden.settings.isPro) void restorePurchase();
  }

  async function syncClock(trigger: 'tick' | 'foreground'): Promise<void> {
    const previousState = store.getState();
    if (previousState.launchStatus !== 'ready') return;
    try {
      await runExclusive(() => {
        const { garden } = store.getState();
        return garden.today === getToday(clock)
          ? commitUpdate({ garden, history: [] })
          : commitElapsedDays();
      });
    } catch {
      // The moves in memory are out of date, so the error screen replaces them.
      store.setState({ launchStatus: 'failed' });
      return;
    }

    store.setState({
      timeZone: clock.getTimeZone(),
      uses24HourClock: systemSettings.uses24HourClock(),
    });
    const { garden, timeZone, refreshStatus } = store.getState();
    const isClockChanged =
      garden.today !== previousState.garden.today || timeZone !== previousState.timeZone;
    const isCacheOutdated =
      isForecastStale(garden.forecastDays, clock.getNow()) ||
      garden.forecastDays[0].date !== garden.today;
    const canRetry = trigger === 'foreground' || refreshStatus !== 'failed';

    if (isClockChanged || trigger === 'foreground') void syncNotifications();
    if (isClockChanged || (isCacheOutdated && canRetry)) await refreshForecast();
  }

  return {
    launchApp: deduplicateCalls(launchApp),
    handleClockTick: () => syncClock('tick'),
    handleForeground: () => syncClock('foreground'),
  };
}
