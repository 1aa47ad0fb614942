import type { Page } from '@playwright/test';
import { COLOR_SCHEMES, setColorScheme } from '../support/colorSchemes';
import { DEV_TAB_SELECTOR } from '../support/DevPanelDriver';
import { waitForStableDom } from '../support/waitForStableDom';

/** Returns the height of the content that is outside its scroll view. */
function measureOverflow(page: Page): Promise<number> {
  return page.locator('div:visible').evaluateAll((elements) => {
    const overflows = elements
      .filter((element) => getComputedStyle(element).overflowY === 'auto')
      .map((element) => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...overflows);
  });
}

/** Repeats because a taller viewport can render more list rows and a taller illustration. */
async function fitViewportToContent(page: Page): Promise<void> {
  let overflow = await measureOverflow(page);
  while (overflow > 0) {
    const { width, height } = page.viewportSize()!;
    await page.setViewportSize({ width, height: height + overflow });
    await waitForStableDom(page);
    overflow = await measureOverflow(page);
  }
}

async function captureColorSchemes(page: Page, pathPrefix: string): Promise<void> {
  for (const colorScheme of COLOR_SCHEMES) {
    await setColorScheme(page, colorScheme);
    await page.screenshot({
      path: `${pathPrefix}.${colorScheme}.png`,
      animations: 'disabled',
      style: `${DEV_TAB_SELECTOR} { display: none !important; }`,
    });
  }
}

/** Writes <pathPrefix>.<scheme>.png, and <pathPrefix>.full.<scheme>.png if the screen scrolls. */
export async function captureScreen(page: Page, pathPrefix: string): Promise<void> {
  await page.locator('div').evaluateAll((elements) => {
    for (const element of elements) element.scrollTop = 0;
  });
  await captureColorSchemes(page, pathPrefix);
  if ((await measureOverflow(page)) === 0) return;
  await fitViewportToContent(page);
  await captureColorSchemes(page, `${pathPrefix}.full`);
}
