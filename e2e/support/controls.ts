import type { Locator, Page } from '@playwright/test';
import { DEV_TAB_SELECTOR } from './DevPanelDriver';

const CONTROL_ROLES = ['button', 'checkbox', 'combobox', 'radio', 'switch', 'textbox'] as const;

export type ControlRole = (typeof CONTROL_ROLES)[number];

interface ControlBox {
  label: string | null;
  width: number;
  height: number;
  left: number;
  right: number;
  isInHorizontalScrollView: boolean;
}

/** Matches the app's visible controls, or those whose accessible name matches name. */
export function getControls(page: Page, name?: RegExp): Locator {
  return CONTROL_ROLES.map((role) => page.getByRole(role, { name }))
    .reduce((union, locator) => union.or(locator))
    .and(page.locator(`:not(${DEV_TAB_SELECTOR})`));
}

export function measureControls(controls: Locator): Promise<ControlBox[]> {
  return controls.evaluateAll((elements) =>
    elements.map((element) => {
      const { width, height, left, right } = element.getBoundingClientRect();
      const label = element.ariaLabel ?? element.textContent;
      let scrollView = element.parentElement;
      while (scrollView && getComputedStyle(scrollView).overflowX !== 'auto') {
        scrollView = scrollView.parentElement;
      }
      return { label, width, height, left, right, isInHorizontalScrollView: scrollView !== null };
    })
  );
}
