import { expect, signInSeededMember, test } from '../support';
import { findButton, openTab } from '../support/locators';
import { requestCode, signInWithCode } from '../support/onboarding';

test('sign-in', async ({ page, phone, saveScreenshot }) => {
  await phone.launch();
  await page.getByText('Free. No ads. No ranking.').waitFor();
  await saveScreenshot('sign-in');

  await page.getByLabel('E-mail address').fill('ana@example');
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByText('Enter an e-mail address')).toBeVisible();
  await saveScreenshot('sign-in-invalid');

  await phone.setDevice({ network: 'unreachable' });
  await page.getByLabel('E-mail address').fill('ana@example.com');
  await findButton(page, 'Send me a code').click();
  await findButton(page, 'Retry').waitFor();
  await saveScreenshot('sign-in-failed');

  await phone.setDevice({ network: 'online' });
  await page.getByLabel('E-mail address').clear();
  await requestCode(page, 'ana@example.com');
  await page.getByLabel('Sign-in code').fill('481');
  await saveScreenshot('sign-in-code');

  await page.getByLabel('Sign-in code').fill('481000');
  await expect(page.getByText("That code isn't right.")).toBeVisible();
  await saveScreenshot('sign-in-code-wrong');

  await findButton(page, 'Resend code').hover({ timeout: 40_000 });
  await saveScreenshot('sign-in-code-resend');

  await findButton(page, 'Resend code').click();
  await page.getByText('We sent you a new code.').waitFor();
  await saveScreenshot('sign-in-code-resent');

  await phone.setDevice({ network: 'unreachable' });
  await page.getByLabel('Sign-in code').fill('481000');
  await findButton(page, 'Retry').waitFor();
  await saveScreenshot('sign-in-code-failed');
});

test('expired session', async ({ page, phone, saveScreenshot }) => {
  const member = await signInSeededMember('trail_ana');
  await member.call('DELETE', '/auth/session');
  await phone.launch({ member });
  await page.getByText('You were signed out.').waitFor();
  await saveScreenshot('sign-in-expired');
});

test('profile setup', async ({ page, phone, saveScreenshot }) => {
  await phone.launch();
  await signInWithCode(page, 'newcomer@example.com');
  await page.getByText('Set up your profile').waitFor();
  await saveScreenshot('setup-empty');

  await page.getByLabel('Handle').fill('Trail_Ana');
  await page.getByRole('button', { name: 'Open the map' }).click();
  await expect(page.getByText('@trail_ana is taken.')).toBeVisible();
  await saveScreenshot('setup-invalid');

  await page.getByLabel('Display name').fill('Ana');
  await page.getByLabel('Bio').fill('Old stones, long walks, early light.');
  await page.getByRole('checkbox').click();
  await page.getByLabel('Handle').fill('ana_outdoors');
  await expect(page.getByText('@ana_outdoors is available')).toBeVisible();
  await saveScreenshot('setup-complete');

  await phone.setDevice({ network: 'unreachable' });
  await findButton(page, 'Open the map').click();
  await expect(findButton(page, 'Retry')).toBeInViewport({ ratio: 1 });
  await saveScreenshot('setup-failed');
});

test('suspended account', async ({ page, phone, saveScreenshot }) => {
  await page.route('**/auth/social', route =>
    route.fulfill({
      status: 403,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { code: 'account_suspended', message: 'the account is suspended' },
    }),
  );
  await phone.launch();
  await findButton(page, 'Continue with Google').click();
  await findButton(page, 'Contact us').scrollIntoViewIfNeeded();
  await saveScreenshot('sign-in-suspended');
});

test('edit profile', async ({ page, phone, saveScreenshot }) => {
  await phone.launch({ member: await signInSeededMember('trail_ana') });
  await openTab(page, 'Profile');
  await findButton(page, 'Edit profile').click();
  await findButton(page, 'Save').waitFor();
  await saveScreenshot('edit-profile');

  await findButton(page, 'Change profile photo').click();
  await findButton(page, 'Remove photo').waitFor();
  await saveScreenshot('edit-profile-photo-menu');

  await findButton(page, 'Remove photo').click();
  await page.getByLabel('Handle').fill('ana outdoors');
  await page.getByText('Use only letters').waitFor();
  await saveScreenshot('edit-profile-invalid');

  await page.getByLabel('Handle').fill('ana_outdoors');
  await page.getByText('@ana_outdoors is available').waitFor();
  await findButton(page, 'Back').click();
  await findButton(page, 'Keep editing').waitFor();
  await saveScreenshot('edit-profile-discard');

  await findButton(page, 'Keep editing').click();
  await phone.setDevice({ network: 'unreachable' });
  await findButton(page, 'Save').click();
  await expect(findButton(page, 'Retry')).toBeInViewport({ ratio: 1 });
  await saveScreenshot('edit-profile-failed');

  await phone.setDevice({ network: 'online' });
  await findButton(page, 'Retry').click();
  await findButton(page, 'Edit profile').click();
  await page.getByText('You can change your handle again on').waitFor();
  await saveScreenshot('edit-profile-handle-locked');
});

test('edit profile without the account', async ({
  page,
  phone,
  saveScreenshot,
}) => {
  const ana = await signInSeededMember('trail_ana');
  const spot = await ana.postSpot();
  await page.route('**/me', () => {});
  // The Profile tab offers Edit profile only once the account has loaded; the public profile does not wait.
  await phone.launch({ member: ana, link: spot.shareUrl });
  await findButton(page, /^@trail_ana/).click();
  await findButton(page, 'Edit profile').click();
  await page.getByRole('progressbar').waitFor();
  await saveScreenshot('edit-profile-loading');

  await page.getByText("Couldn't load this").waitFor();
  await saveScreenshot('edit-profile-error');
});
