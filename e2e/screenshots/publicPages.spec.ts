import { API_URL, expect, signInSeededMember, test } from '../support';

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
