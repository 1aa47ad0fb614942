import { expect, type Page } from '@playwright/test';
import { test } from '../support/fixtures';

/** Counts the pointer presses and text edits that the page receives during runSteps. */
async function countInputs(page: Page, runSteps: () => Promise<void>) {
  const countsHandle = await page.evaluateHandle(() => {
    const counts = { tapCount: 0, editCount: 0 };
    window.addEventListener('pointerdown', () => (counts.tapCount += 1), { capture: true });
    window.addEventListener('input', () => (counts.editCount += 1), { capture: true });
    return counts;
  });
  await runSteps();
  return countsHandle.jsonValue();
}

test('adding a preset plant from Today takes 3 taps', async ({ app, devPanel, page }) => {
  await devPanel.loadGarden('No plants');

  const counts = await countInputs(page, () => app.addPreset('Tomato'));

  expect(counts).toEqual({ tapCount: 3, editCount: 0 });
});

test('marking 12 plants done takes 1 tap', async ({ app, devPanel, page }) => {
  await devPanel.loadGarden('12 plants');

  const counts = await countInputs(page, () => app.tapControl('Mark all done'));

  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(12);
  expect(counts).toEqual({ tapCount: 1, editCount: 0 });
});

test.describe('with location allowed', () => {
  test.use({ permissions: ['geolocation'], geolocation: { latitude: 47.61, longitude: -122.33 } });

  test('the first move is at most 6 taps from first launch', async ({ app, page }) => {
    const { tapCount, editCount } = await countInputs(page, async () => {
      await app.tapControl('Get started');
      await app.tapControl('Use my location');
      await app.tapControl('Tomato', 'radio');
      await app.tapControl('Save plant');
    });

    await expect(app.getPlantCard('Tomato')).toHaveAccessibleName(/30 minutes outside/);
    await app.expectText('Seattle, Washington');
    expect(tapCount).toBeLessThanOrEqual(6);
    expect(editCount).toBe(0);
  });
});
