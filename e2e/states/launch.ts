import type { Drivers } from '../support/fixtures';
import { suspendTimeouts } from '../support/timeouts';
import type { ScreenState } from './screenState';

async function failDatabaseOpen({ app, devPanel, page }: Drivers): Promise<void> {
  await devPanel.selectOption('Database fault', 'failing open');
  // SQLite has saved the dev setting by the time that it completes this later write.
  await app.tapControl('Mark Tomato done', 'checkbox');
  await app.expectText('outside · done');
  await page.reload();
}

export const LAUNCH_STATES: ScreenState[] = [
  {
    name: 'launch-splash',
    garden: 'No plants',
    runSteps: async ({ devPanel, page }) => {
      await suspendTimeouts(page);
      await devPanel.selectOption('Database fault', 'slow writes');
      // The launch waits for the write of this refresh.
      await devPanel.tapButton('Refresh');
      await devPanel.tapButton('Relaunch');
    },
    expected: (page) => page.getByRole('img', { name: 'Sunstep' }).first(),
  },
  {
    name: 'launch-database-failed',
    kind: 'warning',
    garden: 'One plant',
    runSteps: failDatabaseOpen,
    expected: "Couldn't open your garden",
  },
  {
    name: 'launch-unexpected-error',
    runSteps: async ({ devPanel }) => {
      await devPanel.openPanel();
      await devPanel.getButton('Crash').click();
    },
    expected: 'Something went wrong',
  },
];
