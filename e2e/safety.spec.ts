import type { Page } from '@playwright/test';
import { createMember, expect, LINCOLN_PARK, readMail, test } from './support';
import { postFirstSpot, takePhoto } from './support/capture';
import { findButton, openTab } from './support/locators';
import { signInWithCode, submitProfile } from './support/onboarding';
import { openSettings } from './support/settings';

async function signOut(page: Page): Promise<void> {
  await openSettings(page, 'Sign out');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
}

test('being harassed, then blocking, reporting and deleting the account', async ({
  page,
  phone,
}) => {
  const ana = await createMember('trail_ana');
  const ben = await createMember('ben');
  const spot = await ana.postSpot();
  await ben.call('POST', `/users/${ana.id}/follow`);
  for (const text of ['I know your street.', 'See you tonight.']) {
    await ben.call('POST', `/spots/${spot.id}/comments`, { text });
  }
  await phone.launch({ member: ana });

  await test.step('report one comment and block its author', async () => {
    await openTab(page, 'Notifications');
    await findButton(page, /See you tonight/).click();
    await findButton(page, 'Options for the comment by @ben').first().click();
    await findButton(page, 'Report comment').click();
    await findButton(page, 'Bullying or harassment').click();
    await page.getByLabel('Note').fill('He follows me home.');
    await findButton(page, 'Send report').click();
    await findButton(page, 'Also block @ben').click();
    await expect(page.getByText('Shared links stay public')).toBeVisible();
    await findButton(page, 'Block').click();

    await expect(page.getByText('No comments yet.')).toBeVisible();
    await expect(page.getByText('I know your street.')).toHaveCount(0);
    await expect(
      ben.call('POST', `/spots/${spot.id}/comments`, { text: 'Hello?' }),
    ).rejects.toThrow('spot_not_found');
  });

  await test.step('find both in Settings', async () => {
    await findButton(page, 'Back').click();
    await openSettings(page, 'My reports');
    await expect(page.getByRole('article')).toContainText(
      /Bullying or harassment.*He follows me home.*Waiting for review/,
    );
    await findButton(page, 'Back').click();
    await findButton(page, 'Blocked people').click();
    await expect(findButton(page, 'Unblock @ben')).toBeVisible();
    await findButton(page, 'Back').click();
  });

  await test.step('delete the account', async () => {
    await findButton(page, 'Delete account').click();
    await page.getByLabel('to confirm').fill(' @Trail_Ana ');
    await findButton(page, 'Delete my account').click();

    await expect(
      page.getByText('Your account has been deleted.'),
    ).toBeVisible();
    await expect(findButton(page, 'Send me a code')).toBeVisible();
    await expect(page.getByText('You were signed out.')).toBeHidden();
    await expect(ana.call('GET', '/me')).rejects.toThrow('401');
    expect(await (await fetch(spot.shareUrl)).text()).toContain('Spot removed');
  });
});

test('a spot reported from its sheet leaves the map, and both sheets close', async ({
  page,
  phone,
}) => {
  const ben = await createMember('ben');
  await ben.postSpot();
  await phone.launch({ member: await createMember('trail_ana') });
  await phone.moveMap({ center: LINCOLN_PARK, zoom: 14 });
  await page.getByTestId('pin-photo').click();

  await findButton(page, 'Spot options').click();
  await findButton(page, 'Report spot').click();
  await findButton(page, 'Shows where someone lives').click();
  await findButton(page, 'Send report').click();
  await findButton(page, 'Done').click();

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByTestId('pin-photo')).toHaveCount(0);
});

test("a block from a profile clears the user's pins, and Unblock restores them", async ({
  page,
  phone,
}) => {
  const ben = await createMember('ben');
  await ben.postSpot();
  await phone.launch({ member: await createMember('trail_ana') });
  await phone.moveMap({ center: LINCOLN_PARK, zoom: 14 });
  await page.getByTestId('pin-photo').click();
  await findButton(page, /^@ben/).click();

  await findButton(page, 'Profile options').click();
  await findButton(page, 'Block @ben').click();
  await findButton(page, 'Block').click();
  await expect(
    page.getByText('No spots here in this time range.'),
  ).toBeVisible();

  await openSettings(page, 'Blocked people');
  await findButton(page, 'Unblock @ben').click();
  await findButton(page, 'Unblock').click();
  await findButton(page, 'Go back').click();
  await findButton(page, 'Back').click();
  await openTab(page, 'Map');
  await expect(page.getByTestId('pin-photo')).toBeVisible();
});

test('Google creates an account, and Apple reaches it through the same address', async ({
  page,
  phone,
}) => {
  await phone.launch({ device: { socialEmail: 'ana@example.com' } });
  await findButton(page, 'Continue with Google').click();
  await submitProfile(page, 'trail_ana');
  await signOut(page);

  await findButton(page, 'Continue with Apple').click();

  await openTab(page, 'Profile');
  await expect(page.getByText('@trail_ana').first()).toBeVisible();
});

test("a queued capture waits through another user's session and posts for its owner", async ({
  page,
  phone,
}) => {
  const ana = await createMember('trail_ana');
  const ben = await createMember('ben');
  await phone.launch({ member: ana });
  await phone.setAirplaneMode(true);
  await takePhoto(page);
  await postFirstSpot(page);
  await signOut(page);
  await findButton(page, 'Send me a code').waitFor();
  await phone.setAirplaneMode(false);

  await signInWithCode(page, ben.email);
  await expect(
    page.getByText('No spots here in this time range.'),
  ).toBeVisible();
  await expect(page.getByText('1 spot waiting')).toHaveCount(0);
  await signOut(page);
  await signInWithCode(page, ana.email);

  await expect
    .poll(() => ana.call('GET', '/me'))
    .toMatchObject({ spotCount: 1 });
  expect(await ben.call('GET', '/me')).toMatchObject({ spotCount: 0 });
});

test('Download my data e-mails a link to a ZIP file', async ({
  page,
  phone,
}) => {
  const ana = await createMember('trail_ana');
  await phone.launch({ member: ana });
  await openSettings(page, 'Download my data');

  await findButton(page, 'E-mail me a link').click();

  const findLink = () =>
    readMail(ana.email)
      .at(-1)
      ?.body.match(/http\S+\/exports\/\S+/)?.[0] ?? '';
  await expect.poll(findLink).not.toBe('');
  const response = await fetch(findLink());
  expect(response.headers.get('content-type')).toBe('application/zip');
});

test('a profile photo from the camera is saved', async ({ page, phone }) => {
  const ana = await createMember('trail_ana');
  await phone.launch({ member: ana });
  await openTab(page, 'Profile');
  await findButton(page, 'Edit profile').click();

  await findButton(page, 'Take a profile photo').click();
  await findButton(page, 'Take photo').click();
  await findButton(page, 'Change profile photo').waitFor();
  await findButton(page, 'Save').click();

  await expect(findButton(page, 'Edit profile')).toBeVisible();
  expect(await ana.call('GET', '/me')).toMatchObject({
    photoUrl: expect.stringContaining('/media/'),
  });
});
