import { SERVICE_TIMEOUT_MS } from './types';

/** Rejects when promise is still pending after SERVICE_TIMEOUT_MS. Does not cancel promise. */
export function withTimeout<T>(promise: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`Request timed out after ${SERVICE_TIMEOUT_MS} ms`)),
      SERVICE_TIMEOUT_MS
    );
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
