import type { DeviceSettings } from '../../dev/deviceSettings';
import {
  API_URL,
  expect,
  createMember,
  signInSeededMember,
  test,
} from '../support';
import {
  holdShutter,
  openCamera,
  postFirstSpot,
  takePhoto,
} from '../support/capture';
import { findButton } from '../support/locators';

const LOCATION_PROBLEMS: [string, Partial<DeviceSettings>, string][] = [
  ['no-gps', { gps: 'no_signal' }, 'Waiting for GPS.'],
  ['services-off', { gps: 'services_disabled' }, 'Location services are off'],
  ['mocked', { gps: 'mocked' }, 'Your location is simulated'],
  ['denied', { locationPermission: 'denied' }, 'Location access is off'],
  ['approximate', { locationPermission: 'approximate' }, 'Precise location is'],
  ['not-asked', { locationPermission: 'requestable' }, 'Allow location'],
];

test('camera', async ({ page, phone, saveScreenshot }) => {
  const member = await signInSeededMember('trail_ana');
  await phone.launch({ member, device: { cameraPermission: 'requestable' } });
  await openCamera(page);
  await page.getByText('Pin what you see').waitFor();
  await saveScreenshot('camera-introduction');

  await findButton(page, 'Continue').click();
  await page.getByText('GPS ±8 m').waitFor();
  await saveScreenshot('camera');

  await holdShutter(page);
  await page.getByText(/0:0[3-9] \//).waitFor();
  await saveScreenshot('camera-recording');
  await page.mouse.up();
  await findButton(page, 'Retake').waitFor({ timeout: 90_000 });
  await expect(
    page.getByLabel('Loading').filter({ visible: true }),
  ).toHaveCount(0);
  await saveScreenshot('preview-video');
});

test('camera problems', async ({ page, phone, saveScreenshot }) => {
  const member = await signInSeededMember('trail_ana');
  await phone.launch({
    member,
    device: { microphonePermission: 'denied', accuracyM: 240 },
  });
  await openCamera(page);
  await page.getByText('Weak GPS').waitFor();
  await saveScreenshot('camera-microphone-denied');

  await phone.setDevice({ isStorageFull: true, gps: 'services_disabled' });
  await findButton(page, 'Take photo').click();
  await page.getByText('out of storage').waitFor();
  await saveScreenshot('camera-storage-full');

  await phone.setDevice({ isStorageFull: false, cameraFault: 'interrupted' });
  await findButton(page, 'Take photo').click({ delay: 1500 });
  await page.getByText('Recording interrupted').waitFor();
  await saveScreenshot('camera-interrupted');

  await phone.setDevice({ cameraFault: 'unavailable' });
  await page.getByText("The camera isn't available").waitFor();
  await saveScreenshot('camera-unavailable');

  await phone.setForeground(false);
  await phone.setDevice({ cameraPermission: 'denied' });
  await phone.setForeground(true);
  await page.getByText('Camera access is off').waitFor();
  await saveScreenshot('camera-denied');

  await phone.launch({ member, device: { cameras: 'none' } });
  await openCamera(page);
  await page.getByText('No camera found').waitFor();
  await saveScreenshot('camera-missing');
});

test('preview', async ({ page, phone, saveScreenshot }) => {
  await phone.launch({ member: await signInSeededMember('trail_ana') });
  await takePhoto(page);
  await page.getByLabel('Caption').fill('Snow on the way up. '.repeat(11));
  await saveScreenshot('preview-caption-too-long');

  await page.getByLabel('Caption').fill('Last of the snow on the way up.');
  await page.getByLabel('Caption').blur();
  await saveScreenshot('preview');

  await findButton(page, 'Retake').click();
  await findButton(page, 'Keep').hover();
  await saveScreenshot('preview-discard');
  await findButton(page, 'Keep').click();

  await phone.setDevice({ isStorageFull: true });
  await findButton(page, 'Post').click();
  await findButton(page, 'Post publicly').hover();
  await saveScreenshot('preview-first-post');
  await findButton(page, 'Post publicly').click();
  await page.getByText('out of storage').waitFor();
  await saveScreenshot('preview-storage-full');
});

test('preview without a position', async ({ page, phone, saveScreenshot }) => {
  const member = await signInSeededMember('trail_ana');
  await phone.launch({ member, device: { gps: 'no_signal' } });
  await takePhoto(page);
  for (const [name, device, text] of LOCATION_PROBLEMS) {
    await phone.setForeground(false);
    await phone.setDevice(device);
    await phone.setForeground(true);
    await page.getByText(text).waitFor();
    await saveScreenshot(`preview-${name}`);
  }

  await phone.setForeground(false);
  await phone.setDevice({ locationPermission: 'granted', gps: 'no_signal' });
  await phone.setForeground(true);
  await page.getByText('No GPS in time.').waitFor({ timeout: 40_000 });
  await saveScreenshot('preview-gps-expired');
});

test('upload queue', async ({ page, phone, saveScreenshot }) => {
  const member = await signInSeededMember('trail_ana');
  await phone.launch({ member, device: { network: 'offline' } });
  await takePhoto(page);
  await page.getByLabel('Caption').fill('Last of the snow on the way up.');
  await postFirstSpot(page);
  await openCamera(page);
  await findButton(page, 'Flip camera').click();
  await findButton(page, 'Take photo').click();
  await findButton(page, 'Post').click();
  await openCamera(page);
  await holdShutter(page);
  await page.mouse.up();
  await findButton(page, 'Post').click();
  await page.getByText('3 spots waiting').waitFor();
  await saveScreenshot('queue-offline');

  await page.route(
    `${API_URL}/media`,
    route =>
      route.fulfill({
        status: 422,
        headers: { 'Access-Control-Allow-Origin': '*' },
        json: { code: 'media_unreadable', message: 'file is truncated' },
      }),
    { times: 1 },
  );
  await phone.throttleUploads(8000);
  await phone.setAirplaneMode(false);
  await page.getByText(/Uploading · [1-9]\d%/).waitFor({ timeout: 60_000 });
  await saveScreenshot('queue-uploading');

  await page.getByText('Posting 2 spots').click();
  await expect(page.getByText("The file couldn't be read.")).toBeVisible();
  await findButton(page, 'Close').hover();
  await saveScreenshot('queue-list');

  await findButton(page, 'Discard').last().click();
  await findButton(page, 'Keep').hover();
  await saveScreenshot('queue-discard');
  await findButton(page, 'Keep').click();
  await findButton(page, 'Close').click();
  await phone.setAirplaneMode(true);
  await page.getByText("1 spot didn't post").hover();
  await saveScreenshot('queue-failed');

  await page.getByText("1 spot didn't post").click();
  for (let count = 3; count > 0; count--) {
    await expect(findButton(page, 'Discard')).toHaveCount(count);
    await findButton(page, 'Discard').first().click();
    await page
      .getByLabel(/^Discard this/)
      .getByText('Discard', { exact: true })
      .click();
  }
  await page.getByText('Nothing left to post').waitFor();
  await saveScreenshot('queue-empty');
});

test('video in processing', async ({ page, phone, saveScreenshot }) => {
  // The server transcodes only a clip that the phone failed to compress.
  await page.route(/\/spots(\/[\w-]+)?$/, async route => {
    const response = await route.fetch();
    const spot = await response.json();
    await route.fulfill({ response, json: { ...spot, status: 'uploading' } });
  });
  await phone.launch({ member: await createMember('newcomer') });
  await openCamera(page);
  await holdShutter(page);
  await page.mouse.up();
  await postFirstSpot(page);
  await page.getByText('Processing video…').waitFor({ timeout: 60_000 });
  await saveScreenshot('queue-processing');
  await page.unrouteAll({ behavior: 'wait' });
});

test('profile photo camera', async ({ page, phone, saveScreenshot }) => {
  const member = await signInSeededMember('trail_ana');
  await phone.launch({ member, device: { cameraPermission: 'requestable' } });
  await page.getByRole('tab', { name: 'Profile' }).click();
  await findButton(page, 'Edit profile').click();
  await findButton(page, 'Change profile photo').click();
  await page.getByText('Take a new photo').click();
  await findButton(page, 'Continue').hover();
  await saveScreenshot('avatar-camera-introduction');

  await findButton(page, 'Continue').click();
  await expect(findButton(page, 'Take photo')).toBeEnabled();
  await saveScreenshot('avatar-camera');
});
