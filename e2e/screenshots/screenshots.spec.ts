import path from 'node:path';
import { SCREEN_STATES } from '../states/catalogue';
import { reachState } from '../states/screenState';
import { test } from '../support/fixtures';
import { scaleText } from '../support/fontScale';
import { captureScreen } from './captureScreen';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

const MAIN_STATES = SCREEN_STATES.filter(({ kind }) => kind === 'main');
const WARNING_STATES = SCREEN_STATES.filter(({ kind }) => kind === 'warning');

const DISPLAYS = [
  { name: 'phone', width: 390, height: 844, fontScale: 1, states: SCREEN_STATES },
  { name: 'small-phone', width: 320, height: 568, fontScale: 1, states: MAIN_STATES },
  { name: 'tablet', width: 820, height: 1180, fontScale: 1, states: MAIN_STATES },
  {
    name: 'large-text',
    width: 390,
    height: 844,
    fontScale: 2,
    states: [...MAIN_STATES, ...WARNING_STATES],
  },
];

for (const { name, width, height, fontScale, states } of DISPLAYS) {
  test.describe(name, () => {
    test.use({ viewport: { width, height }, fontScale });

    for (const state of states) {
      test(state.name, async ({ page, app, devPanel }) => {
        await reachState({ page, app, devPanel }, state);
        if (fontScale !== 1) await scaleText(page, fontScale);
        await captureScreen(page, path.join(OUTPUT_DIRECTORY, name, state.name));
      });
    }
  });
}
