import { createMember, expect, signInSeededMember, test } from '../support';
import { findButton } from '../support/locators';
import { openSettings } from '../support/settings';

const LONGEST_HANDLE = 'wandering_mammoth.ww';

test('settings', async ({ page, phone, saveScreenshot }) => {
  await phone.launch({ member: await signInSeededMember('trail_ana') });
  await openSettings(page);
  await expect(page.getByRole('switch')).toBeChecked();
  await saveScreenshot('settings');

  await phone.setForeground(false);
  await phone.setDevice({ notificationsPermission: 'denied' });
  await phone.setForeground(true);
  await findButton(page, 'Open phone settings').waitFor();
  await saveScreenshot('settings-push-denied');

  await page.getByRole('switch').click();
  await findButton(page, 'Sign out').click();
  await page.getByText('Sign out?').waitFor();
  await saveScreenshot('settings-sign-out');
  await findButton(page, 'Cancel').click();

  await findButton(page, 'Download my data').click();
  await findButton(page, 'E-mail me a link').waitFor();
  await saveScreenshot('settings-export');
  await findButton(page, 'E-mail me a link').click();
  await findButton(page, 'Done').waitFor();
  await saveScreenshot('settings-export-requested');
  await findButton(page, 'Done').click();

  await findButton(page, 'Delete account').click();
  await findButton(page, 'Delete my account').waitFor();
  await saveScreenshot('settings-deletion');
  await page.getByLabel('to confirm').fill('trail_an');
  await findButton(page, 'Delete my account').click();
  await page.getByText('to delete your account').waitFor();
  await saveScreenshot('settings-deletion-invalid');
});

test('report and block', async ({ page, phone, saveScreenshot }) => {
  const ana = await signInSeededMember('trail_ana');
  const author = await createMember(LONGEST_HANDLE, {
    displayName: 'Wilhelmina Montgomery-Featherstonehaughs',
  });
  const spot = await author.postSpot({ caption: 'Guess who lives here.' });
  await phone.launch({ member: ana, link: spot.shareUrl });
  await findButton(page, 'Spot options').click();
  await findButton(page, 'Report spot').waitFor();
  await saveScreenshot('safety-menu');

  await findButton(page, 'Report spot').click();
  await findButton(page, 'Something else').waitFor();
  await saveScreenshot('safety-report-reasons');

  await findButton(page, 'Shows where someone lives').click();
  await page.getByLabel('Note').fill("That's my front door.");
  await saveScreenshot('safety-report-note');

  await findButton(page, 'Send report').click();
  await findButton(page, 'Done').waitFor();
  await saveScreenshot('safety-report-sent');

  await findButton(page, /^Also block/).click();
  await findButton(page, 'Block').waitFor();
  await saveScreenshot('safety-block');

  await findButton(page, 'Block').click();
  await page.getByText('You blocked').waitFor();
  await openSettings(page, 'My reports');
  await page.getByText('We removed it').waitFor();
  await page.getByText('You blocked').waitFor({ state: 'hidden' });
  await saveScreenshot('safety-reports');

  await findButton(page, 'Back').click();
  await findButton(page, 'Blocked people').click();
  await findButton(page, `Unblock @${LONGEST_HANDLE}`).waitFor();
  await saveScreenshot('safety-blocked');
});

for (const [name, rowLabel, emptyText] of [
  ['reports', 'My reports', "You haven't reported anything."],
  ['blocked', 'Blocked people', "You haven't blocked anyone."],
]) {
  test(`${name} states`, async ({ page, phone, saveScreenshot }) => {
    await phone.launch({ member: await signInSeededMember('slowsam') });
    await openSettings(page);
    await phone.setDevice({ network: 'unreachable' });
    await findButton(page, rowLabel).click();
    await findButton(page, 'Retry').waitFor();
    await saveScreenshot(`safety-${name}-error`);

    await phone.setDevice({ network: 'slow' });
    await findButton(page, 'Retry').click();
    await saveScreenshot(`safety-${name}-loading`);

    await page.getByText(emptyText).waitFor();
    await saveScreenshot(`safety-${name}-empty`);
  });
}
