import { expect } from '@playwright/test';
import { type Drivers, test } from '../support/fixtures';

const FRAME_MS = 16;

/** Returns how far a toast moves after its second frame, on a clock that only the test advances. */
async function measureToastMovement({ page, app, devPanel }: Drivers) {
  await devPanel.loadGarden('One plant');
  await page.clock.pauseAt('2027-05-11T08:00:00-07:00');
  await app.tapControl('Mark Tomato done', 'checkbox');
  const toast = app.getText('Tomato marked done');
  const getToastTop = () => toast.evaluate((element) => element.getBoundingClientRect().top);
  await expect(toast).toBeVisible();

  await page.clock.runFor(2 * FRAME_MS);
  const initialTop = await getToastTop();
  await page.clock.runFor(60 * FRAME_MS);
  await expect(toast).toBeInViewport();
  return Math.abs((await getToastTop()) - initialTop);
}

test('a toast appears in place with reduced motion', async ({ page, app, devPanel }) => {
  expect(await measureToastMovement({ page, app, devPanel })).toBe(0);
});

test.describe('without reduced motion', () => {
  test.use({ contextOptions: { reducedMotion: 'no-preference' } });

  test('a toast slides in', async ({ page, app, devPanel }) => {
    expect(await measureToastMovement({ page, app, devPanel })).toBeGreaterThan(0);
  });
});
