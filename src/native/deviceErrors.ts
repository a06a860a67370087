import { DeviceError, type DeviceErrorCode } from '../device/errors';

export function toDeviceError(
  error: unknown,
  code: DeviceErrorCode,
): DeviceError {
  if (error instanceof DeviceError) {
    return error;
  }
  return new DeviceError(
    code,
    error instanceof Error ? error.message : String(error),
  );
}

/** A `catch` handler for library calls whose failures the app does not tell apart. */
export function throwUnknownError(error: unknown): never {
  throw toDeviceError(error, 'unknown');
}
