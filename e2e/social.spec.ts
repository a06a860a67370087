import type { Page } from '@playwright/test';
import { createMember, expect, readPushes, test } from './support';
import { findButton, openTab } from './support/locators';
import {
  launchPushRecipient,
  waitForLocalNotifications,
} from './support/pushes';

async function confirmDeletion(page: Page, menuItem: string): Promise<void> {
  await findButton(page, menuItem).click();
  await findButton(page, 'Delete').click();
}

test('acceptance check 8: Like then Dislike leaves one dislike, one notification and one push', async ({
  page,
  phone,
  secondPhone,
}) => {
  const ana = await createMember('trail_ana');
  const ben = await createMember('ben');
  const spot = await ben.postSpot();
  const benPage = secondPhone.page;
  await launchPushRecipient(secondPhone, ben);
  await openTab(benPage, 'Notifications');
  await expect(benPage.getByText('Likes and comments on your')).toBeVisible();
  await openTab(benPage, 'Search');
  await phone.launch({ member: ana, link: spot.shareUrl });

  await findButton(page, 'Like, 0 likes').click();
  await findButton(page, 'Dislike, 0 dislikes').click();

  await expect(findButton(page, 'Like, 0 likes')).toBeVisible();
  await expect(findButton(page, 'Remove dislike, 1 dislike')).toBeVisible();
  await expect
    .poll(() => ben.call('GET', `/spots/${spot.id}`))
    .toMatchObject({ likeCount: 0, dislikeCount: 1 });
  expect(await waitForLocalNotifications(secondPhone)).toMatchObject([
    { body: 'Liked your spot.' },
  ]);
  expect(readPushes(ben.id)).toHaveLength(1);
  await openTab(benPage, 'Notifications, 1 unread');
  await expect(findButton(benPage, /@trail_ana liked your spot/)).toHaveCount(
    1,
  );
  await expect(
    benPage.getByRole('tab', { name: 'Notifications', exact: true }),
  ).toBeVisible();
});

test('acceptance check 9: following a search result raises both counts and fills the feed', async ({
  page,
  phone,
  secondPhone,
}) => {
  const ana = await createMember('trail_ana', { displayName: 'Ana' });
  const ben = await createMember('ben');
  await ana.postSpot({ caption: 'The older spot' });
  await phone.launch({ member: ben });

  await openTab(page, 'Search');
  await page.getByRole('searchbox').fill('tra');
  await findButton(page, 'Follow @trail_ana').click();
  await expect(findButton(page, 'Following @trail_ana')).toBeVisible();
  await openTab(page, 'Profile');
  await expect(findButton(page, '1 following')).toBeVisible();

  await secondPhone.launch({ member: ana });
  await openTab(secondPhone.page, 'Profile');
  await findButton(secondPhone.page, '1 follower').click();
  await expect(findButton(secondPhone.page, 'Follow @ben')).toBeVisible();

  await ana.postSpot({ caption: 'The new spot' });
  await openTab(page, 'Feed');
  await expect(page.getByRole('article')).toContainText([
    'The new spot',
    'The older spot',
  ]);
});

test('acceptance check 10: a shared link works signed out until the owner deletes the spot', async ({
  page,
  phone,
  secondPhone,
}) => {
  const ana = await createMember('trail_ana');
  const spot = await ana.postSpot();
  await phone.launch({ member: ana });
  await openTab(page, 'Profile');
  await findButton(page, /^Photo spot,/).click();
  await findButton(page, 'Share').click();
  await findButton(page, 'Done').click();
  const [sharedUrl = ''] = (await phone.readLog()).sharedUrls;

  const browserPage = secondPhone.page;
  await browserPage.goto(sharedUrl);
  await expect(browserPage.getByText('@trail_ana').first()).toBeVisible();
  await expect(
    browserPage.locator(`img[src="${spot.mediaUrl}"]`),
  ).toHaveJSProperty('naturalWidth', spot.width);

  await findButton(page, 'Spot options').click();
  await confirmDeletion(page, 'Delete spot');
  await expect(page.getByText('Your spots will show here.')).toBeVisible();
  await expect(findButton(page, '0 spots')).toBeVisible();

  await browserPage.reload();
  await expect(
    browserPage.getByRole('heading', { name: 'Spot removed' }),
  ).toBeVisible();
});

test('a comment reaches the owner as text, who opens it from the push and deletes it', async ({
  page,
  phone,
  secondPhone,
}) => {
  const commentText = '<b>Which trail</b> & where?';
  const ana = await createMember('trail_ana');
  const ben = await createMember('ben');
  const spot = await ben.postSpot();
  const benPage = secondPhone.page;
  await launchPushRecipient(secondPhone, ben);
  await phone.launch({ member: ana, link: spot.shareUrl });

  await page.getByLabel('Add a comment').fill(commentText);
  await findButton(page, 'Send').click();
  await expect(page.getByLabel('Add a comment')).toBeEmpty();
  await expect(findButton(page, 'Comment, 1 comment')).toBeVisible();

  const [notification] = await waitForLocalNotifications(secondPhone);
  expect(notification.body).toBe(`Commented: ${commentText}`);
  await secondPhone.openLink(notification.url);
  await expect(benPage.getByText(commentText, { exact: true })).toBeVisible();
  await findButton(benPage, 'Options for the comment by @trail_ana').click();
  await confirmDeletion(benPage, 'Delete comment');
  await expect(benPage.getByText('No comments yet.')).toBeVisible();
  await expect(findButton(benPage, 'Comment, 0 comments')).toBeVisible();
});

test('a notification that was sent while offline arrives on reconnection', async ({
  page,
  phone,
}) => {
  const ana = await createMember('trail_ana');
  const ben = await createMember('ben');
  const spot = await ana.postSpot();
  await phone.launch({ member: ana });
  await openTab(page, 'Search');

  await phone.setAirplaneMode(true);
  await ben.call('POST', `/spots/${spot.id}/reaction`, { value: 'like' });
  await phone.setAirplaneMode(false);

  await expect(
    page.getByRole('tab', { name: 'Notifications, 1 unread' }),
  ).toBeVisible();
});

test('the feed plays one video, muted until it is tapped', async ({
  page,
  phone,
}) => {
  const ana = await createMember('trail_ana');
  const ben = await createMember('ben');
  await ben.postSpot({ mediaType: 'video' });
  await ben.postSpot({ mediaType: 'video' });
  await ana.call('POST', `/users/${ben.id}/follow`);
  await phone.launch({ member: ana });
  await openTab(page, 'Profile');
  await openTab(page, 'Feed');
  await page.getByRole('article').first().scrollIntoViewIfNeeded();

  const video = page.locator('video');
  await expect(video).toHaveJSProperty('paused', false);
  await expect(video).toHaveJSProperty('muted', true);
  await findButton(page, 'Turn sound on').click();
  await expect(video).toHaveJSProperty('muted', false);
});
