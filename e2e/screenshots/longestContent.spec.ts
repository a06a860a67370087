import {
  createMember,
  expect,
  queryDatabase,
  signInSeededMember,
  test,
} from '../support';
import { findButton, openTab } from '../support/locators';
import { scrollDown } from '../support/scrolling';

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

  await ana.call('POST', `/users/${author.id}/follow`);
  await openTab(page, 'Profile');
  await openTab(page, 'Feed');
  await page.getByRole('article').first().waitFor();
  await scrollDown(page, 256);
  await saveScreenshot('profile-feed-longest');
});
