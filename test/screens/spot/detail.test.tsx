import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildErrorReply, NETWORK_FAILURE } from '../../fakes/server';
import { buildSpot, OWN_USER_ID, SPOT_ID } from '../../support/builders';
import {
  advanceTime,
  findButton,
  pressButton,
  selectMenuItem,
} from '../../support/interactions';
import { renderSpotDetail } from '../../support/social';

const SPOT_ROUTE = `GET /spots/${SPOT_ID}`;
const DELETION_ROUTE = `DELETE /spots/${SPOT_ID}`;
const OWN_SPOT = buildSpot({ authorId: OWN_USER_ID });
const VIDEO_SPOT = buildSpot({ mediaType: 'video', durationSec: 12 });

afterEach(() => act(() => focusManager.setFocused(undefined)));

beforeEach(() => jest.useFakeTimers());

test('a spot without a place label shows its coordinates once', async () => {
  await renderSpotDetail({ spot: buildSpot({ placeLabel: null }) });

  expect(await screen.findAllByText('41.92110° N, 87.63395° W')).toHaveLength(
    1,
  );
});

test.each([
  ['2026-01-01T11:00:00Z', 0],
  ['2026-01-01T10:59:00Z', 1],
])(
  'a spot posted at 12:00 and captured at %s shows %i capture time',
  async (capturedAt, expectedCount) => {
    await renderSpotDetail({ spot: buildSpot({ capturedAt }) });
    await findButton('Share');

    expect(screen.queryAllByText(/Taken/)).toHaveLength(expectedCount);
  },
);

test('Share passes the web link to the share sheet', async () => {
  const { device } = await renderSpotDetail();

  await pressButton('Share');

  expect(device.share.shareUrl).toHaveBeenCalledWith(buildSpot().shareUrl);
});

test('the place row opens the map', async () => {
  await renderSpotDetail();

  await pressButton(/Lincoln Park/);

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeSelected();
});

test('a deleted spot shows the removed state', async () => {
  await renderSpotDetail({
    routes: { [SPOT_ROUTE]: buildErrorReply(404, 'spot_not_found') },
  });

  expect(await screen.findByText('Spot removed')).toBeVisible();
});

test('Retry loads a spot that failed to load', async () => {
  const { server } = await renderSpotDetail({
    routes: { [SPOT_ROUTE]: NETWORK_FAILURE },
  });
  await findButton('Retry');

  server.routes[SPOT_ROUTE] = { data: buildSpot() };
  await pressButton('Retry');

  expect(await screen.findByText(buildSpot().caption)).toBeVisible();
});

test("another user's spot has no Delete", async () => {
  await renderSpotDetail();

  await pressButton('Spot options');

  await findButton('Show on map');
  expect(screen.queryByText('Delete spot')).toBeNull();
});

test('a failed deletion shows the error and keeps the spot', async () => {
  await renderSpotDetail({
    spot: OWN_SPOT,
    routes: { [DELETION_ROUTE]: NETWORK_FAILURE },
  });
  await selectMenuItem('Spot options', 'Delete spot');

  await pressButton('Delete');

  expect(await screen.findByText(/Can't reach Hereabouts/)).toBeOnTheScreen();
  expect(screen.queryByText('Spot removed')).toBeNull();
});

test('a video starts muted and a tap turns its sound on', async () => {
  await renderSpotDetail({ spot: VIDEO_SPOT });
  expect(await screen.findByTestId('video-player')).toHaveProp('isMuted', true);

  await pressButton('Turn sound on');

  expect(screen.getByTestId('video-player')).toHaveProp('isMuted', false);
});

test('a video pauses in the background', async () => {
  await renderSpotDetail({ spot: VIDEO_SPOT });
  expect(await screen.findByTestId('video-player')).toHaveProp(
    'isPaused',
    false,
  );

  await act(async () => focusManager.setFocused(false));

  expect(screen.getByTestId('video-player')).toHaveProp('isPaused', true);
});

test('Retry restarts a video that failed to load', async () => {
  await renderSpotDetail({ spot: VIDEO_SPOT });
  fireEvent(await screen.findByTestId('video-player'), 'error');
  await waitFor(() => expect(screen.queryByTestId('video-player')).toBeNull());

  await pressButton('Retry');

  expect(screen.getByTestId('video-player')).toBeOnTheScreen();
});

test('a video in processing shows once it is live', async () => {
  const { server } = await renderSpotDetail({
    spot: buildSpot({ status: 'uploading' }),
  });
  await screen.findByText('Processing video');
  expect(screen.queryByLabelText('Add a comment')).toBeNull();

  server.routes[SPOT_ROUTE] = { data: buildSpot() };
  await advanceTime(2000);

  expect(await findButton('Share')).toBeVisible();
});
