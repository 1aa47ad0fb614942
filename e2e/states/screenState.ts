import { expect, type Locator, type Page } from '@playwright/test';
import type { SampleGardenName } from '../../dev/sampleGardens';
import type { Drivers } from '../support/fixtures';
import { expireToasts } from '../support/timeouts';

export interface ScreenState {
  /** Unique. It is the test title and the screenshot's file name. */
  name: string;
  /** Without a garden, the steps start on the first screen of a fresh install. */
  garden?: SampleGardenName;
  runSteps?(drivers: Drivers): Promise<void>;
  /** The text or the element that is visible once the state is reached. */
  expectedText: string | RegExp | ((page: Page) => Locator);
  /** A main state is captured at every screen size. Both kinds are captured with large text. */
  kind?: 'main' | 'warning';
}

export async function reachState(
  drivers: Drivers,
  { garden, runSteps, expected }: ScreenState
): Promise<void> {
  const { app, devPanel, page } = drivers;
  const expectedElement = typeof expected === 'function' ? expected(page) : app.getText(expected);
  if (garden) await devPanel.loadGarden(garden);
  await runSteps?.(drivers);
  await expect(expectedElement).toBeVisible();
  await expireToasts(page);
  // Fails for a transient state whose steps did not call suspendTimeouts.
  await expect(expectedElement).toBeVisible();
}
