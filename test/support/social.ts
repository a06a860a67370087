import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList, Modal } from 'react-native';
import { buildSpotLink } from '../../src/utils/links';
import { createFakeDevice } from '../fakes/device';
import { buildSpot, OTHER_USER_ID, OWN_USER_ID, SPOT_ID } from './builders';
import { renderApp } from './renderApp';

export function buildPageReply(items, fields = {}) {
  return { data: { items, nextCursor: null, ...fields } };
}

export function buildComment(overrides = {}) {
  return {
    id: 'comment-1',
    spotId: SPOT_ID,
    authorId: OTHER_USER_ID,
    authorHandle: 'birdlines',
    authorDisplayName: 'Theo Marsh',
    authorPhotoUrl: null,
    text: 'That light!',
    createdAt: '2026-01-01T13:00:00Z',
    ...overrides,
  };
}

export function buildNotification(overrides = {}) {
  return {
    id: 'notification-1',
    recipientId: OWN_USER_ID,
    actorId: OTHER_USER_ID,
    actorHandle: 'birdlines',
    actorDisplayName: 'Theo Marsh',
    actorPhotoUrl: null,
    type: 'like',
    spotId: SPOT_ID,
    spotThumbUrl: buildSpot().thumbUrl,
    commentText: null,
    read: false,
    createdAt: '2026-01-01T13:00:00Z',
    ...overrides,
  };
}

/** A route handler whose replies the test sends, oldest request first. */
export function createDeferredRoute() {
  const resolvers = [];
  return {
    handler: () => new Promise(resolve => resolvers.push(resolve)),
    sendReply: reply => act(async () => resolvers.shift()(reply)),
  };
}

export function findButton(name) {
  return screen.findByRole('button', { name });
}

export async function pressButton(name) {
  fireEvent.press(await findButton(name));
  await act(async () => {});
}

/** Jest's modal does not report its dismissal, which a menu waits for on iOS. */
export async function selectMenuItem(name) {
  await pressButton(name);
  const findMenu = () =>
    screen.UNSAFE_getAllByType(Modal).findLast(({ props }) => props.onDismiss);
  await waitFor(() => expect(findMenu().props.visible).toBe(false));
  await act(async () => findMenu().props.onDismiss());
}

export async function openTab(name) {
  fireEvent.press(await screen.findByRole('tab', { name }));
  await act(async () => {});
}

/** Jest has no layout, so this reports which items of the list that holds `items` are on screen. */
export async function scrollIntoView(...items) {
  const list = screen
    .UNSAFE_getAllByType(FlatList)
    .find(({ props }) => props.data?.some(({ id }) => id === items[0].id));
  await act(async () =>
    list.props.onViewableItemsChanged({
      viewableItems: items.map(item => ({ item, key: item.id })),
    }),
  );
}

/** Starts the app from a link to `spot`. */
export function renderSpotDetail({
  spot = buildSpot(),
  comments = [],
  routes = {},
} = {}) {
  const device = createFakeDevice();
  device.links.getInitialUrl.mockResolvedValue(buildSpotLink(spot.id));
  return renderApp({
    device,
    routes: {
      [`GET /spots/${spot.id}`]: { data: spot },
      [`GET /spots/${spot.id}/comments`]: buildPageReply(comments),
      ...routes,
    },
  });
}

export async function renderFeed(spots, routes = {}) {
  const app = await renderApp({
    routes: {
      [`GET /users/${OWN_USER_ID}/spots`]: buildPageReply([]),
      'GET /feed': buildPageReply(spots),
      ...routes,
    },
  });
  await openTab('Profile');
  await openTab('Feed');
  return app;
}
