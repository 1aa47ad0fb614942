import type { PurchaseGateway } from '../../src/services/types';
import type { DevSettingsStore, PurchaseOutcome } from '../devSettings';
import { simulateRequest } from './simulateRequest';

const FAKE_PRICE = '€4.99';
const FAKE_PURCHASE_REF = 'fake-purchase';

export function createFakePurchaseGateway(settingsStore: DevSettingsStore): PurchaseGateway {
  async function requestOutcome(): Promise<PurchaseOutcome> {
    const { purchaseOutcome } = settingsStore.getState();
    await simulateRequest('PurchaseGateway', purchaseOutcome);
    return purchaseOutcome;
  }

  return {
    getPrice: async () => {
      if ((await requestOutcome()) === 'unavailable') return { status: 'unavailable' };
      return { status: 'available', price: FAKE_PRICE };
    },
    purchasePro: async () => {
      const outcome = await requestOutcome();
      if (outcome === 'failure') return { status: 'failed' };
      if (outcome === 'cancelled' || outcome === 'unavailable') return { status: outcome };
      settingsStore.setState({ purchaseRef: FAKE_PURCHASE_REF });
      return { status: 'purchased', purchaseRef: FAKE_PURCHASE_REF };
    },
    restorePurchase: async () => {
      if ((await requestOutcome()) === 'unavailable') return { status: 'unavailable' };
      const { purchaseRef } = settingsStore.getState();
      return purchaseRef === null ? { status: 'notFound' } : { status: 'restored', purchaseRef };
    },
  };
}
