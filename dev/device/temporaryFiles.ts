import { DeviceError } from '../../src/device/errors';
import { getSettings } from '../settingsStore';

const blobsByUri = new Map<string, Blob>();

export function assertFreeStorage(): void {
  if (getSettings().isStorageFull) {
    throw new DeviceError('storage_full', 'isStorageFull is true');
  }
}

/** Returns a URI that is valid until `deleteFile` or the next restart. */
export function createFile(blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  blobsByUri.set(uri, blob);
  return uri;
}

export function readFile(uri: string): Blob {
  const blob = blobsByUri.get(uri);
  if (!blob) {
    throw new DeviceError('file_missing', `No file at ${uri}`);
  }
  return blob;
}

export function deleteFile(uri: string): void {
  blobsByUri.delete(uri);
  URL.revokeObjectURL(uri);
}
