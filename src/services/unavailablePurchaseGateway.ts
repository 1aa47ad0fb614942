import type { PurchaseGateway } from './types';

/** The app includes no billing library, so this gateway never unlocks Pro. */
export function createUnavailablePurchaseGateway(): PurchaseGateway {
  return {
    getPrice: async () => ({ status: 'unavailable' }),
    purchasePro: async () => ({ status: 'unavailable' }),
    restorePurchase: async () => ({ status: 'unavailable' }),
  };
}
