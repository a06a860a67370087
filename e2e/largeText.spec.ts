import type { Page } from '@playwright/test';
import { createMember, expect, test } from './support';
import { takePhoto } from './support/capture';
import { findLayoutProblems } from './support/layout';
import { findButton, openTab } from './support/locators';
import { signInWithCode } from './support/onboarding';

test.use({ viewport: { width: 320, height: 568 }, textSizePercent: 200 });

/** Waits for `text`, which marks the screen as loaded, and for any transition to end. */
async function expectReadableScreen(page: Page, text: RegExp | string) {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  await expect.poll(() => findLayoutProblems(page)).toEqual([]);
}

test('sign-in and setup hold at 200% text on the smallest phone', async ({
  page,
  phone,
}) => {
  await phone.launch();
  await expectReadableScreen(page, 'Send me a code');
  await expect(page.getByText('Send me a code')).toHaveCSS('font-size', '30px');

  await signInWithCode(page, 'ana@example.com');
  await expectReadableScreen(page, 'Set up your profile');
});

test("a member's screens hold at 200% text on the smallest phone", async ({
  page,
  phone,
}) => {
  const ana = await createMember('trail_ana');
  const theo = await createMember('birdlines');
  const spot = await ana.postSpot({ caption: 'Morning on the pond.' });
  await theo.call('POST', `/spots/${spot.id}/comments`, { text: 'Lovely.' });

  await phone.launch({ member: ana, link: spot.shareUrl });
  await expectReadableScreen(page, 'Lovely.');

  await findButton(page, 'Back').click();
  await page.getByRole('radio', { name: 'Custom' }).click();
  await expectReadableScreen(page, 'Choose dates');

  await findButton(page, 'Cancel').click();
  await openTab(page, 'Notifications');
  await expectReadableScreen(page, /commented/);

  await openTab(page, 'Search');
  await page.getByRole('searchbox').fill('bird');
  await expectReadableScreen(page, /^Follow$/);

  await openTab(page, 'Profile');
  await expectReadableScreen(page, 'Edit profile');

  await findButton(page, 'Settings').click();
  await expectReadableScreen(page, 'Push notifications');

  await findButton(page, 'Back').click();
  await takePhoto(page);
  await expectReadableScreen(page, 'Anyone can see');
});
