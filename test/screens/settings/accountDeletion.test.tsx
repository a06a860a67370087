import { act, fireEvent, screen } from '@testing-library/react-native';
import { reportUnauthorized } from '../../../src/api/client';
import { loadSession } from '../../../src/auth/session';
import { createDeferredRoute, NETWORK_FAILURE } from '../../fakes/server';
import { OTHER_USER_ID, OWN_USER_ID } from '../../support/builders';
import { advanceTime, pressButton } from '../../support/interactions';
import { createDeviceWithCaptures } from '../../support/queuedCapture';
import { renderSettings } from '../../support/settings';

beforeEach(() => jest.useFakeTimers());

async function submitDeletion(typedHandle, reply = { status: 204 }) {
  const device = await createDeviceWithCaptures(OWN_USER_ID, OTHER_USER_ID);
  const app = await renderSettings({ device, routes: { 'DELETE /me': reply } });
  await pressButton('Delete account');
  fireEvent.changeText(screen.getByLabelText(/to confirm/), typedHandle);
  await pressButton('Delete my account');
  await advanceTime();
  return app;
}

test.each(['trail_ana', ' @Trail_Ana ', '@ trail_ ana'])(
  'typing "%s" deletes the account and ends the session',
  async typedHandle => {
    const { device, server } = await submitDeletion(typedHandle);

    expect(server.getRequests('DELETE /me')[0].body).toEqual({
      handle: 'trail_ana',
    });
    expect(await loadSession(device.secureStorage)).toBeNull();
    expect(screen.getByText('Your account has been deleted.')).toBeVisible();
  },
);

test.each(['', 'trail_an'])('typing "%s" sends nothing', async typedHandle => {
  const { server } = await submitDeletion(typedHandle);

  expect(
    screen.getByText('Type trail_ana to delete your account.'),
  ).toBeVisible();
  expect(server.getRequests('DELETE /me')).toEqual([]);
});

test("the account's captures go, and another account's stay", async () => {
  const { device } = await submitDeletion('trail_ana');

  expect(await device.files.listFileNames()).toEqual([
    `${OTHER_USER_ID}.compressed.jpg`,
  ]);
  expect(device.storage.items.get('uploadQueue')).not.toContain(OWN_USER_ID);
});

test('a failed deletion keeps the input and the captures', async () => {
  const { device } = await submitDeletion('trail_ana', NETWORK_FAILURE);

  expect(screen.getByText(/Can't reach Hereabouts/)).toBeVisible();
  expect(screen.getByDisplayValue('trail_ana')).toBeVisible();
  expect(await device.files.listFileNames()).toHaveLength(2);
});

test('deletion completes when the token is refused before the response arrives', async () => {
  const route = createDeferredRoute();
  const { device } = await submitDeletion('trail_ana', route.handler);

  await act(async () => reportUnauthorized('Bearer member-token'));
  await route.sendReply({ status: 204 });
  await advanceTime();

  expect(screen.queryByText(/You were signed out/)).toBeNull();
  expect(await device.files.listFileNames()).toEqual([
    `${OTHER_USER_ID}.compressed.jpg`,
  ]);
});
