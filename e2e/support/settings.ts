import type { Page } from '@playwright/test';
import { findButton, openTab } from './locators';

/** Opens Settings, then the row named `rowLabel` if there is one. */
export async function openSettings(
  page: Page,
  rowLabel?: string,
): Promise<void> {
  await openTab(page, 'Profile');
  await findButton(page, 'Settings').click();
  if (rowLabel) {
    await findButton(page, rowLabel).click();
  }
}

export async function signOut(page: Page): Promise<void> {
  await openSettings(page, 'Sign out');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
}
