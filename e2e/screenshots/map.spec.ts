import type { DeviceSettings } from '../../dev/deviceSettings';
import {
  expect,
  LINCOLN_PARK,
  queryDatabase,
  signInSeededMember,
  test,
} from '../support';
import { findButton } from '../support/locators';
import type { Phone } from '../support/phone';

const CITY_CAMERA = { center: LINCOLN_PARK, zoom: 13.5 };
const SPOTS_HERE = /spots? here$/;

async function launchMap(phone: Phone, device: Partial<DeviceSettings> = {}) {
  await phone.launch({ member: await signInSeededMember('trail_ana'), device });
}

async function moveToCity(phone: Phone) {
  const response = phone.page.waitForResponse(/bbox=-87/);
  await phone.moveMap(CITY_CAMERA);
  await response;
}

test('globe', async ({ page, phone, saveScreenshot }) => {
  await launchMap(phone);
  await expect(findButton(page, SPOTS_HERE)).toBeVisible();
  await saveScreenshot('map-globe');

  // The seed has fewer than 500 spots.
  await page.route('**/spots?*', async route => {
    const response = await route.fetch();
    const { items } = await response.json();
    await route.fulfill({ response, json: { items, isCapped: true } });
  });
  await findButton(page, 'Show satellite view').click();
  await phone.moveMap({ center: { lat: 25, lng: 35 }, zoom: 1.4 });
  await page.getByRole('radio', { name: 'Month' }).click();
  await expect(page.getByText('Zoom in to see more.')).toBeVisible();
  await saveScreenshot('map-globe-satellite');
});

test('city and list', async ({ page, phone, saveScreenshot }) => {
  await launchMap(phone);
  await findButton(page, 'Show my location').click();
  await expect(page.getByLabel('Your location')).toBeVisible();
  await moveToCity(phone);
  await saveScreenshot('map-city');

  await findButton(page, SPOTS_HERE).click();
  await saveScreenshot('map-spots-in-view');
});

test('custom range', async ({ page, phone, saveScreenshot }) => {
  await launchMap(phone);
  await moveToCity(phone);
  await page.getByRole('radio', { name: 'Custom' }).click();
  await saveScreenshot('map-custom-range');

  await page.getByRole('tab', { name: /^To,/ }).click();
  await phone.pickDate('2025-01-09');
  await saveScreenshot('map-custom-range-error');

  await page.getByRole('tab', { name: /^From,/ }).click();
  await phone.pickDate('2024-12-28');
  await findButton(page, 'Apply').click();
  await expect(findButton(page, 'Show all time')).toBeVisible();
  await saveScreenshot('map-empty');
});

test('own spots', async ({ page, phone, saveScreenshot }) => {
  await launchMap(phone);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await findButton(page, 'View on map').click();
  await expect(page.getByText('Only your spots')).toBeVisible();
  await expect(findButton(page, SPOTS_HERE)).toBeVisible();
  await saveScreenshot('map-own-spots');
});

test('network failures', async ({ page, phone, saveScreenshot }) => {
  await launchMap(phone);
  await moveToCity(phone);
  await phone.setDevice({ network: 'unreachable' });
  await page.getByRole('radio', { name: 'Month' }).click();
  await expect(page.getByText("Spots didn't load")).toBeVisible();
  await saveScreenshot('map-error');

  await phone.setAirplaneMode(true);
  await saveScreenshot('map-offline');
});

test('loading', async ({ page, phone, saveScreenshot }) => {
  await launchMap(phone, { network: 'unresponsive' });
  await expect(page.getByText('Finding spots…')).toBeVisible();
  await saveScreenshot('map-loading');
});

test('thumbnails that fail', async ({ page, phone, saveScreenshot }) => {
  await page.route('**/thumb.jpg', route => route.fulfill({ status: 404 }));
  await launchMap(phone);
  await moveToCity(phone);
  await saveScreenshot('map-without-thumbnails');
});

test('tile failure', async ({ page, phone, saveScreenshot }) => {
  await launchMap(phone, { map: 'tile_failure' });
  await moveToCity(phone);
  await expect(page.getByText("Map didn't load")).toBeVisible();
  await saveScreenshot('map-tile-failure');
});

test('missing token', async ({ page, phone, saveScreenshot }) => {
  await launchMap(phone, { map: 'token_missing' });
  await expect(findButton(page, SPOTS_HERE)).toBeVisible();
  await saveScreenshot('map-token-missing');
});

test('location denied', async ({ page, phone, saveScreenshot }) => {
  await launchMap(phone, { locationPermission: 'denied' });
  await findButton(page, 'Show my location').click();
  await expect(findButton(page, 'Open Settings')).toBeVisible();
  await saveScreenshot('map-location-denied');
});

test('no spots at all', async ({ page, phone, saveScreenshot }) => {
  await queryDatabase("UPDATE spots SET status = 'deleted'");
  await launchMap(phone);
  await findButton(page, 'Post a spot').waitFor();
  await saveScreenshot('map-empty-world');

  await moveToCity(phone);
  await findButton(page, 'Zoom out').waitFor();
  await saveScreenshot('map-empty-city');
});
