import { getDefaultCameraDevice } from 'react-native-vision-camera';
import type { CameraFacing, CameraService } from '../../device/camera';
import { toDeviceError } from '../deviceErrors';
import { CameraView } from './CameraView';

const FACINGS: CameraFacing[] = ['back', 'front'];

export const camera: CameraService = {
  View: CameraView,

  async listFacings() {
    try {
      const devices = await Promise.all(
        FACINGS.map(facing => getDefaultCameraDevice(facing)),
      );
      return FACINGS.filter((_, index) => devices[index] != null);
    } catch (error) {
      throw toDeviceError(error, 'camera_unavailable');
    }
  },
};
