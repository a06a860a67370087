import type {
  CameraPhotoOutput,
  CameraVideoOutput,
} from 'react-native-vision-camera';
import type { Recording } from '../../device/camera';
import { throwWriteError } from '../files/fileErrors';
import { toFileUri } from '../files/fileUris';

function throwCameraError(error: unknown): Promise<never> {
  return throwWriteError(error, 'camera_unavailable');
}

export async function capturePhoto(
  output: CameraPhotoOutput,
  isFlashEnabled: boolean,
): Promise<string> {
  const { filePath } = await output
    .capturePhotoToFile({ flashMode: isFlashEnabled ? 'on' : 'off' }, {})
    .catch(throwCameraError);
  return toFileUri(filePath);
}

export async function recordVideo(
  output: CameraVideoOutput,
  maxDurationSec: number,
): Promise<Recording> {
  const recorder = await output
    .createRecorder({ maxDuration: maxDurationSec })
    .catch(throwCameraError);

  let onFinish: (path: string) => void;
  let onError: (error: Error) => void;
  const result = new Promise<string>((resolve, reject) => {
    onFinish = resolve;
    onError = reject;
  }).then(toFileUri, error => throwWriteError(error, 'recording_interrupted'));

  await recorder
    .startRecording(
      path => onFinish(path),
      error => onError(error),
    )
    .catch(throwCameraError);

  // On iOS all recorders of an output share one file output, so a late stop would end the next clip.
  let hasEnded = false;
  const markEnded = () => {
    hasEnded = true;
  };
  result.then(markEnded, markEnded);

  return {
    result,
    async stop() {
      if (!hasEnded) {
        // Android rejects when the automatic stop came first. `result` reports the outcome.
        await recorder.stopRecording().catch(() => {});
      }
    },
  };
}
