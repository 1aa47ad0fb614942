import { test as baseTest, expect, type Page } from '@playwright/test';
import { AppDriver } from './AppDriver';
import { DevPanelDriver } from './DevPanelDriver';
import { overrideFontScale } from './fontScale';

const START_TIME = '2027-05-11T07:40:00-07:00';

export interface Drivers {
  page: Page;
  app: AppDriver;
  devPanel: DevPanelDriver;
}

/** Starts on a fresh install, and fails on any page error or any request to another origin. */
export const test = baseTest.extend<Drivers & { fontScale: number }>({
  fontScale: [1, { option: true }],

  page: async ({ page, context, baseURL, fontScale }, runTest) => {
    const errorMessages: string[] = [];
    const externalUrls: string[] = [];
    page.on('pageerror', (error) => errorMessages.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errorMessages.push(message.text());
    });
    context.on('request', (request) => {
      if (new URL(request.url()).origin !== baseURL) externalUrls.push(request.url());
    });

    if (fontScale !== 1) await overrideFontScale(page, fontScale);
    await page.clock.install({ time: START_TIME });
    await page.goto('/');
    await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible();

    await runTest(page);

    const unexpectedErrors = errorMessages.filter(
      (message) => !message.includes('requested from the dev panel')
    );
    expect(unexpectedErrors, 'page errors').toEqual([]);
    expect(externalUrls, 'requests to other origins').toEqual([]);
  },

  app: ({ page }, runTest) => runTest(new AppDriver(page)),

  devPanel: ({ page }, runTest) => runTest(new DevPanelDriver(page)),
});
