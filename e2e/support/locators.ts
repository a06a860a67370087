import type { Locator, Page } from '@playwright/test';

export function findButton(page: Page, name: RegExp | string): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Selects a tab of the tab bar or of a segmented control by the start of its name. */
export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();
}
