import { screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import * as spotActions from '../../../src/screens/spot/components/SpotActions';
import { buildPageReply } from '../../fakes/server';
import { buildSpot } from '../../support/builders';
import {
  advanceTime,
  findButton,
  openTab,
  pressButton,
  scrollIntoView,
} from '../../support/interactions';
import { renderFeed } from '../../support/social';

const PHOTOS = [1, 2, 3].map(count =>
  buildSpot({
    id: `photo-${count}`,
    mediaUrl: `full-${count}.jpg`,
    likeCount: count,
    commentCount: count,
  }),
);
const VIDEOS = [1, 2].map(number =>
  buildSpot({
    id: `video-${number}`,
    mediaType: 'video',
    mediaUrl: `video-${number}.mp4`,
    durationSec: 12,
    commentCount: number,
  }),
);
const LIKED_REPLY = {
  data: { viewerReaction: 'like', likeCount: 40, dislikeCount: 0 },
};

function buildDetailRoutes(spot) {
  return {
    [`GET /spots/${spot.id}`]: { data: spot },
    [`GET /spots/${spot.id}/comments`]: buildPageReply([]),
    [`POST /spots/${spot.id}/reaction`]: LIKED_REPLY,
  };
}

async function scrollAndRest(...spots) {
  await scrollIntoView(...spots);
  await advanceTime(150);
}

function listPlayingUris() {
  return screen
    .queryAllByTestId('video-player', { includeHiddenElements: true })
    .map(player => player.props.uri);
}

function listFullPhotoUris() {
  return screen
    .UNSAFE_getAllByType(Image)
    .map(image => image.props.source.uri)
    .filter(uri => uri.startsWith('full-'));
}

afterEach(() => jest.restoreAllMocks());

beforeEach(() => jest.useFakeTimers());

test('an empty feed leads to Search', async () => {
  await renderFeed([]);
  await screen.findByText('Follow people to see their spots.');

  await pressButton('Find people');

  expect(screen.getByRole('tab', { name: 'Search' })).toBeSelected();
});

test('one reaction re-renders one card', async () => {
  const renderActions = jest.spyOn(spotActions, 'SpotActions');
  await renderFeed(PHOTOS, buildDetailRoutes(PHOTOS[1]));
  await findButton('Like, 3 likes');
  renderActions.mockClear();

  await pressButton('Like, 2 likes');
  await findButton('Remove like, 40 likes');

  const renderedIds = renderActions.mock.calls.map(([{ spot }]) => spot.id);
  expect(new Set(renderedIds)).toEqual(new Set(['photo-2']));
});

test('a reaction in the detail shows in the feed', async () => {
  await renderFeed(PHOTOS, buildDetailRoutes(PHOTOS[1]));
  await pressButton('Comment, 2 comments');
  await screen.findByText(/No comments/);

  await pressButton('Like, 2 likes');
  await pressButton('Back');

  expect(await findButton('Remove like, 40 likes')).toBeVisible();
});

test('a card that was posted late shows when it was taken', async () => {
  await renderFeed([buildSpot({ capturedAt: '2025-12-20T12:00:00Z' })]);

  expect(await screen.findByText(/Taken 2[01] Dec 2025/)).toBeVisible();
});

test('only the cards in and next to the viewport load their full photo', async () => {
  await renderFeed(PHOTOS);
  await findButton('Like, 3 likes');

  await scrollAndRest(PHOTOS[0]);
  expect(listFullPhotoUris()).toEqual(['full-1.jpg', 'full-2.jpg']);

  await scrollAndRest(PHOTOS[1]);
  expect(listFullPhotoUris()).toContain('full-3.jpg');
});

test('only the first video in view plays', async () => {
  await renderFeed(VIDEOS);
  await findButton('Comment, 2 comments');

  await scrollAndRest(...VIDEOS);
  expect(listPlayingUris()).toEqual(['video-1.mp4']);

  await scrollAndRest(VIDEOS[1]);
  expect(listPlayingUris()).toEqual(['video-2.mp4']);
});

test("opening a video's detail stops the feed's player", async () => {
  await renderFeed(VIDEOS, buildDetailRoutes(VIDEOS[1]));
  await findButton('Comment, 2 comments');
  await scrollAndRest(...VIDEOS);

  await pressButton('Comment, 2 comments');

  await screen.findByText(/No comments/);
  expect(listPlayingUris()).toEqual(['video-2.mp4']);
});

test('leaving the tab stops the video', async () => {
  await renderFeed(VIDEOS);
  await findButton('Comment, 2 comments');
  await scrollAndRest(...VIDEOS);

  await openTab('Search');

  expect(listPlayingUris()).toEqual([]);
});

test('a video that a fling passes does not start', async () => {
  await renderFeed(VIDEOS);
  await findButton('Comment, 2 comments');

  await scrollIntoView(VIDEOS[0]);
  await advanceTime(100);

  expect(listPlayingUris()).toEqual([]);
});
