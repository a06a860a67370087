import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  type ReactElement,
} from 'react';
import type {
  CameraFacing,
  CameraService,
  CameraViewProps,
} from '../../src/device/camera';
import { DeviceError } from '../../src/device/errors';
import type { DeviceSettings } from '../deviceSettings';
import { getSettings, useSettings } from '../settingsStore';
import { getSceneUrl, startRecording, takePhoto } from './capture';

const FACINGS: Record<DeviceSettings['cameras'], CameraFacing[]> = {
  both: ['back', 'front'],
  back_only: ['back'],
  none: [],
};

function CameraView({
  ref,
  isActive,
  facing,
  isAudioEnabled,
  zoom,
  onReady,
  onError,
}: CameraViewProps): ReactElement {
  const isAvailable = useSettings().cameraFault !== 'unavailable';

  const reportState = useEffectEvent(() => {
    if (isAvailable) {
      onReady({ hasFlash: facing === 'back', minZoom: 1, maxZoom: 8 });
    } else {
      onError(
        new DeviceError('camera_unavailable', 'cameraFault is "unavailable"'),
      );
    }
  });
  useEffect(() => {
    if (isActive) {
      // A native camera reports asynchronously, after the effects of its parents.
      const timer = setTimeout(() => reportState());
      return () => clearTimeout(timer);
    }
  }, [isActive, isAvailable, facing]);

  useImperativeHandle(ref, () => ({
    takePhoto: () => takePhoto(facing, zoom),
    startRecording: async maxDurationSec =>
      startRecording(facing, isAudioEnabled, maxDurationSec),
  }));

  const imageStyle = { transform: `scale(${zoom})` };
  return (
    <div className="fill camera">
      {isActive && isAvailable && (
        <img
          className="fill cover"
          alt=""
          src={getSceneUrl(facing)}
          style={imageStyle}
        />
      )}
    </div>
  );
}

export const camera: CameraService = {
  View: CameraView,
  listFacings: async () => FACINGS[getSettings().cameras],
};
