import type { Page } from '@playwright/test';
import {
  backdateSpot,
  createMember,
  expect,
  LINCOLN_PARK,
  queryDatabase,
  test,
  type Phone,
} from './support';
import { findButton } from './support/locators';
import { findEmptyMapMessage } from './support/map';

const CITY_CAMERA = { center: LINCOLN_PARK, zoom: 13.5 };

const findPins = (page: Page) => page.getByTestId(/^pin-(photo|video)$/);
const findChip = (page: Page, name: string) =>
  page.getByRole('radio', { name });

async function pickRange(phone: Phone, fromDay: string, toDay: string) {
  await findChip(phone.page, 'Custom').click();
  await phone.pickDate(fromDay);
  await phone.page.getByRole('tab', { name: /^To,/ }).click();
  await phone.pickDate(toDay);
}

async function applyDay(phone: Phone, day: string) {
  await pickRange(phone, day, day);
  await findButton(phone.page, 'Apply').click();
  await expect(phone.page.getByText('Choose dates')).toBeHidden();
}

async function postSpotsAt(timestamps: string[]) {
  const ana = await createMember('trail_ana');
  for (const [index, timestamp] of timestamps.entries()) {
    const spot = await ana.postSpot({ lat: 41.91 + index * 0.005 });
    await queryDatabase('UPDATE spots SET created_at = $1 WHERE id = $2', [
      timestamp,
      spot.id,
    ]);
  }
  return ana;
}

test('acceptance check 5: Today shows one pin and Week shows two', async ({
  page,
  phone,
}) => {
  const ana = await createMember('trail_ana');
  await backdateSpot((await ana.postSpot({ lat: 41.91 })).id, { days: 3 });
  await ana.postSpot({ lat: 41.922 });
  await phone.launch({ member: ana });
  await phone.moveMap(CITY_CAMERA);

  await findChip(page, 'Today').click();
  await expect(findButton(page, '1 spot here')).toBeVisible();
  await expect(findPins(page)).toHaveCount(1);

  await findChip(page, 'Week').click();
  await expect(findPins(page)).toHaveCount(2);
});

test('acceptance check 6: a from-date after the to-date blocks Apply and shows an error', async ({
  page,
  phone,
}) => {
  await phone.launch({ member: await createMember('trail_ana') });

  await pickRange(phone, '2025-03-09', '2025-03-02');

  await expect(
    page.getByText('The start date must be on or before the end date.'),
  ).toBeVisible();
  await expect(findButton(page, 'Apply')).toBeDisabled();
});

test('acceptance check 7: the satellite view survives a restart', async ({
  page,
  phone,
}) => {
  await phone.launch({
    member: await createMember('trail_ana'),
    device: { map: 'available' },
  });
  await findButton(page, 'Show satellite view').click();
  await expect(findButton(page, 'Show street view')).toBeVisible();

  await phone.restart();

  await expect
    .poll(() => phone.getMapState())
    .toMatchObject({ styleName: 'satellite' });
});

test('spots on both sides of 180° show in one view', async ({
  page,
  phone,
}) => {
  const ana = await createMember('trail_ana');
  await ana.postSpot({ lat: -16.8, lng: 179.99 });
  await ana.postSpot({ lat: -16.8, lng: -179.99 });
  await phone.launch({ member: ana });

  const response = page.waitForResponse(/bbox=17[67]/);
  await phone.moveMap({ center: { lat: -16.8, lng: 179.5 }, zoom: 5.8 });

  expect((await (await response).json()).items).toHaveLength(2);
  await expect(findPins(page)).toHaveCount(2);
  await expect(findPins(page).first()).toBeInViewport();
  await expect(findPins(page).last()).toBeInViewport();
});

test('a tap lists all 20 spots at one coordinate', async ({ page, phone }) => {
  const ana = await createMember('trail_ana');
  await Promise.all(Array.from({ length: 20 }, () => ana.postSpot()));
  await phone.launch({ member: ana });

  await findButton(page, '20 spots').click();

  await expect(page.getByTestId('spot-grid').getByRole('button')).toHaveCount(
    20,
  );
});

test('a spot that is deleted from the list leaves the list and the map at once', async ({
  page,
  phone,
}) => {
  const ana = await createMember('trail_ana');
  await ana.postSpot({ lat: 41.91 });
  await ana.postSpot({ lat: 41.922 });
  await phone.launch({ member: ana });
  await phone.moveMap(CITY_CAMERA);
  await findButton(page, '2 spots here').click();
  const cells = page.getByTestId('spot-grid').getByRole('button');
  await cells.first().click();
  // No reload answers from here on.
  await page.route('**/spots?*', () => {});

  await findButton(page, 'Spot options').click();
  await page.getByText('Delete spot').click();
  await findButton(page, 'Delete').click();

  await expect(cells).toHaveCount(1);
  await expect(findPins(page)).toHaveCount(1);
});

test('the last pins stay on the map after a restart in airplane mode', async ({
  page,
  phone,
}) => {
  const ana = await createMember('trail_ana');
  const spot = await ana.postSpot();
  await phone.launch({ member: ana });
  await phone.moveMap(CITY_CAMERA);
  await page.waitForFunction(
    spotId => JSON.stringify(localStorage).includes(spotId),
    spot.id,
  );

  await phone.setAirplaneMode(true);
  await phone.restart();

  await expect(page.getByText("You're offline")).toBeVisible();
  await expect(findPins(page)).toHaveCount(1);
});

test.describe('in Fiji', () => {
  test.use({ timezoneId: 'Pacific/Fiji' });

  test('a spot at 2026-03-07T12:30Z matches 8 March only', async ({
    page,
    phone,
  }) => {
    await phone.launch({ member: await postSpotsAt(['2026-03-07T12:30Z']) });
    await phone.moveMap(CITY_CAMERA);

    await applyDay(phone, '2026-03-07');
    await expect(findEmptyMapMessage(page)).toBeVisible();

    await applyDay(phone, '2026-03-08');
    await expect(findPins(page)).toHaveCount(1);
  });
});

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('8 March 2026 covers its 23 hours', async ({ page, phone }) => {
    const ana = await postSpotsAt([
      '2026-03-08T04:59:59Z',
      '2026-03-08T05:00:00Z',
      '2026-03-09T03:59:59Z',
      '2026-03-09T04:00:00Z',
    ]);
    await phone.launch({ member: ana });
    await phone.moveMap(CITY_CAMERA);
    await expect(findPins(page)).toHaveCount(4);

    await applyDay(phone, '2026-03-08');

    await expect(findButton(page, '2 spots here')).toBeVisible();
  });
});
