import type { Schemas } from '../src/api/types';
import { createMember, expect, LINCOLN_PARK, test } from './support';
import { postFirstSpot, takePhoto } from './support/capture';
import { findButton, openTab } from './support/locators';
import { signInWithCode, submitProfile } from './support/onboarding';
import { openSettings } from './support/settings';

const TRAIL = Array.from({ length: 12 }, (_, index) => ({
  lat: 41.9 + index / 500,
  lng: LINCOLN_PARK.lng,
}));

test('a first day, from install to the first follower', async ({
  page,
  phone,
}) => {
  const ben = await createMember('ben');
  await phone.launch({
    device: {
      map: 'available',
      cameraPermission: 'requestable',
      locationPermission: 'requestable',
      microphonePermission: 'requestable',
      notificationsPermission: 'requestable',
    },
  });
  await signInWithCode(page, 'ana@example.com');
  await submitProfile(page, 'trail_ana');

  await findButton(page, 'Post a spot').click();
  await findButton(page, 'Continue').click();
  await findButton(page, 'Take photo').click();
  await page.getByLabel('Caption').fill('My first spot');
  const { items } = await ben.call<Schemas['UserPage']>(
    'GET',
    '/users/search?q=trail',
  );
  await ben.call('POST', `/users/${items[0]?.id}/follow`);
  await postFirstSpot(page);
  await expect(page.getByTestId('pin-photo')).toBeVisible();

  await openTab(page, 'Profile');
  await findButton(page, '1 follower').click();

  await expect(findButton(page, 'Follow @ben')).toBeVisible();
});

test('a weekend offline: 12 captures survive a restart and post once, where they were taken', async ({
  page,
  phone,
}) => {
  test.slow();
  const ana = await createMember('trail_ana');
  await phone.launch({ member: ana, device: { network: 'offline' } });

  for (const [index, position] of TRAIL.entries()) {
    if (index === TRAIL.length / 2) {
      await phone.restart();
    }
    await phone.setDevice({ position });
    await takePhoto(page);
    await (index === 0
      ? postFirstSpot(page)
      : findButton(page, 'Post').click());
    await page.getByText(new RegExp(`^${index + 1} spots? waiting`)).waitFor();
  }
  await phone.setDevice({ position: LINCOLN_PARK, network: 'online' });

  await expect
    .poll(() => phone.listFileNames(), { timeout: 120_000 })
    .toEqual([]);
  expect((await ana.listSpots()).toReversed()).toMatchObject(TRAIL);
});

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

    await expect(page.getByText('No comments to show.')).toBeVisible();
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
