import {
  createMember,
  expect,
  signInSeededMember,
  test,
  waitForCode,
  type Phone,
} from '../support';
import { findButton, openTab } from '../support/locators';
import { requestCode, signInWithCode } from '../support/onboarding';
import { openSettings } from '../support/settings';

/** Presses a form's button while the server does not answer. */
async function submitWithoutResponse(phone: Phone, buttonName: string) {
  await phone.setDevice({ network: 'unresponsive' });
  await findButton(phone.page, buttonName).click();
  await expect(findButton(phone.page, buttonName)).toBeDisabled();
}

async function openOthersSpot(phone: Phone) {
  const author = await createMember('newcomer', { displayName: 'Nia Brooks' });
  const spot = await author.postSpot({ caption: 'Morning on the pond.' });
  const member = await signInSeededMember('trail_ana');
  await phone.launch({ member, link: spot.shareUrl });
  await phone.page.getByText('No comments yet.').waitFor();
}

test('e-mail address', async ({ page, phone, saveScreenshot }) => {
  await phone.launch();
  await page.getByLabel('E-mail address').fill('ana@example.com');
  await submitWithoutResponse(phone, 'Send me a code');
  await saveScreenshot('sign-in-submitting');
});

test('code', async ({ page, phone, saveScreenshot }) => {
  await phone.launch();
  await requestCode(page, 'ana@example.com');
  const code = await waitForCode('ana@example.com');
  await phone.setDevice({ network: 'unresponsive' });
  await page.getByLabel('Sign-in code').fill(code);
  await findButton(page, 'Continue').scrollIntoViewIfNeeded();
  await saveScreenshot('sign-in-code-submitting');
});

test('profile setup', async ({ page, phone, saveScreenshot }) => {
  await phone.launch();
  await signInWithCode(page, 'newcomer@example.com');
  await page.getByLabel('Handle').fill('ana_outdoors');
  await page.getByLabel('Display name').fill('Ana');
  await page.getByRole('checkbox').click();
  await page.getByText('@ana_outdoors is available').waitFor();
  await submitWithoutResponse(phone, 'Open the map');
  await saveScreenshot('setup-submitting');
});

test('edit profile', async ({ page, phone, saveScreenshot }) => {
  await phone.launch({ member: await signInSeededMember('trail_ana') });
  await openTab(page, 'Profile');
  await findButton(page, 'Edit profile').click();
  await page.getByLabel('Bio').fill('Old stones and long walks.');
  await submitWithoutResponse(phone, 'Save');
  await saveScreenshot('edit-profile-submitting');
});

test('comment', async ({ page, phone, saveScreenshot }) => {
  await openOthersSpot(phone);
  await page.getByLabel('Add a comment').fill('Where did you stand?');
  await phone.setDevice({ network: 'unresponsive' });
  await findButton(page, 'Send').click();
  await expect(findButton(page, 'Send')).toBeHidden();
  await saveScreenshot('spot-comment-submitting');
});

test('report', async ({ page, phone, saveScreenshot }) => {
  await openOthersSpot(phone);
  await findButton(page, 'Spot options').click();
  await findButton(page, 'Report spot').click();
  await findButton(page, 'Spam or a scam').click();
  await submitWithoutResponse(phone, 'Send report');
  await saveScreenshot('safety-report-submitting');

  await findButton(page, 'Retry').waitFor();
  await saveScreenshot('safety-report-failed');
});

test('block', async ({ page, phone, saveScreenshot }) => {
  await openOthersSpot(phone);
  await findButton(page, 'Spot options').click();
  await findButton(page, 'Block @newcomer').click();
  await submitWithoutResponse(phone, 'Block');
  await saveScreenshot('safety-block-submitting');

  await expect(findButton(page, 'Block')).toBeEnabled();
  await saveScreenshot('safety-block-failed');
});

test('export', async ({ page, phone, saveScreenshot }) => {
  await phone.launch({ member: await signInSeededMember('trail_ana') });
  await openSettings(page, 'Download my data');
  await findButton(page, 'E-mail me a link').waitFor();
  await submitWithoutResponse(phone, 'E-mail me a link');
  await saveScreenshot('settings-export-submitting');

  await expect(findButton(page, 'Retry')).toBeInViewport({ ratio: 1 });
  await saveScreenshot('settings-export-failed');
});

test('account deletion', async ({ page, phone, saveScreenshot }) => {
  await phone.launch({ member: await signInSeededMember('trail_ana') });
  await openSettings(page, 'Delete account');
  await page.getByLabel('to confirm').fill('trail_ana');
  await submitWithoutResponse(phone, 'Delete my account');
  await saveScreenshot('settings-deletion-submitting');

  await expect(findButton(page, 'Delete my account')).toBeEnabled();
  await expect(findButton(page, 'Delete my account')).toBeInViewport({
    ratio: 1,
  });
  await saveScreenshot('settings-deletion-failed');
});
