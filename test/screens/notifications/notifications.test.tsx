import { screen, waitFor } from '@testing-library/react-native';
import { createFakeDevice } from '../../fakes/device';
import { buildPageReply, NETWORK_FAILURE } from '../../fakes/server';
import { buildNotification, buildSpot, SPOT_ID } from '../../support/builders';
import {
  findButton,
  openTab,
  pressButton,
  scrollIntoView,
} from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const READ_ROUTE = 'POST /notifications/read';
const LIKE = buildNotification({ id: 'like' });
const COMMENT = buildNotification({
  id: 'comment',
  type: 'comment',
  commentText: 'That light!',
});

async function renderNotifications({ routes = {}, device = undefined } = {}) {
  const app = await renderApp({
    device,
    routes: {
      'GET /notifications': buildPageReply([LIKE, COMMENT], { unreadCount: 2 }),
      [READ_ROUTE]: { status: 204 },
      ...routes,
    },
  });
  await openTab('Notifications, 2 unread');
  return app;
}

function createUnaskedDevice() {
  const device = createFakeDevice();
  device.permissions.check.mockImplementation(async name =>
    name === 'notifications' ? 'requestable' : 'granted',
  );
  return device;
}

beforeEach(() => jest.useFakeTimers());

test('only the rows on screen are marked as read', async () => {
  const { server } = await renderNotifications();

  await scrollIntoView(LIKE);

  await screen.findByRole('tab', { name: 'Notifications, 1 unread' });
  expect(server.getRequests(READ_ROUTE).map(({ body }) => body.ids)).toEqual([
    ['like'],
  ]);
});

test('a read row stays highlighted until the user leaves', async () => {
  await renderNotifications();
  await scrollIntoView(LIKE, COMMENT);
  await screen.findByRole('tab', { name: 'Notifications' });
  expect(screen.getAllByLabelText('New')).toHaveLength(2);

  await openTab('Search');
  await openTab('Notifications');

  expect(screen.queryByLabelText('New')).toBeNull();
});

test('rows that failed to be marked are sent again on the next visit', async () => {
  const { server } = await renderNotifications({
    routes: { [READ_ROUTE]: NETWORK_FAILURE },
  });
  await scrollIntoView(LIKE, COMMENT);
  await openTab('Search');

  server.routes[READ_ROUTE] = { status: 204 };
  await openTab('Notifications, 2 unread');

  expect(
    await screen.findByRole('tab', { name: 'Notifications' }),
  ).toBeVisible();
});

test('a tap opens the spot', async () => {
  await renderNotifications({
    routes: { [`GET /spots/${SPOT_ID}`]: { data: buildSpot() } },
  });

  await pressButton(/liked your spot/);

  expect(await screen.findByText(buildSpot().caption)).toBeVisible();
});

test('the system prompt appears only after Turn on', async () => {
  const { device } = await renderNotifications({
    device: createUnaskedDevice(),
  });
  await findButton('Turn on');
  expect(device.permissions.request).not.toHaveBeenCalled();

  await pressButton('Turn on');

  expect(device.permissions.request).toHaveBeenCalledWith('notifications');
});

test('Not now removes the offer without a prompt', async () => {
  const { device } = await renderNotifications({
    device: createUnaskedDevice(),
  });

  await pressButton('Not now');

  await waitFor(() => expect(screen.queryByText('Turn on')).toBeNull());
  expect(device.permissions.request).not.toHaveBeenCalled();
});
