export type DeviceErrorCode =
  | 'camera_unavailable'
  | 'cancelled'
  | 'file_missing'
  | 'network'
  | 'recording_interrupted'
  | 'storage_full'
  | 'unknown';

/** The only error type that device services throw. Callers branch on `code`. */
export class DeviceError extends Error {
  readonly code: DeviceErrorCode;

  constructor(code: DeviceErrorCode, message: string) {
    super(message);
    this.name = 'DeviceError';
    this.code = code;
  }
}

export function getDeviceErrorCode(error: unknown): DeviceErrorCode {
  return error instanceof DeviceError ? error.code : 'unknown';
}
