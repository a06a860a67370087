import { expect, test } from '../support';
import { findButton } from '../support/locators';

test('crash recovery', async ({
  page,
  phone,
  saveScreenshot,
  consoleErrors,
}) => {
  consoleErrors.allow(/format version 99/);
  await phone.launch();
  await phone.writeStorageItem('preferences', '{"version":99}');

  await phone.restart();

  await expect(findButton(page, 'Restart')).toBeVisible();
  await saveScreenshot('crash');
});
