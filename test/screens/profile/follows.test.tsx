import { screen } from '@testing-library/react-native';
import {
  buildErrorReply,
  buildPageReply,
  createDeferredRoute,
} from '../../fakes/server';
import {
  buildOwnUser,
  buildSpot,
  buildUser,
  OTHER_USER_ID,
  OWN_USER_ID,
} from '../../support/builders';
import { findButton, openTab, pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const USER_ROUTE = `GET /users/${OTHER_USER_ID}`;
const FOLLOW_ROUTE = `POST /users/${OTHER_USER_ID}/follow`;
const THEO = buildUser({ followerCount: 7 });

/** Opens the viewer's followers, who are `users`. */
async function renderFollowers(users, routes = {}) {
  const app = await renderApp({
    routes: {
      [`GET /users/${OWN_USER_ID}/spots`]: buildPageReply([]),
      [`GET /users/${OWN_USER_ID}/followers`]: buildPageReply(users),
      [`GET /users/${OTHER_USER_ID}/spots`]: buildPageReply([]),
      [USER_ROUTE]: { data: THEO },
      ...routes,
    },
  });
  await openTab('Profile');
  await pressButton('0 followers');
  return app;
}

beforeEach(() => jest.useFakeTimers());

test('a follow shows at once in the button and the count', async () => {
  await renderFollowers([THEO], {
    [FOLLOW_ROUTE]: createDeferredRoute().handler,
  });
  await pressButton(/Theo Marsh/);

  await pressButton('Follow @birdlines');

  expect(await findButton('Unfollow @birdlines')).toBeVisible();
  expect(await findButton('8 followers')).toBeVisible();
});

test('a failed follow rolls back with a message', async () => {
  const route = createDeferredRoute();
  await renderFollowers([THEO], { [FOLLOW_ROUTE]: route.handler });
  await pressButton(/Theo Marsh/);
  await pressButton('Follow @birdlines');
  await findButton('8 followers');

  await route.sendReply(
    buildErrorReply(429, 'rate_limited', { limit: 'follows' }),
  );

  expect(await findButton('7 followers')).toBeVisible();
  expect(await findButton('Follow @birdlines')).toBeVisible();
  expect(screen.getByText(/followed a lot of people today/)).toBeVisible();
});

test('a follow on a profile shows in the list below it', async () => {
  await renderFollowers([THEO], { [FOLLOW_ROUTE]: { status: 204 } });
  await pressButton(/Theo Marsh/);
  await pressButton('Follow @birdlines');

  await pressButton('Back');

  expect(await findButton('Following @birdlines')).toBeVisible();
});

test('an unfollow on a profile removes the row from the Following list below it', async () => {
  const followingRoute = `GET /users/${OWN_USER_ID}/following`;
  const followee = { ...THEO, isFollowing: true };
  const { server } = await renderFollowers([], {
    [followingRoute]: buildPageReply([followee]),
    [USER_ROUTE]: { data: followee },
    [`DELETE /users/${OTHER_USER_ID}/follow`]: { status: 204 },
  });
  await pressButton('Back');
  await pressButton('0 following');
  await pressButton(/Theo Marsh/);
  await pressButton('Unfollow @birdlines');
  server.routes[followingRoute] = buildPageReply([]);

  await pressButton('Back');

  expect(await screen.findByText('Not following anyone yet.')).toBeVisible();
});

test('the viewer has no Follow button in a list', async () => {
  await renderFollowers([buildOwnUser()]);

  await findButton(/@trail_ana/);

  expect(screen.queryByText('Follow')).toBeNull();
});

test("another user's profile has no feed and no map", async () => {
  await renderFollowers([THEO]);

  await pressButton(/Theo Marsh/);

  await screen.findByText('No spots yet.');
  expect(screen.queryByText('Feed')).toBeNull();
  expect(screen.queryByText('View on map')).toBeNull();
});

test('a blocked or deleted account shows as unavailable', async () => {
  await renderFollowers([THEO], {
    [USER_ROUTE]: buildErrorReply(404, 'user_not_found'),
  });

  await pressButton(/Theo Marsh/);

  expect(
    await screen.findByText("This account isn't available."),
  ).toBeVisible();
});

test('the spot count opens the list of spots', async () => {
  await renderFollowers([THEO], {
    [`GET /users/${OTHER_USER_ID}/spots`]: buildPageReply([buildSpot()]),
  });
  await pressButton(/Theo Marsh/);

  await pressButton('0 spots');

  expect(screen.getByRole('heading', { name: 'Spots' })).toBeVisible();
  expect(await findButton(/^Photo spot/)).toBeVisible();
});
