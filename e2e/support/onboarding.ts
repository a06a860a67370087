import type { Page } from '@playwright/test';
import { waitForCode } from './inbox';
import { findButton } from './locators';

export async function requestCode(page: Page, email: string): Promise<void> {
  await page.getByLabel('E-mail address').fill(email);
  await findButton(page, 'Send me a code').click();
  await page.getByText('Check your e-mail').waitFor();
}

export async function signInWithCode(page: Page, email: string): Promise<void> {
  await requestCode(page, email);
  await page.getByLabel('Sign-in code').fill(await waitForCode(email));
}

export async function submitProfile(page: Page, handle: string): Promise<void> {
  await page.getByLabel('Handle').fill(handle);
  await page.getByLabel('Display name').fill('Ana');
  await page.getByRole('checkbox').click();
  await findButton(page, 'Open the map').click();
}
