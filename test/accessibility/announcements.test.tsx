import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { stallUpload } from '../fakes/files';
import { buildPageReply, NETWORK_FAILURE } from '../fakes/server';
import { buildComment, SPOT_ID } from '../support/builders';
import { postFirstSpot, renderPreview } from '../support/capture';
import { advanceTime, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { renderSpotDetail } from '../support/social';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => {
  jest.useFakeTimers();
  announce.mockClear();
});

test("a field's error", async () => {
  await renderApp({ session: null });

  await pressButton('Send me a code');

  expect(announce).toHaveBeenCalledWith(
    'Enter an e-mail address, like name@example.com.',
  );
});

test('a screen that failed to load', async () => {
  await renderSpotDetail({
    routes: { [`GET /spots/${SPOT_ID}`]: NETWORK_FAILURE },
  });
  await screen.findByText("Couldn't load this");

  expect(announce).toHaveBeenCalledWith(
    "Can't reach Hereabouts. Check your connection and try again.",
  );
});

test('a next page that failed to load', async () => {
  const firstPage = buildPageReply([buildComment({ text: 'Newer' })], {
    nextCursor: 'page-2',
  });
  await renderSpotDetail({
    routes: {
      [`GET /spots/${SPOT_ID}/comments`]: ({ params }) =>
        params.cursor ? NETWORK_FAILURE : firstPage,
    },
  });

  fireEvent(await screen.findByText('Newer'), 'endReached');
  await advanceTime();

  expect(announce).toHaveBeenCalledWith("Couldn't load more.");
});

test('the start of an upload', async () => {
  const { disk } = await renderPreview();
  disk.files.upload.mockImplementation(stallUpload);

  await postFirstSpot();

  expect(announce).toHaveBeenCalledWith('Posting your spot');
});

test('the end of an upload', async () => {
  await renderPreview();

  await postFirstSpot();

  expect(announce).toHaveBeenCalledWith('Your spot is on the map.');
});

test('the loss of the connection', async () => {
  const { device } = await renderApp();
  await advanceTime();

  act(() => device.network.setOnline(false));

  expect(announce).toHaveBeenCalledWith("You're offline");
});
