import type { CameraFacing, Recording } from '../../src/device/camera';
import { DeviceError } from '../../src/device/errors';
import { SCENE_FILE_NAMES } from '../cameraScenes';
import { getSettings } from '../settingsStore';
import { assertFreeStorage, createFile } from './temporaryFiles';
import { requestClip } from './videoEncoder';

const SENSOR_WIDTH_PX = 1800;
const SENSOR_HEIGHT_PX = 2400;
const MIN_CLIP_DURATION_SEC = 0.2;
const INTERRUPTION_DELAY_SEC = 1;

export function getSceneUrl(facing: CameraFacing): string {
  const fileName = SCENE_FILE_NAMES[facing];
  return new URL(`../../server/dev/photos/${fileName}`, import.meta.url).href;
}

export async function takePhoto(
  facing: CameraFacing,
  zoom: number,
): Promise<string> {
  assertFreeStorage();
  const response = await fetch(getSceneUrl(facing));
  const scene = await createImageBitmap(await response.blob());
  const scale =
    zoom *
    Math.max(SENSOR_WIDTH_PX / scene.width, SENSOR_HEIGHT_PX / scene.height);
  const canvas = new OffscreenCanvas(SENSOR_WIDTH_PX, SENSOR_HEIGHT_PX);
  // `willReadFrequently` keeps the canvas off the GPU, which is emulated in headless runs.
  const context = canvas.getContext('2d', { willReadFrequently: true });
  context?.translate(SENSOR_WIDTH_PX / 2, SENSOR_HEIGHT_PX / 2);
  context?.scale(scale, scale);
  context?.drawImage(scene, -scene.width / 2, -scene.height / 2);
  return createFile(
    await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.95 }),
  );
}

export function startRecording(
  facing: CameraFacing,
  hasAudio: boolean,
  maxDurationSec: number,
): Recording {
  assertFreeStorage();
  const startTime = performance.now();
  const isInterrupted = getSettings().cameraFault === 'interrupted';
  const stopSignal = Promise.withResolvers<void>();
  setTimeout(
    stopSignal.resolve,
    (isInterrupted ? INTERRUPTION_DELAY_SEC : maxDurationSec) * 1000,
  );

  async function finishRecording(): Promise<string> {
    if (getSettings().cameraFault === 'interrupted') {
      throw new DeviceError(
        'recording_interrupted',
        'cameraFault is "interrupted"',
      );
    }
    assertFreeStorage();
    const elapsedSec = (performance.now() - startTime) / 1000;
    const durationSec = Math.min(
      Math.max(elapsedSec, MIN_CLIP_DURATION_SEC),
      maxDurationSec,
    );
    return createFile(
      await requestClip(
        `record?facing=${facing}&hasAudio=${hasAudio}&durationSec=${durationSec}`,
      ),
    );
  }

  return {
    stop: async () => stopSignal.resolve(),
    result: stopSignal.promise.then(finishRecording),
  };
}
