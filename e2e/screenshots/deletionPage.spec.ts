import { API_URL, createMember, expect, test, waitForCode } from '../support';
import { findButton } from '../support/locators';

test('deletion page', async ({ page, saveScreenshot }) => {
  await createMember('leaving');
  await page.goto(`${API_URL}/delete-account`);
  await saveScreenshot('deletion-page-email');

  await page.getByLabel('E-mail address').fill('leaving');
  await findButton(page, 'Send code').click();
  await page.getByRole('alert').waitFor();
  await saveScreenshot('deletion-page-email-invalid');

  await page.getByLabel('E-mail address').fill('leaving@example.com');
  await findButton(page, 'Send code').click();
  await page.getByLabel('Code').fill('000000');
  await findButton(page, 'Delete my account').click();
  await page.getByRole('alert').waitFor();
  await saveScreenshot('deletion-page-code-incorrect');

  await findButton(page, 'Send a new code').click();
  await expect(page.getByRole('alert')).toBeHidden();
  await saveScreenshot('deletion-page-code');

  await page.getByLabel('Code').fill(await waitForCode('leaving@example.com'));
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading')).toHaveText('Account deleted');
  await saveScreenshot('deletion-page-deleted');
});
