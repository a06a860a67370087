import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeDevice } from '../../fakes/device';
import { createDeferredRoute, NETWORK_FAILURE } from '../../fakes/server';
import { buildOwnUser } from '../../support/builders';
import {
  advanceTime,
  pressButton,
  setForeground,
} from '../../support/interactions';
import { renderSettings } from '../../support/settings';

beforeEach(() => jest.useFakeTimers());

function getSwitch() {
  return screen.getByRole('switch', { name: 'Push notifications' });
}

async function toggleSwitch() {
  fireEvent.press(getSwitch());
  await advanceTime();
}

function renderWithPermission(status, notifyEnabled = true) {
  const device = createFakeDevice();
  device.permissions.check.mockResolvedValue(status);
  return renderSettings({
    device,
    routes: {
      'GET /me': { data: buildOwnUser({ notifyEnabled }) },
      'PATCH /me': { data: buildOwnUser({ notifyEnabled: !notifyEnabled }) },
    },
  });
}

test('switching push off saves it', async () => {
  const { server } = await renderWithPermission('granted');

  await toggleSwitch();

  expect(getSwitch()).not.toBeChecked();
  expect(server.getRequests('PATCH /me')[0].body).toEqual({
    notifyEnabled: false,
  });
});

test('the switch moves at once, and rolls back with a message when the save fails', async () => {
  const route = createDeferredRoute();
  await renderSettings({ routes: { 'PATCH /me': route.handler } });

  await toggleSwitch();
  expect(getSwitch()).not.toBeChecked();
  await route.sendReply(NETWORK_FAILURE);
  await advanceTime();

  expect(getSwitch()).toBeChecked();
  expect(screen.getByText(/Can't reach Hereabouts/)).toBeVisible();
});

test("a denied permission leads to the phone's settings", async () => {
  const { device } = await renderWithPermission('denied');

  await pressButton('Open phone settings');

  expect(device.permissions.openSettings).toHaveBeenCalled();
});

test("the permission is checked again on return from the phone's settings", async () => {
  const { device } = await renderWithPermission('denied');
  expect(screen.getByText(/blocking notifications/)).toBeVisible();

  await setForeground(false);
  device.permissions.check.mockResolvedValue('granted');
  await setForeground(true);

  expect(screen.queryByText(/blocking notifications/)).toBeNull();
});

test('a permission that was never requested can be granted here', async () => {
  await renderWithPermission('requestable');

  await pressButton('Allow notifications');

  expect(screen.queryByText('Allow notifications')).toBeNull();
});

test('switching push on requests the permission', async () => {
  const { device } = await renderWithPermission('requestable', false);

  await toggleSwitch();

  expect(device.permissions.request).toHaveBeenCalledWith('notifications');
});

test('a denied permission is not mentioned while push is off', async () => {
  await renderWithPermission('denied', false);

  expect(screen.queryByText(/blocking notifications/)).toBeNull();
});

test('a setting that failed to load offers Retry', async () => {
  const { server } = await renderSettings({
    routes: { 'GET /me': NETWORK_FAILURE },
  });
  server.routes['GET /me'] = { data: buildOwnUser() };

  await pressButton('Retry');

  expect(getSwitch()).toBeChecked();
});
