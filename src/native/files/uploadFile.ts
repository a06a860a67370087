import BlobUtil from 'react-native-blob-util';
import { DeviceError } from '../../device/errors';
import type { UploadRequest, UploadResponse } from '../../device/files';
import { toDeviceError } from '../deviceErrors';
import { assertFileExists } from './fileErrors';
import { toFilePath } from './fileUris';

function lowerCaseKeys(
  headers: Record<string, string>,
): Record<string, string> {
  return Object.fromEntries(
    Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]),
  );
}

export async function uploadFile({
  url,
  headers,
  fileUri,
  mimeType,
  signal,
  onProgress,
}: UploadRequest): Promise<UploadResponse> {
  // Android would send an empty part in place of a missing file.
  await assertFileExists(fileUri);
  if (signal.aborted) {
    throw new DeviceError('cancelled', `Upload to url=${url} was aborted`);
  }

  // An array body is sent as multipart, and the library sets its Content-Type.
  const task = BlobUtil.fetch('POST', url, headers, [
    {
      name: 'file',
      filename: 'capture',
      type: mimeType,
      data: BlobUtil.wrap(toFilePath(fileUri)),
    },
  ]);
  task.uploadProgress((sentBytes, totalBytes) => {
    if (totalBytes > 0) {
      onProgress(Math.min(sentBytes / totalBytes, 1));
    }
  });
  const cancelTask = () => task.cancel();
  signal.addEventListener('abort', cancelTask);

  try {
    const response = await task;
    const info = response.info();
    return {
      status: info.status,
      headers: lowerCaseKeys(info.headers),
      body: await response.text(),
    };
  } catch (error) {
    throw toDeviceError(error, signal.aborted ? 'cancelled' : 'network');
  } finally {
    signal.removeEventListener('abort', cancelTask);
  }
}
