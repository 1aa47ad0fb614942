import { SERVICE_TIMEOUT_MS } from '../../src/services/types';
import type { PurchaseOutcome, ServiceFault } from '../devSettings';

const SLOW_RESPONSE_MS = SERVICE_TIMEOUT_MS + 1_000;

export function waitForDuration(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Exceeds the service timeout when mode is 'slow', and rejects when mode is 'unreachable'. */
export async function simulateRequest(
  serviceName: string,
  mode: ServiceFault | PurchaseOutcome
): Promise<void> {
  if (mode === 'slow') await waitForDuration(SLOW_RESPONSE_MS);
  if (mode === 'unreachable') throw new Error(`${serviceName} is unreachable`);
}
