import type { Page } from '@playwright/test';
import {
  createMember,
  expect,
  LINCOLN_PARK,
  queryDatabase,
  signInSeededMember,
  test,
} from '../support';
import { findButton, openTab } from '../support/locators';

const LONGEST_HANDLE = 'wandering_mammoth.ww';
const LONGEST_NAME = 'Wilhelmina Montgomery-Featherstonehaughs';
const RIGHT_TO_LEFT_TEXT = 'مكان رائع، سأزوره في نهاية الأسبوع!';
const LARGEST_COUNT = 1_234_567;
const OPEN_OCEAN = { lat: -35.123456, lng: -140.654321 };

function buildText(length: number): string {
  return 'The path follows the river for an hour before it climbs. '
    .repeat(10)
    .slice(0, length - 1)
    .concat('!');
}

async function scrollDown(page: Page, distance: number): Promise<void> {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, distance);
}

test('spot sheet', async ({ page, phone, saveScreenshot }) => {
  const ana = await signInSeededMember('trail_ana');
  const theo = await signInSeededMember('birdlines');
  const spot = await ana.postSpot({
    photoName: 'red_panda',
    caption: 'Breakfast in the treetops. Worth the early start.',
  });
  await theo.call('POST', `/spots/${spot.id}/comments`, {
    text: "Adding this to Sunday's walk.",
  });
  await phone.launch({ member: ana });
  await phone.moveMap({ center: LINCOLN_PARK, zoom: 14 });
  await findButton(page, /spots here/)
    .first()
    .click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Photo spot/ })
    .first()
    .click();
  await findButton(page, /^Like/).click();
  await page.getByText("Adding this to Sunday's walk.").waitFor();
  await saveScreenshot('spot-sheet');

  await findButton(page, 'Spot options').click();
  await saveScreenshot('spot-menu');
  await findButton(page, 'Delete spot').click();
  await page.getByText('Delete this spot?').waitFor();
  await saveScreenshot('spot-delete');
  await findButton(page, 'Cancel').click();

  await findButton(page, 'Open photo full screen').click();
  await saveScreenshot('spot-photo-viewer');
});

test('spot detail', async ({ page, phone, saveScreenshot }) => {
  const ana = await signInSeededMember('trail_ana');
  const theo = await signInSeededMember('birdlines');
  const spot = await theo.postSpot({
    mediaType: 'video',
    caption: 'The whole family out before sunrise.',
  });
  await phone.launch({ member: ana, link: spot.shareUrl });
  await page.getByText('No comments yet.').waitFor();
  await saveScreenshot('spot-video');

  await phone.setAirplaneMode(true);
  await page.getByLabel('Add a comment').fill('Where did you stand for this?');
  await findButton(page, 'Send').click();
  await page.getByText("Can't reach Hereabouts").waitFor();
  await saveScreenshot('spot-offline');

  await phone.setDevice({ network: 'unresponsive' });
  await phone.restart(spot.shareUrl);
  await saveScreenshot('spot-loading');

  await phone.setDevice({ network: 'unreachable' });
  await phone.restart(spot.shareUrl);
  await page.getByText("Couldn't load this").waitFor();
  await saveScreenshot('spot-error');

  await theo.call('DELETE', `/spots/${spot.id}`);
  await phone.setDevice({ network: 'online' });
  await phone.restart(spot.shareUrl);
  await page.getByText('Spot removed').waitFor();
  await saveScreenshot('spot-removed');
});

test('failed parts of a spot', async ({
  page,
  phone,
  saveScreenshot,
  consoleErrors,
}) => {
  const ana = await signInSeededMember('trail_ana');
  const author = await createMember('newcomer');
  const spot = await author.postSpot();
  consoleErrors.allow(/ERR_FAILED/);
  await page.route(spot.mediaUrl, route => route.abort());
  await page.route('**/comments', route => route.abort());
  await phone.launch({ member: ana, link: spot.shareUrl });
  await page.getByText("Couldn't load the photo").waitFor();
  await saveScreenshot('spot-parts-failed');

  await author.call('POST', `/users/${ana.id}/block`);
  await findButton(page, /^@newcomer/).click();
  await page.getByText("This account isn't available.").waitFor();
  await saveScreenshot('profile-unavailable');
});

test('profiles', async ({ page, phone, saveScreenshot }) => {
  await phone.launch({ member: await signInSeededMember('trail_ana') });
  await openTab(page, 'Profile');
  await findButton(page, /^Photo spot/)
    .first()
    .waitFor();
  await saveScreenshot('profile');

  await openTab(page, 'Feed');
  await page.getByRole('article').first().waitFor();
  await scrollDown(page, 256);
  await saveScreenshot('profile-feed');

  await scrollDown(page, -256);
  await findButton(page, /followers$/).click();
  await findButton(page, 'Follow @travel_light').waitFor();
  await saveScreenshot('profile-followers');

  await findButton(page, /^Travel Light/).click();
  await findButton(page, 'Profile options').waitFor();
  await saveScreenshot('profile-other');

  await findButton(page, /^\d+ spots$/).click();
  await saveScreenshot('profile-spots');
});

