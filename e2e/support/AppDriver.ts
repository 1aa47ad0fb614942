import { expect, type Locator, type Page } from '@playwright/test';
import type { ControlRole } from './controls';

type Name = string | RegExp;

/** Operates the visible screen by role and accessible name. A string must match exactly. */
export class AppDriver {
  constructor(private readonly page: Page) {}

  getControl(name: Name, role: ControlRole = 'button'): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  /** Earlier screens of the stack stay in the DOM, so hidden matches are excluded. */
  getText(text: Name): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).first();
  }

  getPlantCard(plantName: string): Locator {
    return this.getControl(new RegExp(`^${plantName}, `));
  }

  async tapControl(name: Name, role: ControlRole = 'button'): Promise<void> {
    await this.getControl(name, role).click();
  }

  async fillField(label: string, text: string): Promise<void> {
    await this.getControl(label, 'textbox').fill(text);
  }

  async expectText(text: Name): Promise<void> {
    await expect(this.getText(text)).toBeVisible();
  }

  async openPlant(plantName: string): Promise<void> {
    await this.getPlantCard(plantName).click();
    await expect(this.page.getByRole('heading', { name: plantName, exact: true })).toBeVisible();
  }

  /** Starts and ends on Today. */
  async addPreset(presetName: string): Promise<void> {
    await this.tapControl('Add a plant');
    await this.tapControl(presetName, 'radio');
    await this.tapControl('Save plant');
    await expect(this.getPlantCard(presetName)).toBeVisible();
  }

  /** Starts on the place search screen. */
  async selectPlace(placeName: string, region: string): Promise<void> {
    await this.fillField('Town or city', placeName);
    await this.tapControl(new RegExp(`^${placeName}, ${region}`));
  }

  /** Starts on the plant form, with today as the start date. */
  async setStartDate(date: string): Promise<void> {
    await this.tapControl('Starts: Today');
    await this.fillField('Starts', date);
  }
}
