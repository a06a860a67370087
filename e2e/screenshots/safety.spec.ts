import { createMember, signInSeededMember, test } from '../support';
import { findButton } from '../support/locators';
import { openSettings } from '../support/settings';

const LONGEST_HANDLE = 'wandering_mammoth.ww';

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
  await page.getByLabel('Note').fill('That is my front door. '.repeat(22));
  await page.getByText('characters too long').scrollIntoViewIfNeeded();
  await saveScreenshot('safety-report-invalid');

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

  await findButton(page, `Unblock @${LONGEST_HANDLE}`).click();
  await findButton(page, 'Unblock').waitFor();
  await saveScreenshot('safety-unblock');
});

test('empty lists', async ({ page, phone, saveScreenshot }) => {
  await phone.launch({ member: await signInSeededMember('slowsam') });
  await openSettings(page, 'My reports');
  await page.getByText("You haven't reported anything.").waitFor();
  await saveScreenshot('safety-reports-empty');

  await findButton(page, 'Back').click();
  await findButton(page, 'Blocked people').click();
  await page.getByText("You haven't blocked anyone.").waitFor();
  await saveScreenshot('safety-blocked-empty');
});
