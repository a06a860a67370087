import { useRef, useState, type RefObject } from 'react';
import type { CameraViewHandle } from '../../../device/camera';
import {
  getDeviceErrorCode,
  type DeviceErrorCode,
} from '../../../device/errors';
import type { Capture } from '../../../utils/capture';

/** Recorders overshoot by up to 200 ms, and the server refuses more than 15.0 s. */
export const RECORDING_STOP_SEC = 14.8;

/** A recorder that is stopped before its first key frame writes no playable file. */
const MIN_RECORDING_MS = 1000;

export type CapturedFile = Omit<Capture, 'position'>;

export interface Shutter {
  cameraRef: RefObject<CameraViewHandle | null>;
  /** True from the press until the file is ready. */
  isBusy: boolean;
  isRecording: boolean;
  errorCode: DeviceErrorCode | null;
  clearError(): void;
  takePhoto(): void;
  startRecording(): void;
  /** Does nothing unless a recording is starting or running. */
  stopRecording(): void;
}

export function useShutter(
  onCaptured: (file: CapturedFile) => void | Promise<void>,
): Shutter {
  const cameraRef = useRef<CameraViewHandle>(null);
  const requestStopRef = useRef<() => void>(undefined);
  // State would admit a second press that arrives before the next render.
  const isBusyRef = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [isRecording, setIsRecording] = useState(false);
  const [errorCode, setErrorCode] = useState<DeviceErrorCode | null>(null);

  async function recordClip(camera: CameraViewHandle): Promise<string> {
    const stopRequest = new Promise<void>(resolve => {
      requestStopRef.current = resolve;
    });
    const recording = await camera.startRecording(RECORDING_STOP_SEC);
    setIsRecording(true);
    const minimumDurationTimer = setTimeout(async () => {
      await stopRequest;
      await recording.stop();
    }, MIN_RECORDING_MS);
    try {
      return await recording.result;
    } finally {
      clearTimeout(minimumDurationTimer);
      setIsRecording(false);
    }
  }

  async function captureFile(mediaType: Capture['mediaType']): Promise<void> {
    const camera = cameraRef.current;
    if (!camera || isBusyRef.current) {
      return;
    }
    isBusyRef.current = true;
    setIsBusy(true);
    setErrorCode(null);
    const shutterTime = Date.now();
    try {
      const uri = await (mediaType === 'photo'
        ? camera.takePhoto()
        : recordClip(camera));
      await onCaptured({ mediaType, uri, shutterTime });
    } catch (error) {
      setErrorCode(getDeviceErrorCode(error));
    } finally {
      isBusyRef.current = false;
      setIsBusy(false);
    }
  }

  return {
    cameraRef,
    isBusy,
    isRecording,
    errorCode,
    clearError: () => setErrorCode(null),
    takePhoto: () => captureFile('photo'),
    startRecording: () => captureFile('video'),
    stopRecording: () => requestStopRef.current?.(),
  };
}
