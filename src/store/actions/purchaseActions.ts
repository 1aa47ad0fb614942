import type { PurchaseResult, RestoreResult } from '../../services/types';
import { withTimeout } from '../../services/withTimeout';
import type { ActionContext } from '../createActionContext';
import { deduplicateCalls } from '../deduplicateCalls';
import type { NotificationActions } from './notificationActions';

/** 'notSaved' means that the store confirmed the purchase and the write failed. */
export type PurchaseStatus =
  PurchaseResult['status'] | RestoreResult['status'] | 'unreachable' | 'notSaved';

export interface PurchaseActions {
  /** Overlapping calls share one purchase. */
  purchasePro(): Promise<PurchaseStatus>;
  /** Only the store's explicit 'notFound' answer clears isPro. */
  restorePurchase(): Promise<PurchaseStatus>;
}

const UNREACHABLE_RESULT = { status: 'unreachable' } as const;

export function createPurchaseActions(
  context: ActionContext,
  { requestNotificationPermission }: NotificationActions
): PurchaseActions {
  const { store, runAction, commitSettings } = context;
  const { purchaseGateway } = context.services;

  async function unlockPro(purchaseRef: string): Promise<boolean> {
    const isSaved = await runAction(() => commitSettings({ isPro: true, purchaseRef }));
    if (isSaved && (await requestNotificationPermission())) {
      await runAction(() =>
        commitSettings({ reminders: true, frostAlerts: true, heatAlerts: true })
      );
    }
    return isSaved;
  }

  async function purchasePro(): Promise<PurchaseStatus> {
    const result = await purchaseGateway.purchasePro().catch(() => UNREACHABLE_RESULT);
    if (result.status !== 'purchased') return result.status;
    return (await unlockPro(result.purchaseRef)) ? 'purchased' : 'notSaved';
  }

  async function restorePurchase(): Promise<PurchaseStatus> {
    const wasPro = store.getState().garden.settings.isPro;
    const result = await withTimeout(purchaseGateway.restorePurchase()).catch(
      () => UNREACHABLE_RESULT
    );
    if (result.status === 'notFound' && wasPro) {
      await runAction(() => commitSettings({ isPro: false, purchaseRef: null }));
    }
    if (result.status === 'restored' && !wasPro) {
      return (await unlockPro(result.purchaseRef)) ? 'restored' : 'notSaved';
    }
    return result.status;
  }

  return {
    purchasePro: deduplicateCalls(purchasePro),
    restorePurchase: deduplicateCalls(restorePurchase),
  };
}
