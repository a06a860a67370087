import {
  createMember,
  expect,
  queryDatabase,
  signInSeededMember,
  test,
} from '../support';
import { postFirstSpot, takePhoto } from '../support/capture';
import { findButton } from '../support/locators';
import { openSettings } from '../support/settings';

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

test('notification permission', async ({ page, phone, saveScreenshot }) => {
  await phone.launch({
    member: await signInSeededMember('trail_ana'),
    device: { notificationsPermission: 'requestable' },
  });
  await openSettings(page);
  await findButton(page, 'Allow notifications').waitFor();
  await saveScreenshot('settings-push-not-asked');
});

for (const { network, state } of [
  { network: 'unresponsive', state: 'loading' },
  { network: 'unreachable', state: 'error' },
] as const) {
  test(`account: ${state}`, async ({ page, phone, saveScreenshot }) => {
    await phone.launch({
      member: await signInSeededMember('trail_ana'),
      device: { network, map: 'blank' },
    });
    await openSettings(page);
    await saveScreenshot(`settings-${state}`);

    await findButton(page, 'Download my data').click();
    await saveScreenshot(`settings-export-${state}`);

    await findButton(page, 'Back').click();
    await findButton(page, 'Delete account').click();
    await saveScreenshot(`settings-deletion-${state}`);
  });
}

test('offline', async ({ page, phone, saveScreenshot }) => {
  await phone.launch({ member: await signInSeededMember('trail_ana') });
  await takePhoto(page);
  await phone.setAirplaneMode(true);
  await postFirstSpot(page);
  await openSettings(page, 'Sign out');
  await page.getByText("1 spot hasn't posted yet.").waitFor();
  await saveScreenshot('settings-sign-out-with-queue');

  await findButton(page, 'Cancel').click();
  await findButton(page, 'Delete account').click();
  await page.getByText('You lose 1 spot').waitFor();
  await saveScreenshot('settings-deletion-offline');
});

test('export without an address', async ({ page, phone, saveScreenshot }) => {
  const member = await createMember('newcomer');
  await queryDatabase('UPDATE accounts SET email = NULL WHERE email = $1', [
    member.email,
  ]);
  await phone.launch({ member });
  await openSettings(page, 'Download my data');
  await page.getByText('Your account has no e-mail address.').waitFor();
  await saveScreenshot('settings-export-no-address');
});
