import type { Locator, Page } from '@playwright/test';
import type { SampleGardenName } from '../../dev/sampleGardens';

export const DEV_TAB_SELECTOR = '[aria-label="Open dev panel"]';

export class DevPanelDriver {
  constructor(private readonly page: Page) {}

  async openPanel(): Promise<void> {
    await this.page.locator(DEV_TAB_SELECTOR).click();
  }

  getButton(name: string): Locator {
    return this.page
      .getByRole('dialog', { name: 'Dev panel' })
      .getByRole('button', { name, exact: true });
  }

  getOption(groupName: string, optionName: string): Locator {
    return this.page
      .getByRole('radiogroup', { name: groupName, exact: true })
      .getByRole('radio', { name: optionName, exact: true });
  }

  /** Ends on Today, in Portland, Oregon, on 11 May at 07:40. */
  async loadGarden(name: SampleGardenName): Promise<void> {
    await this.openPanel();
    await this.getButton(name).click();
    // The duration grows with the garden's history, so only the test timeout applies.
    await this.page.getByRole('heading', { name: 'Today' }).waitFor({ timeout: 0 });
  }

  async tapButton(name: string): Promise<void> {
    await this.tapInPanel(this.getButton(name));
  }

  async selectOption(groupName: string, optionName: string): Promise<void> {
    await this.tapInPanel(this.getOption(groupName, optionName));
  }

  private async tapInPanel(control: Locator): Promise<void> {
    await this.openPanel();
    await control.click();
    await this.getButton('Close').click();
  }
}
