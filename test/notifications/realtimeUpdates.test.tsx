import { act, screen, waitFor } from '@testing-library/react-native';
import { buildPageReply, NETWORK_FAILURE } from '../fakes/server';
import { getLatestSocket } from '../fakes/socket';
import { buildNotification, SPOT_ID } from '../support/builders';
import { renderApp } from '../support/renderApp';

const TOKEN_ROUTE = 'POST /me/push-tokens';

async function renderConnectedApp(options = {}) {
  const app = await renderApp(options);
  await waitFor(() =>
    expect(app.server.getRequests(TOKEN_ROUTE)).toHaveLength(1),
  );
  return app;
}

function receiveEvent(event, payload = undefined) {
  return act(async () => {
    getLatestSocket().receive(event, payload);
  });
}

function findUnreadBadge(count) {
  return screen.findByRole('tab', { name: `Notifications, ${count} unread` });
}

beforeEach(() => jest.useFakeTimers());

test('a notification that arrives twice is counted once', async () => {
  await renderConnectedApp();

  await receiveEvent('notification:new', buildNotification());
  await receiveEvent('notification:new', buildNotification());

  expect(await findUnreadBadge(1)).toBeVisible();
});

test('only a push is displayed by the system, with a link to its spot', async () => {
  const { device } = await renderConnectedApp();
  const notification = buildNotification({
    type: 'comment',
    commentText: '<b>Hi</b>',
  });

  await receiveEvent('notification:new', notification);
  await receiveEvent('push:new', notification);

  expect(device.localNotifications.display.mock.calls).toEqual([
    [
      {
        id: notification.id,
        title: '@birdlines',
        body: 'Commented: <b>Hi</b>',
        url: `hereabouts://s/${SPOT_ID}`,
      },
    ],
  ]);
});

test('reconnecting fetches the notifications that were missed', async () => {
  const { server } = await renderConnectedApp();
  server.routes['GET /notifications'] = buildPageReply([buildNotification()], {
    unreadCount: 1,
  });

  await receiveEvent('connect');

  expect(await findUnreadBadge(1)).toBeVisible();
});

test('a refused token returns to sign-in and closes the socket', async () => {
  await renderConnectedApp();

  await receiveEvent('connect_error', new Error('unauthorized'));

  expect(await screen.findByText(/You were signed out/)).toBeVisible();
  expect(getLatestSocket().disconnect).toHaveBeenCalled();
});

test('an installation registers the same push token after a restart', async () => {
  const { device, server } = await renderConnectedApp();
  screen.unmount();

  const restartedApp = await renderConnectedApp({ device });

  expect(restartedApp.server.getRequests(TOKEN_ROUTE)[0].body).toEqual(
    server.getRequests(TOKEN_ROUTE)[0].body,
  );
});

test('a failed push token registration is repeated when the network returns', async () => {
  const { device, server } = await renderConnectedApp({
    routes: { [TOKEN_ROUTE]: NETWORK_FAILURE },
  });

  await act(async () => device.network.setOnline(false));
  await act(async () => device.network.setOnline(true));

  await waitFor(() => expect(server.getRequests(TOKEN_ROUTE)).toHaveLength(2));
});
