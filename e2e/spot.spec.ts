import type { Locator } from '@playwright/test';
import { createMember, expect, test, type Phone } from './support';
import { findButton } from './support/locators';
import { launchOnSpotSheet } from './support/map';

async function launchOnPhotoViewer(phone: Phone): Promise<Locator> {
  const ana = await createMember('trail_ana');
  const spot = await ana.postSpot();
  await phone.launch({ member: ana, link: spot.shareUrl });
  await findButton(phone.page, 'Open photo full screen').click();
  return phone.page.getByRole('img', { name: 'Photo by @trail_ana' });
}

test("a pin's sheet closes before its author's profile opens", async ({
  page,
  phone,
}) => {
  await launchOnSpotSheet(phone, 'ben');
  const sheet = page.getByRole('dialog', { name: 'Spot' });

  await sheet.getByRole('button', { name: /^@ben/ }).click();

  await expect(findButton(page, 'Follow @ben')).toBeVisible();
  await expect(sheet).toBeHidden();
});

test('a double tap toggles the zoom of a full-screen photo', async ({
  phone,
}) => {
  const viewer = await launchOnPhotoViewer(phone);
  const zoomedLayer = viewer.locator('> div');

  await viewer.dblclick({ delay: 30 });
  await expect(zoomedLayer).toHaveAttribute('style', /scale\(2\.5\)/);

  await viewer.dblclick({ delay: 30 });
  await expect(zoomedLayer).toHaveAttribute('style', /scale\(1\)/);
});

test('a swipe closes a full-screen photo', async ({ page, phone }) => {
  const viewer = await launchOnPhotoViewer(phone);

  await viewer.hover();
  await page.mouse.down();
  await page.mouse.move(195, 700, { steps: 10 });
  await page.mouse.up();

  await expect(viewer).toBeHidden();
});
