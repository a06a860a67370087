import { expect, test } from '../support';
import { requestCode, signInWithCode } from '../support/onboarding';

test('sign-in', async ({ page, phone, saveScreenshot }) => {
  await phone.launch();
  await page.getByText('Free. No ads. No ranking.').waitFor();
  await saveScreenshot('sign-in');

  await page.getByLabel('E-mail address').fill('ana@example');
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByText('Enter an e-mail address')).toBeVisible();
  await saveScreenshot('sign-in-invalid');

  await requestCode(page, 'ana@example.com');
  await page.getByLabel('Sign-in code').fill('481');
  await saveScreenshot('sign-in-code');

  await page.getByLabel('Sign-in code').fill('481000');
  await expect(page.getByText("That code isn't right.")).toBeVisible();
  await saveScreenshot('sign-in-code-wrong');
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
});
