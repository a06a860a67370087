import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { AppProviders } from '../../../src/AppProviders';
import { AvatarCamera } from '../../../src/screens/camera/AvatarCamera';
import { createFakeCamera } from '../../fakes/camera';
import { createFakeDevice } from '../../fakes/device';
import { createFakeDisk } from '../../fakes/files';
import { API_BASE_URL } from '../../support/builders';
import { advanceTime, pressButton } from '../../support/interactions';

async function renderAvatarCamera(cameraStatus = 'granted') {
  const disk = createFakeDisk();
  const device = createFakeDevice({
    camera: createFakeCamera(disk),
    compression: disk.compression,
    files: disk.files,
  });
  device.permissions.check.mockResolvedValue(cameraStatus);
  const onClosed = jest.fn();
  render(
    <AppProviders config={{ apiBaseUrl: API_BASE_URL }} device={device}>
      <AvatarCamera onClosed={onClosed} />
    </AppProviders>,
  );
  // The stored state loads first, then the permission.
  await advanceTime();
  await advanceTime();
  return { device, disk, onClosed };
}

function finishDismissal() {
  fireEvent(screen.UNSAFE_getByType(Modal), 'dismiss');
}

beforeEach(() => jest.useFakeTimers());

test('it returns the resized photo and removes the original', async () => {
  const { disk, onClosed } = await renderAvatarCamera();

  await pressButton('Take photo');
  finishDismissal();

  expect([...disk.temporaryFiles]).toEqual([
    [onClosed.mock.calls[0][0], 'compressed photo'],
  ]);
});

test('it opens the front camera without audio or GPS', async () => {
  const { device } = await renderAvatarCamera();

  expect(screen.getByTestId('camera').props).toMatchObject({
    facing: 'front',
    isAudioEnabled: false,
  });
  expect(device.location.watchPosition).not.toHaveBeenCalled();
});

test('closing the explanation of a denial returns no photo', async () => {
  const { onClosed } = await renderAvatarCamera('denied');
  expect(screen.getByText('Camera access is off')).toBeVisible();

  await pressButton('Close camera');
  finishDismissal();

  expect(onClosed.mock.calls).toEqual([[null]]);
});
