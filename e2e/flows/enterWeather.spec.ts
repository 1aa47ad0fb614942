import { expect } from '@playwright/test';
import { test } from '../support/fixtures';

const FROST_MOVE = /, 0 minutes outside, Paused, Indoors, Bring in tonight: yes, Frost risk/;

test.beforeEach(async ({ app, devPanel }) => {
  await devPanel.loadGarden('One plant');
  await app.tapControl('Enter weather');
  await app.fillField("Tonight's low", '1');
  await app.tapControl('Save weather');
  await app.expectText(/^Entered by you/);
});

test('an entered low of 1 °C pauses a tender plant', async ({ app }) => {
  await expect(app.getPlantCard('Tomato')).toHaveAccessibleName(FROST_MOVE);
});

test('entered weather survives a reload', async ({ app, page }) => {
  await page.reload();

  await expect(app.getPlantCard('Tomato')).toHaveAccessibleName(FROST_MOVE);
});

test('clearing the entry resumes the plant on typical weather', async ({ app }) => {
  await app.tapControl('Change weather');
  await app.tapControl('Use typical weather');

  await app.expectText(/^Typical for May/);
  await expect(app.getPlantCard('Tomato')).toHaveAccessibleName(/3 hours outside, Partial sun/);
});
