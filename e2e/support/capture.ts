import { expect, type Page } from '@playwright/test';
import { findButton, openTab } from './locators';

export function openCamera(page: Page): Promise<void> {
  return openTab(page, 'Camera');
}

/** Opens the camera and ends on Preview. */
export async function takePhoto(page: Page): Promise<void> {
  await openCamera(page);
  await findButton(page, 'Take photo').click();
  await expect(findButton(page, 'Retake')).toBeVisible();
}

/** Leaves the shutter pressed. `page.mouse.up` releases it. */
export async function holdShutter(page: Page): Promise<void> {
  const shutter = findButton(page, 'Take photo');
  await expect(shutter).toBeEnabled();
  await shutter.hover();
  await page.mouse.down();
  await expect(findButton(page, 'Stop recording')).toBeVisible();
}

/** Posts from Preview, as an account that has not posted from this phone. */
export async function postFirstSpot(page: Page): Promise<void> {
  await findButton(page, 'Post').click();
  await findButton(page, 'Post publicly').click();
  await expect(findButton(page, 'Retake')).toBeHidden();
}
