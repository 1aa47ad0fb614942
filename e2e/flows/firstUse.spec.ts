import { expect } from '@playwright/test';
import type { AppDriver } from '../support/AppDriver';
import { test } from '../support/fixtures';

const FIRST_MOVE =
  /^Tomato, Spring set-out, Day 1 of 10, 30 minutes outside, Shade, Bring in tonight: yes, /;

async function addTomatoInPortland(app: AppDriver) {
  await app.tapControl('Get started');
  await app.tapControl('Search for a place');
  await app.selectPlace('Portland', 'Oregon');
  await app.fillField('Name', 'Tomato');
  await app.tapControl('Save plant');
  await expect(app.getPlantCard('Tomato')).toBeVisible();
}

test("a first plant gets today's move from the bundled table", async ({ app }) => {
  await addTomatoInPortland(app);

  await expect(app.getPlantCard('Tomato')).toHaveAccessibleName(FIRST_MOVE);
  await app.expectText(/^Typical for May/);
});

test('the place and the plant survive a reload', async ({ app, page }) => {
  await addTomatoInPortland(app);

  await page.reload();

  await expect(app.getPlantCard('Tomato')).toHaveAccessibleName(FIRST_MOVE);
  await app.expectText('Portland, Oregon');
});

test('first use sends no request to another origin', async ({ app, page, context, baseURL }) => {
  const origins = new Set<string>();
  context.on('request', (request) => origins.add(new URL(request.url()).origin));

  await addTomatoInPortland(app);
  await page.reload();
  await expect(app.getPlantCard('Tomato')).toBeVisible();

  expect([...origins]).toEqual([baseURL]);
});
