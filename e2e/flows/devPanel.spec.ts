import { expect } from '@playwright/test';
import { SCREEN_STATES } from '../states/catalogue';
import { reachState } from '../states/screenState';
import { getControls, measureControls } from '../support/controls';
import { DEV_TAB_SELECTOR } from '../support/DevPanelDriver';
import { test } from '../support/fixtures';

const STATE_NAMES = [
  'onboarding-location-request',
  'today-all-marked-done',
  'add-plant-filled',
  'detail-one-plant',
  'weather-entered',
  'settings-pro',
];

test('dev settings survive a reload', async ({ app, devPanel, page }) => {
  await devPanel.loadGarden('One plant');
  await devPanel.tapButton('+1 day');
  await devPanel.selectOption('Forecast', 'frost');
  await app.expectText('Paused');

  await page.reload();
  await app.expectText('Wednesday 12 May');
  await devPanel.openPanel();

  await expect(devPanel.getOption('Forecast', 'frost')).toBeChecked();
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  for (const stateName of STATE_NAMES) {
    test(`the closed dev tab covers no control in ${stateName}`, async ({
      app,
      devPanel,
      page,
    }) => {
      await reachState(
        { page, app, devPanel },
        SCREEN_STATES.find(({ name }) => name === stateName)!
      );

      const [devTab] = await measureControls(page.locator(DEV_TAB_SELECTOR));
      const controls = await measureControls(getControls(page));
      // Comparing x alone covers every vertical scroll offset. A horizontal strip scrolls clear.
      const coveredControls = controls.filter(
        ({ right, isInHorizontalScrollView }) => right > devTab.left && !isInHorizontalScrollView
      );

      expect(controls).not.toEqual([]);
      expect(coveredControls).toEqual([]);
    });
  }
});
