import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';
import {
  type CameraController,
  CommonResolutions,
  NativePreviewView,
  useCamera,
  usePhotoOutput,
  usePreviewOutput,
  useVideoOutput,
} from 'react-native-vision-camera';
import type { CameraViewProps, Recording } from '../../device/camera';
import { toDeviceError } from '../deviceErrors';
import { capturePhoto, recordVideo } from './capture';

/** iPhones report a digital zoom of over 100. */
const MAX_USABLE_ZOOM = 10;

/**
 * Android rejects a zoom or torch request that a newer request or a closing session supersedes.
 * The library's `zoom` and `torchMode` props would report that as a camera error.
 */
function ignoreSupersededRequest(): void {}

interface CameraSessionProps extends CameraViewProps {
  isRecording: boolean;
  onRecordingStart(recording: Recording): void;
}

/** Runs the camera for as long as it is mounted. */
export function CameraSession({
  ref,
  isActive,
  isRecording,
  facing,
  isFlashEnabled,
  isAudioEnabled,
  zoom,
  onReady,
  onError,
  onRecordingStart,
}: CameraSessionProps): ReactElement {
  const [isRunning, setIsRunning] = useState(false);
  const [isInterrupted, setIsInterrupted] = useState(false);

  const previewOutput = usePreviewOutput();
  const photoOutput = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.QHD_4_3,
  });
  const videoOutput = useVideoOutput({
    enableAudio: isAudioEnabled,
    fileType: 'mp4',
    targetResolution: CommonResolutions.FHD_16_9,
  });

  const controller = useCamera({
    isActive: true,
    device: facing,
    outputs: [previewOutput, photoOutput, videoOutput],
    allowBackgroundAudioPlayback: true,
    onStarted: () => {
      setIsRunning(true);
      setIsInterrupted(false);
    },
    onStopped: () => setIsRunning(false),
    onInterruptionStarted: reason => {
      setIsInterrupted(true);
      if (reason !== 'video-device-not-available-in-background') {
        onError(toDeviceError(`Interrupted: ${reason}`, 'camera_unavailable'));
      }
    },
    onInterruptionEnded: () => setIsInterrupted(false),
    onError: error => onError(toDeviceError(error, 'camera_unavailable')),
  });
  // A flip replaces the controller, and on iOS does not restart the session.
  const readyController =
    isActive && isRunning && !isInterrupted ? controller : undefined;

  const reportReady = useEffectEvent(
    ({ device, minZoom, maxZoom }: CameraController) =>
      onReady({
        hasFlash: device.hasFlash,
        minZoom,
        maxZoom: Math.min(maxZoom, MAX_USABLE_ZOOM),
      }),
  );
  useEffect(() => {
    if (readyController) {
      reportReady(readyController);
    }
  }, [readyController]);

  useEffect(() => {
    readyController?.setZoom(zoom).catch(ignoreSupersededRequest);
  }, [readyController, zoom]);

  const isTorchOn = isRecording && isFlashEnabled;
  useEffect(() => {
    if (readyController?.device.hasTorch) {
      readyController
        .setTorchMode(isTorchOn ? 'on' : 'off')
        .catch(ignoreSupersededRequest);
    }
  }, [readyController, isTorchOn]);

  useImperativeHandle(ref, () => ({
    takePhoto: () => capturePhoto(photoOutput, isFlashEnabled),
    async startRecording(maxDurationSec) {
      const recording = await recordVideo(videoOutput, maxDurationSec);
      onRecordingStart(recording);
      return recording;
    },
  }));

  return (
    <NativePreviewView
      previewOutput={previewOutput}
      resizeMode="cover"
      style={StyleSheet.absoluteFill}
    />
  );
}
