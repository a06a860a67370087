import { createMember, expect, queryDatabase, readMail, test } from './support';
import { findButton, openTab } from './support/locators';
import { findEmptyMapMessage } from './support/map';
import { signInWithCode, submitProfile } from './support/onboarding';
import { openSettings, signOut } from './support/settings';

test('acceptance check 1: completing setup on a fresh install opens the empty map', async ({
  page,
  phone,
}) => {
  await phone.launch();

  await signInWithCode(page, 'ana@example.com');
  await submitProfile(page, 'trail_ana');

  await expect(findEmptyMapMessage(page)).toBeVisible();
});

test('acceptance check 12: the handle "Trail_Ana" is rejected as taken', async ({
  page,
  phone,
}) => {
  await createMember('trail_ana');
  await phone.launch();

  await signInWithCode(page, 'second@example.com');
  await submitProfile(page, 'Trail_Ana');

  await expect(page.getByText('@trail_ana is taken.')).toBeVisible();
  expect(await queryDatabase('SELECT handle FROM users')).toHaveLength(1);
});

test('a returning member stays signed in after a restart', async ({
  page,
  phone,
}) => {
  const ana = await createMember('trail_ana');
  await phone.launch();
  await signInWithCode(page, ana.email);
  await page.getByRole('tab', { name: 'Map' }).waitFor();

  await phone.restart();

  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();
});

test('a revoked token returns to sign-in', async ({ page, phone }) => {
  const ana = await createMember('trail_ana');
  await ana.call('DELETE', '/auth/session');

  await phone.launch({ member: ana });

  await expect(page.getByText('You were signed out.')).toBeVisible();
});

test('a call without an answer times out and can be retried', async ({
  page,
  phone,
}) => {
  await phone.launch({ device: { network: 'unresponsive' } });
  await page.getByLabel('E-mail address').fill('ana@example.com');
  await findButton(page, 'Send me a code').click();
  await expect(page.getByText('That took too long.')).toBeVisible({
    timeout: 25_000,
  });

  await phone.setDevice({ network: 'online' });
  await findButton(page, 'Retry').click();

  await expect(page.getByText('Check your e-mail')).toBeVisible();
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

test('submitting an empty profile focuses the handle', async ({
  page,
  phone,
}) => {
  await phone.launch();
  await signInWithCode(page, 'ana@example.com');

  await findButton(page, 'Open the map').click();

  await expect(page.getByLabel('Handle')).toBeFocused();
});
