import { buildSpotLink } from '../../src/utils/links';
import { createFakeDevice } from '../fakes/device';
import { buildPageReply } from '../fakes/server';
import { buildSpot, OWN_USER_ID } from './builders';
import { openTab } from './interactions';
import { renderApp } from './renderApp';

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
