import type { Page } from '@playwright/test';
import { waitForStableDom } from './waitForStableDom';

export const COLOR_SCHEMES = ['light', 'dark'] as const;

export async function setColorScheme(
  page: Page,
  colorScheme: (typeof COLOR_SCHEMES)[number]
): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await waitForStableDom(page);
}
