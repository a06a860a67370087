import { execFileSync } from 'node:child_process';
import {
  API_URL,
  createMember,
  expect,
  LINCOLN_PARK,
  test,
  type Member,
  type Phone,
} from './support';
import {
  holdShutter,
  openCamera,
  postFirstSpot,
  takePhoto,
} from './support/capture';
import { findButton, openTab } from './support/locators';
import { findEmptyMapMessage } from './support/map';
import { signInWithCode } from './support/onboarding';
import { signOut } from './support/settings';

const ORANGE = 'rgb(255, 122, 61)';
const PURPLE = 'rgb(139, 92, 246)';
const EVANSTON = { lat: 42.0974, lng: -87.6833 };

/** Launches the app in airplane mode as a new member, who posts one photo. */
async function postPhotoOffline(phone: Phone): Promise<Member> {
  const member = await createMember('trail_ana');
  await phone.launch({ member, device: { network: 'offline' } });
  await takePhoto(phone.page);
  await postFirstSpot(phone.page);
  return member;
}

function listStreamTypes(mediaUrl: string): string[] {
  const options = '-v error -show_entries stream=codec_type -of json';
  const output = execFileSync('ffprobe', [...options.split(' '), mediaUrl]);
  return JSON.parse(String(output)).streams.map(stream => stream.codec_type);
}

function listBackgroundColors(pin: Element): string[] {
  return [...pin.querySelectorAll('*')].map(
    element => getComputedStyle(element).backgroundColor,
  );
}

test('acceptance check 2: with location denied, Post is disabled and Settings is offered', async ({
  page,
  phone,
}) => {
  const member = await createMember('trail_ana');
  await phone.launch({ member, device: { locationPermission: 'denied' } });

  await takePhoto(page);

  await expect(page.getByText('Location access is off')).toBeVisible();
  await expect(findButton(page, 'Post')).toBeDisabled();
  await findButton(page, 'Open Settings').click();
  expect((await phone.readLog()).settingsOpenCount).toBe(1);
});

test('acceptance check 3: a posted photo is an orange pin at the device position', async ({
  page,
  phone,
}) => {
  const member = await createMember('trail_ana');
  await phone.launch({ member });

  await takePhoto(page);
  await page.getByLabel('Caption').fill('Last of the snow. ');
  await postFirstSpot(page);

  const pin = page.getByTestId('pin-photo');
  await expect(pin).toBeVisible();
  await expect.poll(() => pin.evaluate(listBackgroundColors)).toContain(ORANGE);
  await phone.waitForMap();
  const mapState = await phone.getMapState();
  expect(mapState?.center.lat).toBeCloseTo(LINCOLN_PARK.lat, 3);
  expect(mapState?.center.lng).toBeCloseTo(LINCOLN_PARK.lng, 3);
  expect(await member.listSpots()).toMatchObject([
    { ...LINCOLN_PARK, caption: 'Last of the snow.', mediaType: 'photo' },
  ]);
  await openTab(page, 'Profile');
  await expect(findButton(page, '1 spot')).toBeVisible();
});

test('acceptance check 4: a 20 s hold posts a compressed clip of at most 15 s as a purple pin', async ({
  page,
  phone,
}) => {
  test.slow();
  const member = await createMember('trail_ana');
  await phone.launch({ member });

  await openCamera(page);
  await holdShutter(page);
  await page.waitForTimeout(20_000);
  await page.mouse.up();
  await findButton(page, 'Retake').waitFor({ timeout: 120_000 });
  await postFirstSpot(page);

  const pin = page.getByTestId('pin-video');
  await expect(pin).toBeVisible({ timeout: 120_000 });
  await expect.poll(() => pin.evaluate(listBackgroundColors)).toContain(PURPLE);
  const [spot] = await member.listSpots();
  expect(spot.durationSec).toBeGreaterThan(14);
  expect(spot.durationSec).toBeLessThanOrEqual(15);
  expect(listStreamTypes(spot.mediaUrl)).toEqual(['video', 'audio']);
  const log = await phone.readLog();
  expect(log.uploadSizesBytes[0]).toBeLessThan(
    log.compressionInputSizesBytes[0],
  );
});

