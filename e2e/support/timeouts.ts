import type { Page } from '@playwright/test';

/** Shorter than any toast, slow response or service timeout, and longer than any render delay. */
const MIN_SUSPENDED_DELAY_MS = 1_500;

/** Longer than any toast. */
const TOAST_EXPIRY_MS = 8_000;

/** Makes a transient state permanent: a long timeout that is set after this call never fires. */
export async function suspendTimeouts(page: Page): Promise<void> {
  await page.evaluate((minDelayMs) => {
    const originalSetTimeout = window.setTimeout;
    Object.assign(window, {
      setTimeout: (handler: TimerHandler, delayMs = 0, ...handlerArguments: unknown[]) =>
        delayMs < minDelayMs ? originalSetTimeout(handler, delayMs, ...handlerArguments) : 0,
    });
  }, MIN_SUSPENDED_DELAY_MS);
}

/** Hides any toast, except one that was shown after suspendTimeouts. */
export async function expireToasts(page: Page): Promise<void> {
  await page.clock.fastForward(TOAST_EXPIRY_MS);
}
