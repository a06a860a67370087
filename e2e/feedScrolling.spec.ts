import { createMember, expect, test } from './support';
import { openTab } from './support/locators';
import { flingUntilNextPage, scrollDown } from './support/scrolling';

const PAGE_SIZE = 30;

test('repeated flings reach the oldest spot of the feed', async ({
  page,
  phone,
}) => {
  const ana = await createMember('trail_ana');
  const theo = await createMember('birdlines');
  await ana.call('POST', `/users/${theo.id}/follow`);
  await theo.postSpot({ caption: 'The oldest spot' });
  for (let index = 0; index < PAGE_SIZE; index++) {
    await theo.postSpot();
  }
  await phone.launch({ member: ana });
  await openTab(page, 'Profile');
  await openTab(page, 'Feed');

  await flingUntilNextPage(page);
  await scrollDown(page, 3000);

  await expect(page.getByText('The oldest spot')).toBeVisible();
});
