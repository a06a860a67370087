import {
  API_URL,
  createMember,
  expect,
  queryDatabase,
  readMail,
  signInSeededMember,
  test,
} from '../support';

const AGRA = { lat: 27.173, lng: 78.0421 };

const PAGE_PATHS = {
  home: '/',
  terms: '/terms',
  privacy: '/privacy',
  contact: '/contact',
  'not-found': '/s/unknown',
};

test('public spot page', async ({ page, saveScreenshot }) => {
  const ana = await signInSeededMember('trail_ana');
  const spot = await ana.postSpot({
    photoName: 'taj_mahal',
    caption: 'First through the gate.',
    ...AGRA,
  });
  await page.goto(spot.shareUrl);
  await expect(page.getByText('Agra, India', { exact: true })).toBeVisible();
  await saveScreenshot('page-spot');

  await ana.call('DELETE', `/spots/${spot.id}`);
  await page.reload();
  await expect(page.getByRole('heading')).toHaveText('Spot removed');
  await saveScreenshot('page-spot-removed');
});

test('other public pages', async ({ page, saveScreenshot }) => {
  for (const [name, path] of Object.entries(PAGE_PATHS)) {
    await page.goto(API_URL + path);
    await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
    await saveScreenshot(`page-${name}`);
  }
});

test('public video page', async ({ page, saveScreenshot }) => {
  const ana = await signInSeededMember('trail_ana');
  const spot = await ana.postSpot({ mediaType: 'video' });
  await page.goto(spot.shareUrl);
  await expect(page.locator('video')).toBeVisible();
  await saveScreenshot('page-spot-video');
});

test('expired export link', async ({ page, saveScreenshot }) => {
  const member = await createMember('newcomer');
  await member.call('POST', '/me/export');
  const findLink = () =>
    readMail(member.email)
      .at(-1)
      .body.match(/http\S+\/exports\/\S+/)?.[0];
  await expect.poll(findLink).toBeDefined();
  await queryDatabase(
    "UPDATE data_exports SET expires_at = now() - interval '1 day'",
  );

  await page.goto(findLink());
  await expect(page.getByRole('heading')).toHaveText('This link has expired');
  await saveScreenshot('page-export-expired');
});

test('server failure', async ({ page, saveScreenshot, consoleErrors }) => {
  consoleErrors.allow(/status of 5\d\d/);
  const ana = await signInSeededMember('trail_ana');
  const spot = await ana.postSpot();

  await queryDatabase('ALTER TABLE spots RENAME TO unavailable_spots');
  try {
    await page.goto(spot.shareUrl);
  } finally {
    await queryDatabase('ALTER TABLE unavailable_spots RENAME TO spots');
  }
  await expect(page.getByRole('heading')).toHaveText('Something went wrong');
  await saveScreenshot('page-error');
});
