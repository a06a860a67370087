import { createMember, signInSeededMember, test } from '../support';
import { findButton, openTab } from '../support/locators';
import { scrollDown } from '../support/scrolling';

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

  await findButton(page, 'Profile options').click();
  await findButton(page, 'Report account').waitFor();
  await saveScreenshot('profile-other-menu');

  await findButton(page, 'Cancel').click();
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

  await findButton(page, 'Back').click();
  await findButton(page, '0 following').click();
  await page.getByText('Not following anyone yet.').waitFor();
  await saveScreenshot('profile-following-empty');

  await findButton(page, 'Back').click();
  await findButton(page, '0 spots').click();
  await findButton(page, 'Take your first').waitFor();
  await saveScreenshot('profile-spots-empty');
});

test('a profile without spots', async ({ page, phone, saveScreenshot }) => {
  await createMember('newcomer', { displayName: 'Nia Brooks' });
  await phone.launch({ member: await signInSeededMember('trail_ana') });
  await openTab(page, 'Search');
  await page.getByRole('searchbox').fill('newc');
  await page.getByText('Nia Brooks').click();
  await page.getByText('No spots yet.').waitFor();
  await saveScreenshot('profile-other-empty');
});
