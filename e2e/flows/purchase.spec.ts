import { expect } from '@playwright/test';
import { test } from '../support/fixtures';

test.beforeEach(async ({ app, devPanel }) => {
  await devPanel.loadGarden('One plant');
  await app.tapControl('Add a plant');
});

test('a purchase allows a second plant', async ({ app }) => {
  await app.tapControl('Unlock Pro for €4.99');
  await app.addPreset('Basil');

  await expect(app.getControl('Mark Basil done', 'checkbox')).toBeEnabled();
});

test('a purchase survives a reload', async ({ app, page }) => {
  await app.tapControl('Unlock Pro for €4.99');
  await expect(app.getPlantCard('Tomato')).toBeVisible();

  await page.reload();
  await app.tapControl('Settings');

  await app.expectText('Unlocked. Thank you!');
});

test('a failed purchase unlocks nothing', async ({ app, devPanel }) => {
  await devPanel.selectOption('Purchase outcome', 'failure');
  await app.tapControl('Unlock Pro for €4.99');
  await app.expectText(/^The purchase didn't go through/);

  await app.tapControl('Close');
  await app.tapControl('Add a plant');

  await app.expectText('Unlock Pro for €4.99');
});
