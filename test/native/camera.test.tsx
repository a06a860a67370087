import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import * as VisionCamera from 'react-native-vision-camera';
import { camera } from '../../src/native/camera/camera';

jest.mock('react-native-blob-util', () => require('./support/blobUtil'));
jest.mock('react-native-vision-camera', () => ({
  CommonResolutions: {},
  NativePreviewView: 'NativePreviewView',
  getDefaultCameraDevice: jest.fn(),
  useCamera: jest.fn(),
  usePhotoOutput: jest.fn(),
  usePreviewOutput: jest.fn(),
  useVideoOutput: jest.fn(),
}));

let controller;
let photoOutput;
let videoOutput;
let recorder;

function createController(hasFlash: boolean) {
  return {
    device: { hasFlash, hasTorch: hasFlash },
    minZoom: 1,
    maxZoom: 123,
    setZoom: jest.fn(async () => {}),
    setTorchMode: jest.fn(async () => {}),
  };
}

function emitSessionEvent(name: string, argument?: unknown) {
  act(() => VisionCamera.useCamera.mock.lastCall[0][name](argument));
}

function renderRunningCamera(overrides = {}) {
  const props = {
    ref: createRef(),
    isActive: true,
    facing: 'back',
    isFlashEnabled: false,
    isAudioEnabled: true,
    zoom: 1,
    onReady: jest.fn(),
    onError: jest.fn(),
    ...overrides,
  };
  const { rerender } = render(<camera.View {...props} />);
  emitSessionEvent('onStarted');
  return {
    ...props,
    setProps: changes => rerender(<camera.View {...props} {...changes} />),
  };
}

async function startRecording(overrides = {}) {
  const { ref, setProps } = renderRunningCamera(overrides);
  const recording = await act(() => ref.current.startRecording(14.8));
  const [onFinish, onError] = recorder.startRecording.mock.lastCall;
  return {
    recording,
    setProps,
    finishRecording: () => act(async () => onFinish('/tmp/clip.mp4')),
    failRecording: () => act(async () => onError(new Error('ERROR_UNKNOWN'))),
  };
}

beforeEach(() => {
  controller = createController(true);
  recorder = {
    startRecording: jest.fn(async () => {}),
    stopRecording: jest.fn(async () => {}),
  };
  photoOutput = {
    capturePhotoToFile: jest.fn(async () => ({ filePath: '/tmp/photo.jpg' })),
  };
  videoOutput = { createRecorder: jest.fn(async () => recorder) };
  VisionCamera.useCamera.mockImplementation(() => controller);
  VisionCamera.usePhotoOutput.mockReturnValue(photoOutput);
  VisionCamera.useVideoOutput.mockReturnValue(videoOutput);
});

test('lists only the facings that have a camera', async () => {
  VisionCamera.getDefaultCameraDevice.mockImplementation(async facing =>
    facing === 'front' ? {} : undefined,
  );
  expect(await camera.listFacings()).toEqual(['front']);
});

describe('session', () => {
  test('reports its capabilities once when it starts', () => {
    const { onReady, setProps } = renderRunningCamera();
    setProps({ zoom: 2 });
    expect(onReady.mock.calls).toEqual([
      [{ hasFlash: true, minZoom: 1, maxZoom: 10 }],
    ]);
  });

  test('reports the capabilities of the other camera after a flip', () => {
    const { onReady, setProps } = renderRunningCamera();
    controller = createController(false);
    setProps({ facing: 'front' });
    expect(onReady.mock.lastCall[0].hasFlash).toBe(false);
  });

  test('is removed while the view is inactive', () => {
    renderRunningCamera().setProps({ isActive: false });
    expect(screen.toJSON()).toBeNull();
  });

  test('is ready again when a new session starts after a reactivation', () => {
    const { onReady, setProps } = renderRunningCamera();
    setProps({ isActive: false });
    setProps({ isActive: true });
    expect(onReady).toHaveBeenCalledTimes(1);

    emitSessionEvent('onStarted');
    expect(onReady).toHaveBeenCalledTimes(2);
  });

  test('does not report a superseded zoom request as an error', async () => {
    const { onError, setProps } = renderRunningCamera();
    controller.setZoom.mockRejectedValue(new Error('Cancelled'));
    await act(async () => setProps({ zoom: 2 }));
    expect(controller.setZoom).toHaveBeenLastCalledWith(2);
    expect(onError).not.toHaveBeenCalled();
  });

  test('is unavailable while another app uses the camera', () => {
    const { onError } = renderRunningCamera();
    emitSessionEvent(
      'onInterruptionStarted',
      'video-device-in-use-by-another-client',
    );
    expect(onError.mock.lastCall[0].code).toBe('camera_unavailable');
  });

  test('is ready again, without an error, after a stay in the background', () => {
    const { onError, onReady } = renderRunningCamera();
    emitSessionEvent(
      'onInterruptionStarted',
      'video-device-not-available-in-background',
    );
    emitSessionEvent('onInterruptionEnded');
    expect(onReady).toHaveBeenCalledTimes(2);
    expect(onError).not.toHaveBeenCalled();
  });
});

describe('photo', () => {
  test('resolves to a file URI', async () => {
    const { ref } = renderRunningCamera();
    expect(await ref.current.takePhoto()).toBe('file:///tmp/photo.jpg');
  });

  test('fires the flash when it is enabled', async () => {
    await renderRunningCamera({ isFlashEnabled: true }).ref.current.takePhoto();
    expect(photoOutput.capturePhotoToFile.mock.lastCall[0]).toEqual({
      flashMode: 'on',
    });
  });
});

describe('recording', () => {
  test('passes its limit in seconds', async () => {
    await startRecording();
    expect(videoOutput.createRecorder).toHaveBeenCalledWith({
      maxDuration: 14.8,
    });
  });

  test('resolves to a file URI after stop', async () => {
    const { recording, finishRecording } = await startRecording();
    await recording.stop();
    await finishRecording();
    expect(recorder.stopRecording).toHaveBeenCalledTimes(1);
    expect(await recording.result).toBe('file:///tmp/clip.mp4');
  });

  test('ignores stop after it has ended', async () => {
    const { recording, finishRecording } = await startRecording();
    await finishRecording();
    await recording.stop();
    expect(recorder.stopRecording).not.toHaveBeenCalled();
  });

  test('accepts a stop that races with the automatic stop', async () => {
    const { recording } = await startRecording();
    recorder.stopRecording.mockRejectedValue(new Error('Not recording!'));
    await expect(recording.stop()).resolves.toBeUndefined();
  });

  test('rejects with recording_interrupted when the recorder fails', async () => {
    const { recording, failRecording } = await startRecording();
    await failRecording();
    await expect(recording.result).rejects.toMatchObject({
      code: 'recording_interrupted',
    });
  });

  test('stops when the view becomes inactive', async () => {
    const { setProps } = await startRecording();
    setProps({ isActive: false });
    expect(recorder.stopRecording).toHaveBeenCalledTimes(1);
  });

  test('keeps an inactive session running until its file is written', async () => {
    const { finishRecording, setProps } = await startRecording();
    setProps({ isActive: false });
    expect(screen.toJSON()).not.toBeNull();
    expect(VisionCamera.useCamera.mock.lastCall[0].isActive).toBe(true);

    await finishRecording();
    expect(screen.toJSON()).toBeNull();
  });

  test('lights the torch only while it runs', async () => {
    const { finishRecording } = await startRecording({ isFlashEnabled: true });
    await finishRecording();
    expect(controller.setTorchMode.mock.calls.flat()).toEqual([
      'off',
      'on',
      'off',
    ]);
  });
});