test('acceptance check 11: a spot posted in airplane mode uploads when the network returns', async ({
  page,
  phone,
}) => {
  const member = await postPhotoOffline(phone);
  await expect(page.getByText('1 spot waiting')).toBeVisible();
  expect(await member.fetchSpotCount()).toBe(0);

  await phone.setAirplaneMode(false);

  await expect(page.getByTestId('pin-photo')).toBeVisible();
  await expect(page.getByText('1 spot waiting')).toBeHidden();
  await expect.poll(() => phone.listFileNames()).toEqual([]);
});

test('a queued spot survives a restart and is pinned where it was captured, 20 km away', async ({
  page,
  phone,
}) => {
  const member = await postPhotoOffline(phone);

  await phone.setDevice({ position: EVANSTON });
  await phone.restart();
  await expect(page.getByText('1 spot waiting')).toBeVisible();
  await phone.moveMap({ center: EVANSTON, zoom: 12 });
  await phone.setAirplaneMode(false);

  await expect.poll(() => phone.listFileNames()).toEqual([]);
  expect(await member.listSpots()).toMatchObject([LINCOLN_PARK]);
  expect((await phone.getMapState())?.center.lat).toBeCloseTo(EVANSTON.lat, 3);
});

test("a queued capture waits through another user's session and posts for its owner", async ({
  page,
  phone,
}) => {
  const ana = await createMember('trail_ana');
  const ben = await createMember('ben');
  await phone.launch({ member: ana });
  await phone.setAirplaneMode(true);
  await takePhoto(page);
  await postFirstSpot(page);
  await signOut(page);
  await findButton(page, 'Send me a code').waitFor();
  await phone.setAirplaneMode(false);

  await signInWithCode(page, ben.email);
  await expect(findEmptyMapMessage(page)).toBeVisible();
  await expect(page.getByText('1 spot waiting')).toHaveCount(0);
  await signOut(page);
  await signInWithCode(page, ana.email);

  await expect.poll(() => ana.fetchSpotCount()).toBe(1);
  expect(await ben.fetchSpotCount()).toBe(0);
});

test('a lost response to POST /spots leaves one spot', async ({
  page,
  phone,
  consoleErrors,
}) => {
  consoleErrors.allow(/ERR_FAILED/);
  const member = await createMember('trail_ana');
  await phone.launch({ member });
  await page.route(
    `${API_URL}/spots`,
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  const lostResponse = page.waitForEvent('requestfailed', {
    predicate: request => request.url() === `${API_URL}/spots`,
    timeout: 0,
  });

  await takePhoto(page);
  await postFirstSpot(page);
  await lostResponse;

  await expect.poll(() => phone.listFileNames()).toEqual([]);
  expect(await member.listSpots()).toHaveLength(1);
  expect(await member.fetchSpotCount()).toBe(1);
});

test('with the microphone denied, a brief hold posts a silent clip', async ({
  page,
  phone,
}) => {
  const member = await createMember('trail_ana');
  await phone.launch({ member, device: { microphonePermission: 'denied' } });

  await openCamera(page);
  await holdShutter(page);
  await page.mouse.up();
  await postFirstSpot(page);

  await expect(page.getByTestId('pin-video')).toBeVisible({ timeout: 60_000 });
  const [spot] = await member.listSpots();
  expect(spot.durationSec).toBeGreaterThan(0.9);
  expect(listStreamTypes(spot.mediaUrl)).toEqual(['video']);
});

test('a pinch zooms the camera', async ({ page, phone }) => {
  await phone.launch({ member: await createMember('trail_ana') });
  await openCamera(page);
  await expect(findButton(page, 'Zoom 1×')).toBeVisible();

  const session = await page.context().newCDPSession(page);
  for (let offset = 20; offset <= 120; offset += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: offset === 20 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { id: 0, x: 195 - offset, y: 350 },
        { id: 1, x: 195 + offset, y: 350 },
      ],
    });
  }

  await expect(page.getByRole('button', { name: /Zoom [2-6]/ })).toBeVisible();
});
