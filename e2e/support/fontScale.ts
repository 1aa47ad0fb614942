import type { Page } from '@playwright/test';

// react-native-web has a constant fontScale of 1 and ignores the props that limit scaling.
// These two functions emulate linear scaling, whereas Android 14 scales large text less.

const FONT_SCALE_SOURCE = 'fontScale:1,';

/** Makes useWindowDimensions report fontScale. Call it before the page loads. */
export async function overrideFontScale(page: Page, fontScale: number): Promise<void> {
  await page.route('**/index-*.js', async (route) => {
    const response = await route.fetch();
    const bundle = await response.text();
    if (!bundle.includes(FONT_SCALE_SOURCE)) {
      throw new Error(`${response.url()} must contain "${FONT_SCALE_SOURCE}"`);
    }
    const body = bundle.replaceAll(FONT_SCALE_SOURCE, `fontScale:${fontScale},`);
    await route.fulfill({ response, body });
  });
}

interface ScalingProps {
  allowFontScaling?: boolean;
  maxFontSizeMultiplier?: number;
}

interface Fiber {
  memoizedProps: ScalingProps | null;
  return: Fiber | null;
}

/** Multiplies the font size and line height of current and future text, up to each text's limit. */
export async function scaleText(page: Page, fontScale: number): Promise<void> {
  await page.evaluate((scale) => {
    const scaledElements = new WeakSet<Element>();

    /** The scaling props are absent from the DOM, so they are read from the React fiber. */
    function getMultiplier(fiber: Fiber | null): number {
      if (!fiber) return scale;
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(scale, maxFontSizeMultiplier);
      return getMultiplier(fiber.return);
    }

    function scaleElement(element: HTMLElement): void {
      if (scaledElements.has(element)) return;
      scaledElements.add(element);
      const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
      const multiplier = getMultiplier(fiberEntry?.[1]);
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `calc(${fontSize} * ${multiplier})`;
      if (lineHeight !== 'normal') element.style.lineHeight = `calc(${lineHeight} * ${multiplier})`;
    }

    function scaleElements(): void {
      document.querySelectorAll<HTMLElement>('[dir="auto"], input').forEach(scaleElement);
    }

    scaleElements();
    new MutationObserver(scaleElements).observe(document.body, { childList: true, subtree: true });
  }, fontScale);
}
