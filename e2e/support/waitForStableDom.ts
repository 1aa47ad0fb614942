import type { Page } from '@playwright/test';

/** Longer than the interval between two render batches of a FlatList. */
const STABLE_INTERVAL_MS = 100;

export async function waitForStableDom(page: Page): Promise<void> {
  await page.evaluate(async (intervalMs) => {
    let previousHtml;
    do {
      previousHtml = document.body.innerHTML;
      // An empty animation, unlike a timeout, finishes only after the browser has run a frame.
      await document.body.animate(null, intervalMs).finished;
    } while (document.body.innerHTML !== previousHtml);
  }, STABLE_INTERVAL_MS);
}
