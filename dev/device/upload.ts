import { DeviceError } from '../../src/device/errors';
import type { UploadRequest, UploadResponse } from '../../src/device/files';
import { subscribeToSettings } from '../settingsStore';
import { deviceLog } from './deviceLog';
import { isDisconnected } from './network';
import { readFile } from './temporaryFiles';

function parseHeaders(request: XMLHttpRequest): Record<string, string> {
  const lines = request.getAllResponseHeaders().matchAll(/^(.+?): (.*)$/gm);
  return Object.fromEntries([...lines].map(line => line.slice(1)));
}

export async function upload({
  url,
  headers,
  fileUri,
  mimeType,
  signal,
  onProgress,
}: UploadRequest): Promise<UploadResponse> {
  const file = new Blob([readFile(fileUri)], { type: mimeType });
  deviceLog.uploadSizesBytes.push(file.size);
  const form = new FormData();
  form.append('file', file);
  const request = new XMLHttpRequest();
  let unsubscribe = (): void => {};

  return new Promise<UploadResponse>((resolve, reject) => {
    const failUpload = (code: 'cancelled' | 'network'): void => {
      request.abort();
      reject(new DeviceError(code, `Upload to ${url} ended: ${code}`));
    };
    if (signal.aborted) {
      return failUpload('cancelled');
    }
    signal.addEventListener('abort', () => failUpload('cancelled'));
    unsubscribe = subscribeToSettings(() => {
      if (isDisconnected()) {
        failUpload('network');
      }
    });
    request.onerror = () => failUpload('network');
    request.upload.onprogress = event => onProgress(event.loaded / event.total);
    request.onload = () =>
      resolve({
        status: request.status,
        headers: parseHeaders(request),
        body: request.responseText,
      });
    request.open('POST', url);
    for (const [name, value] of Object.entries(headers)) {
      request.setRequestHeader(name, value);
    }
    request.send(form);
  }).finally(() => unsubscribe());
}
