import { expect, test } from './support';
import { findButton, openTab } from './support/locators';
import { findEmptyMapMessage, launchOnSpotSheet } from './support/map';
import { openSettings } from './support/settings';

test('a spot reported from its sheet leaves the map, and both sheets close', async ({
  page,
  phone,
}) => {
  await launchOnSpotSheet(phone, 'ben');

  await findButton(page, 'Spot options').click();
  await findButton(page, 'Report spot').click();
  await findButton(page, 'Shows where someone lives').click();
  await findButton(page, 'Send report').click();
  await findButton(page, 'Done').click();

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByTestId('pin-photo')).toHaveCount(0);
});

test("a block from a profile clears the user's pins, and Unblock restores them", async ({
  page,
  phone,
}) => {
  await launchOnSpotSheet(phone, 'ben');
  await findButton(page, /^@ben/).click();

  await findButton(page, 'Profile options').click();
  await findButton(page, 'Block @ben').click();
  await findButton(page, 'Block').click();
  await expect(findEmptyMapMessage(page)).toBeVisible();

  await openSettings(page, 'Blocked people');
  await findButton(page, 'Unblock @ben').click();
  await findButton(page, 'Unblock').click();
  await findButton(page, 'Go back').click();
  await findButton(page, 'Back').click();
  await openTab(page, 'Map');
  await expect(page.getByTestId('pin-photo')).toBeVisible();
});
