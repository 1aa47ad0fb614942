import { createEmptyGarden } from '../../domain/createEmptyGarden';
import { purgeDeletedContent, resetDatabase } from '../../storage/prepareDatabase';
import type { ActionContext } from '../createActionContext';
import { deduplicateCalls } from '../deduplicateCalls';
import { getToday } from '../getToday';
import type { FailureCode } from '../plannerState';
import type { LifecycleActions } from './lifecycleActions';

export interface DeletionActions {
  deleteAllData(): Promise<boolean>;
  /** Deletes a database that cannot be opened, and launches with an empty one. */
  deleteDatabaseFile(): Promise<boolean>;
}

export function createDeletionActions(
  context: ActionContext,
  { launchApp }: LifecycleActions
): DeletionActions {
  const { store, runExclusive, notificationSync } = context;
  const { clock, database, notificationScheduler, systemSettings } = context.services;

  async function runStep(code: FailureCode, step: () => Promise<void>): Promise<boolean> {
    try {
      // The second lock stops a sync in progress from scheduling for the deleted garden.
      await runExclusive(() => notificationSync.runExclusive(step));
      return true;
    } catch (cause) {
      store.setState({ failure: { code, cause } });
      return false;
    }
  }

  async function deleteGarden(deleteStoredData: () => Promise<void>): Promise<boolean> {
    const isDeleted = await runStep('writeFailed', async () => {
      await deleteStoredData();
      const garden = createEmptyGarden(getToday(clock), systemSettings.getUnits());
      store.setState({ garden, refreshStatus: 'idle' });
    });
    if (isDeleted) await runStep('purgeFailed', () => notificationScheduler.clearNotifications());
    return isDeleted;
  }

  async function deleteAllData(): Promise<boolean> {
    const isDeleted = await deleteGarden(() => resetDatabase(database));
    if (isDeleted) await runStep('purgeFailed', () => purgeDeletedContent(database));
    return isDeleted;
  }

  async function deleteDatabaseFile(): Promise<boolean> {
    const isDeleted = await deleteGarden(() => database.deleteFile());
    if (isDeleted) await launchApp();
    return isDeleted;
  }

  return { deleteAllData, deleteDatabaseFile: deduplicateCalls(deleteDatabaseFile) };
}
