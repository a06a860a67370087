import type { ComponentType, Ref } from 'react';
import type { DeviceError } from './errors';

export type CameraFacing = 'back' | 'front';

export interface CameraCapabilities {
  hasFlash: boolean;
  /** Zoom factors, where 1 is the lens's normal field of view. */
  minZoom: number;
  maxZoom: number;
}

export interface Recording {
  /** Requests the stop. Does nothing once the recording has ended. */
  stop(): Promise<void>;
  /** URI of the temporary clip, after `stop` or the automatic stop. */
  result: Promise<string>;
}

export interface CameraViewHandle {
  /** Resolves to the URI of a temporary JPEG file. */
  takePhoto(): Promise<string>;
  startRecording(maxDurationSec: number): Promise<Recording>;
}

/** A live preview that fills its parent. */
export interface CameraViewProps {
  ref?: Ref<CameraViewHandle>;
  isActive: boolean;
  facing: CameraFacing;
  /** Fires the flash for a photo and lights the torch during a recording. */
  isFlashEnabled: boolean;
  isAudioEnabled: boolean;
  zoom: number;
  /** Called each time the camera becomes able to capture. */
  onReady(capabilities: CameraCapabilities): void;
  onError(error: DeviceError): void;
}

export interface CameraService {
  View: ComponentType<CameraViewProps>;
  /** Resolves to an empty array on a device without a camera. */
  listFacings(): Promise<CameraFacing[]>;
}
