import type { Page } from '@playwright/test';
import { waitForCode } from './inbox';

export async function requestCode(page: Page, email: string): Promise<void> {
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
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
  await page.getByRole('button', { name: 'Open the map' }).click();
}
