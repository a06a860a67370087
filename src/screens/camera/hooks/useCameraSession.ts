import { useEffect, useState } from 'react';
import type { CameraCapabilities, CameraFacing } from '../../../device/camera';

const DEFAULT_CAPABILITIES = { hasFlash: false, minZoom: 1, maxZoom: 1 };

export interface CameraSession {
  status: 'failed' | 'ready' | 'starting';
  /** Changes when the camera view must be mounted again. */
  restartCount: number;
  facing: CameraFacing;
  capabilities: CameraCapabilities;
  isFlashEnabled: boolean;
  zoom: number;
  flipCamera(): void;
  toggleFlash(): void;
  /** Clamps the result to the range of the lens. */
  updateZoom(computeZoom: (zoom: number) => number): void;
  markReady(capabilities: CameraCapabilities): void;
  markFailed(): void;
  restartCamera(): void;
}

export function useCameraSession(
  initialFacing: CameraFacing,
  isActive: boolean,
): CameraSession {
  const [status, setStatus] = useState<CameraSession['status']>('starting');
  const [restartCount, setRestartCount] = useState(0);
  const [facing, setFacing] = useState(initialFacing);
  const [capabilities, setCapabilities] = useState(DEFAULT_CAPABILITIES);
  const [isFlashSelected, setIsFlashSelected] = useState(false);
  const [zoom, setZoom] = useState(1);

  useEffect(() => {
    if (!isActive) {
      setStatus('starting');
    }
  }, [isActive]);

  return {
    status,
    restartCount,
    facing,
    capabilities,
    isFlashEnabled: isFlashSelected && capabilities.hasFlash,
    zoom,
    flipCamera() {
      setStatus('starting');
      setFacing(facing === 'back' ? 'front' : 'back');
      setZoom(1);
    },
    toggleFlash: () => setIsFlashSelected(!isFlashSelected),
    updateZoom(computeZoom) {
      const { minZoom, maxZoom } = capabilities;
      setZoom(current =>
        Math.min(Math.max(computeZoom(current), minZoom), maxZoom),
      );
    },
    markReady(reportedCapabilities) {
      setCapabilities(reportedCapabilities);
      setStatus('ready');
    },
    markFailed: () => setStatus('failed'),
    restartCamera() {
      setStatus('starting');
      setRestartCount(restartCount + 1);
    },
  };
}