test('search and notifications', async ({ page, phone, saveScreenshot }) => {
  await phone.launch({
    member: await signInSeededMember('trail_ana'),
    device: { notificationsPermission: 'requestable' },
  });
  await openTab(page, 'Search');
  await saveScreenshot('search-start');

  const searchField = page.getByRole('searchbox');
  await searchField.fill('tra');
  await searchField.press('Enter');
  await findButton(page, 'Follow @travel_light').waitFor();
  await saveScreenshot('search-results');

  await searchField.fill('zebra');
  await searchField.press('Enter');
  await page.getByText('No one found').waitFor();
  await saveScreenshot('search-empty');

  await findButton(page, 'Clear search').click();
  await saveScreenshot('search-recent');

  await openTab(page, 'Notifications');
  await page.getByText('Today').last().waitFor();
  await saveScreenshot('notifications-permission');
  await findButton(page, 'Turn on').click();
  await saveScreenshot('notifications');

  await phone.setAirplaneMode(true);
  await saveScreenshot('notifications-offline');
});

test('empty lists', async ({ page, phone, saveScreenshot }) => {
  await phone.launch({
    member: await createMember('newcomer', { displayName: 'Nia Brooks' }),
  });
  await openTab(page, 'Notifications');
  await page.getByText('Likes and comments on your spots').waitFor();
  await saveScreenshot('notifications-empty');

  await openTab(page, 'Profile');
  await page.getByText('Take your first').waitFor();
  await saveScreenshot('profile-empty');

  await openTab(page, 'Feed');
  await page.getByText('Follow people to see their spots.').waitFor();
  await saveScreenshot('profile-feed-empty');

  await findButton(page, '0 followers').click();
  await page.getByText('No followers yet.').waitFor();
  await saveScreenshot('profile-followers-empty');
});

for (const { network, state } of [
  { network: 'unresponsive', state: 'loading' },
  { network: 'unreachable', state: 'error' },
] as const) {
  test(`lists: ${state}`, async ({ page, phone, saveScreenshot }) => {
    await phone.launch({
      member: await signInSeededMember('trail_ana'),
      device: { network },
    });
    await openTab(page, 'Notifications');
    await saveScreenshot(`notifications-${state}`);

    await openTab(page, 'Profile');
    await saveScreenshot(`profile-${state}`);

    await openTab(page, 'Search');
    await page.getByRole('searchbox').fill('tra');
    await saveScreenshot(`search-${state}`);
  });
}

test('longest content', async ({ page, phone, saveScreenshot }) => {
  const ana = await signInSeededMember('trail_ana');
  const author = await createMember(LONGEST_HANDLE, {
    displayName: LONGEST_NAME,
    bio: buildText(160),
  });
  const spot = await author.postSpot({
    photoName: 'dolphin',
    caption: buildText(200),
    capturedAt: new Date(Date.now() - 3 * 24 * 3600_000).toISOString(),
    ...OPEN_OCEAN,
  });
  const ownSpot = await ana.postSpot();
  for (const text of [buildText(500), RIGHT_TO_LEFT_TEXT]) {
    await author.call('POST', `/spots/${spot.id}/comments`, { text });
    await author.call('POST', `/spots/${ownSpot.id}/comments`, { text });
  }
  await queryDatabase(
    'UPDATE spots SET like_count = $2, dislike_count = $2, comment_count = $2 WHERE id = $1',
    [spot.id, LARGEST_COUNT],
  );
  await queryDatabase(
    'UPDATE users SET spot_count = $2, follower_count = $2, following_count = $2 WHERE id = $1',
    [author.id, LARGEST_COUNT],
  );

  await phone.launch({ member: ana, link: spot.shareUrl });
  await page.getByText(RIGHT_TO_LEFT_TEXT).waitFor();
  await saveScreenshot('spot-longest');
  await page.getByLabel('Add a comment').fill(buildText(503));
  await expect(findButton(page, 'Send')).toBeDisabled();
  await scrollDown(page, 420);
  await saveScreenshot('spot-longest-comments');

  await findButton(page, `Profile of @${LONGEST_HANDLE}`).first().click();
  await page.getByText(LONGEST_NAME).waitFor();
  await saveScreenshot('profile-longest');

  await phone.restart();
  await openTab(page, 'Notifications');
  await saveScreenshot('notifications-longest');
  await openTab(page, 'Search');
  await page.getByRole('searchbox').fill('wa');
  await page.getByText(LONGEST_NAME).waitFor();
  await saveScreenshot('search-longest');
});
