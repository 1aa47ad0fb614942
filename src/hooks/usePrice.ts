import { useCallback } from 'react';
import type { PriceResult } from '../services/types';
import { withTimeout } from '../services/withTimeout';
import { useServices } from './usePlanner';
import { type Request, useRequest } from './useRequest';

export function usePrice(): Request<PriceResult> {
  const { purchaseGateway } = useServices();
  return useRequest(useCallback(() => withTimeout(purchaseGateway.getPrice()), [purchaseGateway]));
}
