import type { CameraFacing } from '../src/device/camera';

/** The file in server/dev/photos/ that each stand-in camera points at. */
export const SCENE_FILE_NAMES: Record<CameraFacing, string> = {
  back: 'dogs.webp',
  front: 'red_panda.webp',
};
