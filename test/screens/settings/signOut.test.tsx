import { act, fireEvent, screen } from '@testing-library/react-native';
import { loadSession } from '../../../src/auth/session';
import { writeStoredValue } from '../../../src/store/storedValue';
import { createFakeDevice } from '../../fakes/device';
import { buildPageReply, NETWORK_FAILURE } from '../../fakes/server';
import { getLatestSocket } from '../../fakes/socket';
import {
  buildNotification,
  buildOwnUser,
  buildSpot,
  OTHER_USER_ID,
  OWN_USER_ID,
} from '../../support/builders';
import {
  advanceTime,
  answerDialog,
  openTab,
  pressButton,
} from '../../support/interactions';
import { buildPin, buildPinReply, panMap } from '../../support/map';
import { createDeviceWithCaptures } from '../../support/queuedCapture';
import { renderProfileTab, renderSettings } from '../../support/settings';

/** Every value that belongs to the first user contains this marker. */
const MARKER = 'first_user';

beforeEach(() => jest.useFakeTimers());

async function signOut() {
  await pressButton('Sign out');
  await answerDialog('Sign out');
}

function readStoredText({ storage, secureStorage }) {
  return JSON.stringify([...storage.items, ...secureStorage.items]);
}

function readScreenText() {
  return JSON.stringify(screen.toJSON(), (key, value) =>
    key === 'props' ? [value['aria-label'], value.source, value.value] : value,
  );
}

/** Fills every store with the first user's data, and ends on Settings. */
async function renderFirstUser() {
  const device = createFakeDevice();
  await writeStoredValue(device.storage, 'recentSearches', {
    searchTexts: [MARKER],
  });
  await writeStoredValue(device.storage, 'commentDrafts', {
    spot: { text: MARKER, idempotencyKey: 'key' },
  });
  const app = await renderProfileTab({
    device,
    session: { token: MARKER, userId: OWN_USER_ID },
    routes: {
      'GET /me': { data: buildOwnUser({ handle: MARKER }) },
      'GET /spots': buildPinReply([buildPin(0, { thumbUrl: MARKER })]),
      'GET /notifications': buildPageReply(
        [buildNotification({ actorHandle: MARKER, read: true })],
        { unreadCount: 0 },
      ),
      [`GET /users/${OWN_USER_ID}/spots`]: buildPageReply([
        buildSpot({ thumbUrl: MARKER }),
      ]),
    },
  });
  await openTab('Map');
  panMap();
  await advanceTime(2000);
  await openTab('Notifications');
  await openTab('Profile');
  await pressButton('Settings');
  await advanceTime(2000);
  expect(readScreenText()).toContain(MARKER);
  expect(device.storage.items.get('REACT_QUERY_OFFLINE_CACHE')).toContain(
    MARKER,
  );
  return app;
}

/** Only the sign-in succeeds, so that whatever the app shows afterwards comes from the phone. */
async function signInSecondUser({ device, server }) {
  Object.keys(server.routes).forEach(
    route => (server.routes[route] = NETWORK_FAILURE),
  );
  server.routes['POST /auth/code'] = { status: 204 };
  server.routes['POST /auth/verify'] = {
    data: { token: 'second', user: buildOwnUser({ id: OTHER_USER_ID }) },
  };
  fireEvent.changeText(
    screen.getByLabelText('E-mail address'),
    'ben@example.com',
  );
  await pressButton('Send me a code');
  fireEvent.changeText(screen.getByLabelText('Sign-in code'), '123456');
  await advanceTime();
  await advanceTime();
  expect(await loadSession(device.secureStorage)).toMatchObject({
    token: 'second',
  });
}

test('Sign out returns to sign-in', async () => {
  await renderSettings();

  await signOut();

  expect(screen.getByText('Send me a code')).toBeVisible();
});

test('Sign out revokes the token', async () => {
  const { server } = await renderSettings();

  await signOut();

  expect(
    server.getRequests('DELETE /auth/session')[0].headers.Authorization,
  ).toBe('Bearer member-token');
});

test('Cancel keeps the session', async () => {
  const { device } = await renderSettings();

  await pressButton('Sign out');
  await answerDialog('Cancel');

  expect(await loadSession(device.secureStorage)).not.toBeNull();
});

test("sign-out removes the user's data and map position from storage", async () => {
  const { device } = await renderFirstUser();

  await signOut();
  await advanceTime(3000);

  expect(readStoredText(device)).not.toMatch(
    new RegExp(`${MARKER}|${OWN_USER_ID}|41\\.92`),
  );
});

test('the next user sees nothing of the previous one on any tab', async () => {
  const app = await renderFirstUser();
  await signOut();

  await signInSecondUser(app);
  await act(async () => panMap());
  for (const tabName of ['Search', 'Notifications', 'Profile', 'Map']) {
    await openTab(tabName);

    expect(readScreenText()).not.toContain(MARKER);
  }
});

test('sign-out closes the socket', async () => {
  await renderSettings();

  await signOut();

  expect(getLatestSocket().disconnect).toHaveBeenCalled();
});

test('sign-out clears displayed notifications', async () => {
  const { device } = await renderSettings();

  await signOut();

  expect(device.localNotifications.cancelAll).toHaveBeenCalled();
});

test('the dialog mentions the captures of this account only', async () => {
  const device = await createDeviceWithCaptures(OWN_USER_ID, OTHER_USER_ID);
  await renderSettings({ device });

  await pressButton('Sign out');

  expect(screen.getByText(/^1 spot hasn't posted yet/)).toBeOnTheScreen();
});

test('a queued capture stays on the phone, hidden from the next user', async () => {
  const device = await createDeviceWithCaptures(OWN_USER_ID);
  const app = await renderSettings({ device });
  expect(readScreenText()).toContain("1 spot didn't post");

  await signOut();
  await signInSecondUser(app);

  expect(readScreenText()).not.toContain("1 spot didn't post");
  expect(await device.files.listFileNames()).toEqual([
    `${OWN_USER_ID}.compressed.jpg`,
  ]);
  expect(readStoredText(device)).toContain(`${OWN_USER_ID}.compressed.jpg`);
});
