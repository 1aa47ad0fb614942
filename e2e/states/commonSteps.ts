import type { Drivers } from '../support/fixtures';

export const LONGEST_NAME = 'Grandmother Wilhelmina’s beefsteak no. 2';

export async function switchToFahrenheit({ app }: Drivers): Promise<void> {
  await app.tapControl('Settings');
  await app.tapControl('°F', 'radio');
  await app.tapControl('Back');
  await app.expectText(/^Wind \d+ mph/);
}

export async function changePlace({ app }: Drivers): Promise<void> {
  await app.tapControl('Settings');
  await app.tapControl(/^Portland/);
  await app.selectPlace('Seattle', 'Washington');
  await app.expectText('Chosen by you');
  await app.tapControl('Back');
}

export async function startTimer({ app }: Drivers): Promise<void> {
  await app.openPlant('Tomato');
  await app.tapControl('Put out now');
  await app.expectText('Cancel timer');
  await app.tapControl('Back');
}

export async function moveToJanuary({ app, devPanel, page }: Drivers): Promise<void> {
  await page.clock.setSystemTime('2028-01-11T07:40:00-08:00');
  await devPanel.tapButton('Refresh');
  await app.expectText(/^Typical for January/);
}

/** Opens Tomato from Today, and taps the button named actionName. */
export async function tapDetailAction(
  { app }: Drivers,
  actionName: string | RegExp
): Promise<void> {
  await app.openPlant('Tomato');
  await app.tapControl(actionName);
}

/** Needs the 'Last day' garden. */
export async function completePathYesterday({ app, devPanel }: Drivers): Promise<void> {
  await app.tapControl('Mark Tomato done', 'checkbox');
  await app.expectText('Path complete');
  await devPanel.tapButton('+1 day');
  await app.expectText('All settled in');
}
