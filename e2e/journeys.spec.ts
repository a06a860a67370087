import type { Schemas } from '../src/api/types';
import { createMember, expect, LINCOLN_PARK, test } from './support';
import { postFirstSpot, takePhoto } from './support/capture';
import { findButton, openTab } from './support/locators';
import { signInWithCode, submitProfile } from './support/onboarding';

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
  const { items } = await ana.call<Schemas['SpotPage']>(
    'GET',
    `/users/${ana.id}/spots`,
  );
  expect(items.toReversed()).toMatchObject(TRAIL);
});
