import BlobUtil from 'react-native-blob-util';
import { DeviceError, type DeviceErrorCode } from '../../device/errors';
import { toDeviceError } from '../deviceErrors';
import { toFilePath } from './fileUris';

/** CameraX refuses to record below 50 MiB, and no capture is larger than that. */
const LOW_STORAGE_BYTES = 64 * 1024 * 1024;

export async function assertFileExists(uri: string): Promise<void> {
  if (!(await BlobUtil.fs.exists(toFilePath(uri)))) {
    throw new DeviceError('file_missing', `No file exists at uri=${uri}`);
  }
}

/**
 * The libraries report a full disk only in message text, which iOS localises,
 * so the cause of a failed write is read from the free space.
 */
export async function throwWriteError(
  error: unknown,
  fallbackCode: DeviceErrorCode = 'unknown',
): Promise<never> {
  const space = await BlobUtil.fs.df().catch(() => null);
  // iOS sets `free` to a number; Android sets `internal_free` to a string.
  const freeBytes = Number(space?.free ?? space?.internal_free);
  throw toDeviceError(
    error,
    freeBytes < LOW_STORAGE_BYTES ? 'storage_full' : fallbackCode,
  );
}
