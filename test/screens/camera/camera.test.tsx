import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceError } from '../../../src/device/errors';
import { renderCamera } from '../../support/capture';
import {
  advanceTime,
  getButton,
  pressButton,
  setForeground,
} from '../../support/interactions';

const getCameraProps = () =>
  screen.getByTestId('camera', { includeHiddenElements: true }).props;

const listClips = disk => [...disk.temporaryFiles.values()];

beforeEach(() => jest.useFakeTimers());

describe('permissions', () => {
  test('the first visit explains, then asks for each permission in turn', async () => {
    const statuses = {
      camera: 'requestable',
      location: 'requestable',
      microphone: 'requestable',
    };
    const { device } = await renderCamera({ statuses });
    expect(device.permissions.request).not.toHaveBeenCalled();
    device.permissions.request.mockImplementation(async name => {
      statuses[name] = 'granted';
      return 'granted';
    });

    await pressButton('Continue');
    await advanceTime();
    await advanceTime();

    expect(device.permissions.request.mock.calls.flat()).toEqual([
      'camera',
      'location',
      'microphone',
    ]);
  });

  test('the explanation also precedes the location prompt if the camera is granted', async () => {
    const { device } = await renderCamera({
      statuses: { location: 'requestable' },
    });

    expect(screen.getByText('Pin what you see')).toBeVisible();
    expect(device.permissions.request).not.toHaveBeenCalled();
  });

  test('a denied camera leads to the system settings', async () => {
    const { device } = await renderCamera({ statuses: { camera: 'denied' } });

    await pressButton('Open Settings');

    expect(device.permissions.openSettings).toHaveBeenCalledTimes(1);
  });

  test('a permission granted in Settings applies on return', async () => {
    const statuses = { camera: 'denied' };
    await renderCamera({ statuses });
    await pressButton('Open Settings');

    await setForeground(false);
    statuses.camera = 'granted';
    await setForeground(true);

    expect(getButton('Take photo')).toBeEnabled();
  });

  test("a denial survives Android's check, which reports requestable", async () => {
    const { device } = await renderCamera({
      statuses: { camera: 'requestable' },
    });
    device.permissions.request.mockResolvedValue('denied');
    await pressButton('Continue');

    await setForeground(false);
    await setForeground(true);

    expect(screen.getByText('Camera access is off')).toBeVisible();
  });

  test('a denied microphone turns audio off and leaves the shutter enabled', async () => {
    await renderCamera({ statuses: { microphone: 'denied' } });

    expect(screen.getByText(/Videos will be silent/)).toBeVisible();
    expect(getCameraProps().isAudioEnabled).toBe(false);
    expect(getButton('Take photo')).toBeEnabled();
  });

  test('a device without a camera is explained', async () => {
    await renderCamera({ facings: [] });

    expect(screen.getByText('No camera found')).toBeVisible();
  });
});

describe('recording', () => {
  test('a 20 s hold gives at most 15.0 s with a recorder that stops 200 ms late', async () => {
    const { disk } = await renderCamera();

    fireEvent(getButton('Take photo'), 'longPress');
    await advanceTime(20_000);

    expect(listClips(disk)).toEqual(['15000 ms']);
    expect(screen.getByLabelText('Your video')).toBeVisible();
  });

  test('releasing the shutter ends the recording', async () => {
    const { disk } = await renderCamera();
    fireEvent(getButton('Take photo'), 'longPress');
    await advanceTime(3000);

    fireEvent(getButton('Stop recording'), 'pressOut');
    await advanceTime();

    expect(listClips(disk)).toEqual(['3200 ms']);
  });

  test('a release before the recorder starts still records one second', async () => {
    const { disk } = await renderCamera();

    fireEvent(getButton('Take photo'), 'longPress');
    fireEvent(getButton('Take photo'), 'pressOut');
    await advanceTime(5000);

    expect(listClips(disk)).toEqual(['1200 ms']);
  });

  test('a screen reader records with an action and stops with a press', async () => {
    const { disk } = await renderCamera();
    fireEvent(getButton('Take photo'), 'accessibilityAction', {
      nativeEvent: { actionName: 'record' },
    });
    await advanceTime(2000);

    await pressButton('Stop recording');

    expect(listClips(disk)).toEqual(['2200 ms']);
  });

  test('leaving the app keeps what was recorded', async () => {
    await renderCamera();
    fireEvent(getButton('Take photo'), 'longPress');
    await advanceTime(2000);

    await setForeground(false);

    expect(screen.getByLabelText('Your video')).toBeVisible();
  });

  test('an interrupted recording is explained', async () => {
    const { device } = await renderCamera();
    device.camera.handle.startRecording.mockImplementation(async () => ({
      stop: async () => {},
      result: Promise.reject(new DeviceError('recording_interrupted', 'call')),
    }));

    fireEvent(getButton('Take photo'), 'longPress');
    await advanceTime();

    expect(screen.getByText('Recording interrupted')).toBeVisible();
  });
});

test('a double tap takes one photo', async () => {
  const { device } = await renderCamera();

  fireEvent.press(getButton('Take photo'));
  await pressButton('Take photo');

  expect(device.camera.handle.takePhoto).toHaveBeenCalledTimes(1);
});

test('full storage is explained', async () => {
  const { device } = await renderCamera();
  device.camera.handle.takePhoto.mockRejectedValue(
    new DeviceError('storage_full', 'No space is left'),
  );

  await pressButton('Take photo');

  expect(screen.getByText('Your phone is out of storage')).toBeVisible();
});

test('flipping resets the zoom', async () => {
  await renderCamera();
  await pressButton('Zoom 1×');
  expect(getCameraProps()).toMatchObject({ zoom: 2 });

  await pressButton('Flip camera');

  expect(getCameraProps()).toMatchObject({ facing: 'front', zoom: 1 });
});

test('flipping drops a flash that the other lens lacks', async () => {
  await renderCamera();
  await pressButton('Turn flash on');
  expect(getCameraProps()).toMatchObject({ isFlashEnabled: true });

  await pressButton('Flip camera');

  expect(getCameraProps()).toMatchObject({ isFlashEnabled: false });
});

test('the GPS pill stops showing a fix once it is stale', async () => {
  const { emitFix } = await renderCamera();
  emitFix();
  expect(screen.getByText('GPS ±6 m')).toBeVisible();

  await advanceTime(30_001);

  expect(screen.getByText('Finding GPS…')).toBeVisible();
});

test.each([
  ['in the background', () => setForeground(false)],
  ['after closing', () => pressButton('Close camera')],
  ['on the Preview of a located photo', () => pressButton('Take photo')],
])('the camera and GPS stop %s', async (_name, leaveCamera) => {
  const { emitFix, watchers } = await renderCamera();
  emitFix();

  await leaveCamera();

  expect(getCameraProps().isActive).toBe(false);
  expect(watchers.size).toBe(0);
});
