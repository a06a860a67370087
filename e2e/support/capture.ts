import { expect, type Locator, type Page } from '@playwright/test';

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function openCamera(page: Page): Promise<void> {
  return page.getByRole('tab', { name: 'Camera' }).click();
}

/** Opens the camera and ends on Preview. */
export async function takePhoto(page: Page): Promise<void> {
  await openCamera(page);
  await getButton(page, 'Take photo').click();
  await expect(getButton(page, 'Retake')).toBeVisible();
}

/** Leaves the shutter pressed. `page.mouse.up` releases it. */
export async function holdShutter(page: Page): Promise<void> {
  const shutter = getButton(page, 'Take photo');
  await expect(shutter).toBeEnabled();
  await shutter.hover();
  await page.mouse.down();
  await expect(getButton(page, 'Stop recording')).toBeVisible();
}

/** Posts from Preview, as an account that has not posted from this phone. */
export async function postFirstSpot(page: Page): Promise<void> {
  await getButton(page, 'Post').click();
  await getButton(page, 'Post publicly').click();
  await expect(getButton(page, 'Retake')).toBeHidden();
}
