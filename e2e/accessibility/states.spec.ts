import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { SCREEN_STATES } from '../states/catalogue';
import { reachState } from '../states/screenState';
import { COLOR_SCHEMES, setColorScheme } from '../support/colorSchemes';
import { getControls, measureControls } from '../support/controls';
import { test } from '../support/fixtures';

async function findSeriousViolations(page: Page) {
  // Legacy mode opens no second page. It skips cross-origin frames, and the app has none.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const state of SCREEN_STATES) {
  test(`${state.name} is accessible`, async ({ page, app, devPanel }) => {
    await reachState({ page, app, devPanel }, state);

    for (const colorScheme of COLOR_SCHEMES) {
      await setColorScheme(page, colorScheme);
      expect.soft(await findSeriousViolations(page), `axe findings in ${colorScheme}`).toEqual([]);
    }

    const controls = await measureControls(getControls(page));
    const namedControls = await measureControls(getControls(page, /\w/));
    const smallControls = controls.filter(({ width, height }) => width < 44 || height < 44);
    expect.soft(namedControls, 'controls with an accessible name').toEqual(controls);
    expect.soft(smallControls, 'controls smaller than 44 x 44').toEqual([]);
  });
}
