import { expect, signInSeededMember, test } from '../support';
import { findButton, openTab } from '../support/locators';

test('failed next page', async ({
  page,
  phone,
  saveScreenshot,
  consoleErrors,
}) => {
  consoleErrors.allow(/ERR_FAILED/);
  await page.route(/\/feed\?cursor=/, route => route.abort());
  await phone.launch({ member: await signInSeededMember('trail_ana') });
  await openTab(page, 'Profile');
  await openTab(page, 'Feed');

  await expect(async () => {
    await page.mouse.move(160, 300);
    await page.mouse.wheel(0, 500);
    await expect(findButton(page, 'Retry')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 40_000 });
  await saveScreenshot('list-next-page-failed');
});

test('crash recovery', async ({
  page,
  phone,
  saveScreenshot,
  consoleErrors,
}) => {
  consoleErrors.allow(/format version 99/);
  await phone.launch();
  await phone.writeStorageItem('preferences', '{"version":99}');

  await phone.restart();

  await expect(findButton(page, 'Restart')).toBeVisible();
  await saveScreenshot('crash');
});
