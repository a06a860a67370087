import { createMember, expect, queryDatabase, test } from './support';
import { signInWithCode, submitProfile } from './support/onboarding';

test('acceptance check 1: completing setup on a fresh install opens the empty map', async ({
  page,
  phone,
}) => {
  await phone.launch();

  await signInWithCode(page, 'ana@example.com');
  await submitProfile(page, 'trail_ana');

  await expect(
    page.getByText('No spots here in this time range.'),
  ).toBeVisible();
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
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByText('That took too long.')).toBeVisible({
    timeout: 25_000,
  });

  await phone.setDevice({ network: 'online' });
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByText('Check your e-mail')).toBeVisible();
});
