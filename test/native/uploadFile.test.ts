import { uploadFile } from '../../src/native/files/uploadFile';
import blobUtil, { fileSystem } from './support/blobUtil';

jest.mock('react-native-blob-util', () => require('./support/blobUtil'));

function createTask() {
  const controls = {};
  const promise = new Promise((resolve, reject) => {
    Object.assign(controls, {
      fail: reject,
      cancel: () => reject(new Error('canceled')),
      uploadProgress: jest.fn(),
      respond: (status, headers = {}, body = '') =>
        resolve({ info: () => ({ status, headers }), text: () => body }),
    });
  });
  return Object.assign(promise, controls);
}

let task;
let controller;
let request;

/** Resolves once the native request has started. */
async function startUpload() {
  const response = uploadFile(request);
  await new Promise(setImmediate);
  return { response };
}

beforeEach(() => {
  fileSystem.set('/captures/a.mp4', 'clip');
  task = createTask();
  blobUtil.fetch.mockReset().mockReturnValue(task);
  controller = new AbortController();
  request = {
    url: 'https://hereabouts.example/media',
    headers: { Authorization: 'Bearer token' },
    fileUri: 'file:///captures/a.mp4',
    mimeType: 'video/mp4',
    signal: controller.signal,
    onProgress: jest.fn(),
  };
});

test('sends the path, without its scheme, as the multipart field "file"', async () => {
  await startUpload();
  expect(blobUtil.fetch).toHaveBeenCalledWith(
    'POST',
    request.url,
    request.headers,
    [
      {
        name: 'file',
        filename: 'capture',
        type: 'video/mp4',
        data: 'ReactNativeBlobUtil-file:///captures/a.mp4',
      },
    ],
  );
});

test('resolves an error status with lower-case header names', async () => {
  task.respond(429, { 'Retry-After': '30' }, '{}');
  expect(await uploadFile(request)).toEqual({
    status: 429,
    headers: { 'retry-after': '30' },
    body: '{}',
  });
});

test('reports progress as a fraction when the total is known', async () => {
  await startUpload();
  const [reportProgress] = task.uploadProgress.mock.lastCall;
  reportProgress(10, -1);
  reportProgress(25, 100);
  expect(request.onProgress.mock.calls).toEqual([[0.25]]);
});

test('an abort cancels the running request', async () => {
  const { response } = await startUpload();
  controller.abort();
  await expect(response).rejects.toMatchObject({ code: 'cancelled' });
});

test('an aborted signal starts no request', async () => {
  controller.abort();
  await expect(uploadFile(request)).rejects.toMatchObject({
    code: 'cancelled',
  });
  expect(blobUtil.fetch).not.toHaveBeenCalled();
});

test('a transport failure is a network error', async () => {
  const { response } = await startUpload();
  task.fail(new Error('The network connection was lost.'));
  await expect(response).rejects.toMatchObject({ code: 'network' });
});

test('a missing file starts no request', async () => {
  fileSystem.clear();
  await expect(uploadFile(request)).rejects.toMatchObject({
    code: 'file_missing',
  });
  expect(blobUtil.fetch).not.toHaveBeenCalled();
});
