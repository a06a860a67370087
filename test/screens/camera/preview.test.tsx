import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { DeviceError } from '../../../src/device/errors';
import {
  openCamera,
  postFirstSpot,
  renderCamera,
  renderPreview,
} from '../../support/capture';
import {
  advanceTime,
  answerDialog,
  getButton,
  pressButton,
} from '../../support/interactions';

const WAITING_TEXT = 'Waiting for GPS. Spots need your location.';
const EMOJI = '\u{1F3D4}';

function typeCaption(text) {
  fireEvent.changeText(screen.getByLabelText('Caption'), text);
}

beforeEach(() => jest.useFakeTimers());

describe('position', () => {
  test('Post waits for a fix, which may follow the shutter', async () => {
    const { emitFix } = await renderCamera();
    await pressButton('Take photo');
    expect(screen.getByText(WAITING_TEXT)).toBeVisible();
    expect(getButton('Post')).toBeDisabled();

    await advanceTime(29_000);
    emitFix();

    expect(screen.getByText('43.17012° N, 4.80033° W · ±6 m')).toBeVisible();
    expect(getButton('Post')).toBeEnabled();
  });

  test('Preview says that the position is public', async () => {
    await renderPreview();

    expect(
      screen.getByText('Anyone can see exactly where this was taken.'),
    ).toBeVisible();
  });

  test('a fix more than 30 s after the shutter leaves only Retake', async () => {
    const { emitFix } = await renderCamera();
    await pressButton('Take photo');

    await advanceTime(30_000);
    emitFix();

    expect(screen.getByText(/No GPS in time/)).toBeVisible();
    expect(getButton('Post')).toBeDisabled();
  });

  test('the position stays frozen while the user travels', async () => {
    const { backend, emitFix } = await renderPreview();

    await advanceTime(60_000);
    emitFix({ lat: 43.35 });
    await postFirstSpot();

    expect(backend.spots).toMatchObject([{ lat: 43.17012 }]);
  });

  test('a video is pinned where its recording started', async () => {
    const { emitFix } = await renderCamera();
    emitFix({ lat: 10 });
    fireEvent(getButton('Take photo'), 'longPress');

    await advanceTime(14_000);
    emitFix({ lat: 11 });
    await advanceTime(1000);

    expect(screen.getByText(/^10.00000° N/)).toBeVisible();
  });

  test.each([
    ['denied', 'Location access is off'],
    ['approximate', 'Precise location is off'],
  ])('%s location is explained, with Settings', async (location, text) => {
    const { device } = await renderCamera({ statuses: { location } });
    await pressButton('Take photo');

    await pressButton('Open Settings');

    expect(screen.getByText(text)).toBeVisible();
    expect(getButton('Post')).toBeDisabled();
    expect(device.permissions.openSettings).toHaveBeenCalled();
  });

  // iOS reports the permission as denied while the services are disabled.
  test.each(['granted', 'denied'])(
    'disabled location services are explained with the permission %s',
    async location => {
      const { emitLocationError } = await renderCamera({
        statuses: { location },
      });
      await pressButton('Take photo');

      emitLocationError('services_disabled');

      expect(screen.getByText('Location services are off')).toBeVisible();
    },
  );

  test('a mocked fix is explained and does not enable Post', async () => {
    const { emitFix } = await renderCamera();
    await pressButton('Take photo');

    emitFix({ isMocked: true });

    expect(screen.getByText('Your location is simulated')).toBeVisible();
    expect(getButton('Post')).toBeDisabled();
  });
});

test('a caption may have 200 code points and no more', async () => {
  await renderPreview();

  typeCaption(EMOJI.repeat(200));
  expect(getButton('Post')).toBeEnabled();

  typeCaption(EMOJI.repeat(201));
  expect(getButton('Post')).toBeDisabled();
});

test('declining the first-post question posts nothing', async () => {
  const { disk } = await renderPreview();
  await pressButton('Post');

  await answerDialog('Not now');

  expect(disk.files.persist).not.toHaveBeenCalled();
  expect(getButton('Post')).toBeEnabled();
});

test('the second post asks no question', async () => {
  const { backend, emitFix } = await renderPreview();
  await postFirstSpot();
  await openCamera();
  emitFix();
  await pressButton('Take photo');

  await pressButton('Post');

  expect(backend.spots).toHaveLength(2);
});

test('a failure to store is shown, and Post then works with the same caption', async () => {
  const { backend, disk } = await renderPreview();
  disk.files.persist.mockRejectedValueOnce(
    new DeviceError('storage_full', 'No space is left'),
  );
  typeCaption('Last of the snow');
  await postFirstSpot();
  expect(screen.getByText(/out of storage/)).toBeVisible();

  await pressButton('Post');

  expect(backend.spots).toMatchObject([{ caption: 'Last of the snow' }]);
});

test("Android's back button asks first, and Keep retains the caption", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderPreview();
  typeCaption('Last of the snow');

  const listeners = addListener.mock.calls.map(([, listener]) => listener);
  act(() => listeners.reverse().some(listener => listener()));
  await advanceTime();
  await answerDialog('Keep');

  expect(screen.getByLabelText('Caption')).toHaveDisplayValue(
    'Last of the snow',
  );
});

test('a confirmed Retake removes the file and returns to the camera', async () => {
  const { disk } = await renderPreview();
  await pressButton('Retake');

  await answerDialog('Discard');

  expect(disk.temporaryFiles.size).toBe(0);
  expect(getButton('Take photo')).toBeEnabled();
});
