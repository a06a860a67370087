import { act, screen, waitFor } from '@testing-library/react-native';
import {
  buildErrorReply,
  createDeferredRoute,
  NETWORK_FAILURE,
} from '../../fakes/server';
import { getLatestSocket } from '../../fakes/socket';
import { buildSpot, SPOT_ID } from '../../support/builders';
import { findButton, pressButton } from '../../support/interactions';
import { renderSpotDetail } from '../../support/social';

const REACTION_ROUTE = `POST /spots/${SPOT_ID}/reaction`;

function buildReactionReply(viewerReaction, likeCount, dislikeCount = 0) {
  return { data: { viewerReaction, likeCount, dislikeCount } };
}

async function renderSpotWithFiveLikes() {
  const route = createDeferredRoute();
  const { server } = await renderSpotDetail({
    spot: buildSpot({ likeCount: 5 }),
    routes: { [REACTION_ROUTE]: route.handler },
  });
  return {
    sendReply: route.sendReply,
    listSentValues: () =>
      server.getRequests(REACTION_ROUTE).map(request => request.body.value),
  };
}

function receiveLikeCount(likeCount) {
  return act(async () => {
    getLatestSocket().receive('reaction:update', {
      spotId: SPOT_ID,
      likeCount,
      dislikeCount: 0,
    });
  });
}

beforeEach(() => jest.useFakeTimers());

test("a like shows at once, and then takes the server's count", async () => {
  const { sendReply } = await renderSpotWithFiveLikes();

  await pressButton('Like, 5 likes');
  expect(await findButton('Remove like, 6 likes')).toBeVisible();

  await sendReply(buildReactionReply('like', 9));
  expect(await findButton('Remove like, 9 likes')).toBeVisible();
});

test('rapid toggles send one request at a time and skip replaced values', async () => {
  const { sendReply, listSentValues } = await renderSpotWithFiveLikes();

  await pressButton('Like, 5 likes');
  await pressButton('Remove like, 6 likes');
  await pressButton('Like, 5 likes');
  await findButton('Remove like, 6 likes');
  await pressButton('Dislike, 0 dislikes');
  expect(listSentValues()).toEqual(['like']);

  await sendReply(buildReactionReply('like', 6));
  await waitFor(() => expect(listSentValues()).toEqual(['like', 'dislike']));
  expect(await findButton('Like, 5 likes')).toBeVisible();
  expect(await findButton('Remove dislike, 1 dislike')).toBeVisible();
});

test('a failed reaction rolls back with a message', async () => {
  const { sendReply } = await renderSpotWithFiveLikes();
  await pressButton('Like, 5 likes');
  await findButton('Remove like, 6 likes');

  await sendReply(NETWORK_FAILURE);

  expect(await findButton('Like, 5 likes')).toBeVisible();
  expect(screen.getByText(/Can't reach Hereabouts/)).toBeVisible();
});

test('a reaction to a spot that was deleted shows the removed state', async () => {
  const { sendReply } = await renderSpotWithFiveLikes();
  await pressButton('Like, 5 likes');

  await sendReply(buildErrorReply(404, 'spot_not_found'));

  expect(await screen.findByText('Spot removed')).toBeVisible();
});

test('counts from the socket update the spot', async () => {
  await renderSpotWithFiveLikes();
  await findButton('Like, 5 likes');

  await receiveLikeCount(7);

  expect(await findButton('Like, 7 likes')).toBeVisible();
});

test('a socket event that precedes the response does not count a like twice', async () => {
  const { sendReply } = await renderSpotWithFiveLikes();
  await pressButton('Like, 5 likes');

  await receiveLikeCount(6);
  await sendReply(NETWORK_FAILURE);

  expect(await findButton('Like, 5 likes')).toBeVisible();
});

test('removing a like that another device already removed never counts below 0', async () => {
  await renderSpotDetail({
    spot: buildSpot({ likeCount: 1, viewerReaction: 'like' }),
    routes: { [REACTION_ROUTE]: createDeferredRoute().handler },
  });
  await findButton('Remove like, 1 like');
  await receiveLikeCount(0);

  await pressButton('Remove like, 0 likes');

  expect(await findButton('Like, 0 likes')).toBeVisible();
});
