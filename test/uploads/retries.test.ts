import { stallUpload, toUploadResponse } from '../fakes/files';
import { buildErrorReply, NETWORK_FAILURE } from '../fakes/server';
import { advanceTime, launchQueueFixture } from '../support/uploadQueue';

const SERVER_ERROR = buildErrorReply(500, 'internal_error');
const UNAVAILABLE = buildErrorReply(503, 'service_unavailable');
const UNREADABLE = buildErrorReply(422, 'media_unreadable');

let fixture;

beforeEach(async () => {
  fixture = await launchQueueFixture();
});

test('the delay between attempts doubles', async () => {
  fixture.failUploads(NETWORK_FAILURE, 2);
  await fixture.postCapture('a');

  await advanceTime(2000 + 3999);
  expect(fixture.upload).toHaveBeenCalledTimes(2);
  await advanceTime(1);
  expect(fixture.listPostedKeys()).toEqual(['a']);
});

test('a 503 retries without limit, and later captures keep their order', async () => {
  fixture.failUploads(UNAVAILABLE, 6);
  await fixture.postCapture('a');
  await fixture.postCapture('b');

  await advanceTime(300_000);

  expect(fixture.listPostedKeys()).toEqual(['a', 'b']);
});

test('a 429 waits for Retry-After', async () => {
  fixture.failUploads({
    ...buildErrorReply(429, 'rate_limited'),
    headers: { 'retry-after': '600' },
  });
  await fixture.postCapture('a');

  await advanceTime(599_000);
  expect(fixture.upload).toHaveBeenCalledTimes(1);
  await advanceTime(1000);
  expect(fixture.listPostedKeys()).toEqual(['a']);
});

test('a refusal waits for the user, also after a restart', async () => {
  fixture.failUploads(UNREADABLE);
  await fixture.postCapture('a');

  await fixture.launchApp();
  await advanceTime(300_000);

  expect(fixture.listPostedKeys()).toEqual([]);
  expect(fixture.listUploads()).toMatchObject([
    { state: 'failed', errorCode: 'media_unreadable' },
  ]);
});

test('a refusal does not block later captures', async () => {
  fixture.failUploads(UNREADABLE);
  await fixture.postCapture('a');

  await fixture.postCapture('b');

  expect(fixture.listPostedKeys()).toEqual(['b']);
});

test('the third 500 in a row waits for the user', async () => {
  fixture.failUploads(SERVER_ERROR, 3);
  await fixture.postCapture('a');

  await advanceTime(300_000);

  expect(fixture.upload).toHaveBeenCalledTimes(3);
  expect(fixture.listUploads()).toMatchObject([{ state: 'failed' }]);
});

test('another outcome ends a run of 500s', async () => {
  fixture.failUploads(SERVER_ERROR, 2);
  fixture.failUploads(NETWORK_FAILURE);
  fixture.failUploads(SERVER_ERROR, 2);
  await fixture.postCapture('a');

  await advanceTime(300_000);

  expect(fixture.listPostedKeys()).toEqual(['a']);
});

test("a proxy's HTML 413 is reported as too large", async () => {
  fixture.upload.mockResolvedValueOnce({
    status: 413,
    headers: {},
    body: '<html>',
  });

  await fixture.postCapture('a');

  expect(fixture.listUploads()).toMatchObject([
    { state: 'failed', errorCode: 'media_too_large' },
  ]);
});

test('a 401 ends the session and keeps the capture for the next sign-in', async () => {
  fixture.failUploads(buildErrorReply(401, 'unauthorized'));
  await fixture.postCapture('a');
  expect(fixture.onUnauthorized).toHaveBeenCalled();

  await fixture.launchApp();

  expect(fixture.listPostedKeys()).toEqual(['a']);
});

test('a lost response to POST /spots leads to one spot and one upload', async () => {
  fixture.loseNextCreationResponse();
  await fixture.postCapture('a');

  await advanceTime(2000);

  expect(fixture.listPostedKeys()).toEqual(['a']);
  expect(fixture.upload).toHaveBeenCalledTimes(1);
  expect(fixture.listUploads()).toEqual([]);
});

test('expired media is uploaded again', async () => {
  fixture.createSpot.mockReturnValueOnce(NETWORK_FAILURE);
  await fixture.postCapture('a');

  fixture.backend.unattachedMedia.clear();
  await advanceTime(2000);

  expect(fixture.upload).toHaveBeenCalledTimes(2);
  expect(fixture.listPostedKeys()).toEqual(['a']);
});

test('an upload that stalls at 50% is cancelled 15 s later, kept and retried', async () => {
  fixture.upload.mockImplementationOnce(request => {
    setTimeout(() => request.onProgress(0.5), 10_000);
    return stallUpload(request);
  });
  await fixture.postCapture('a');
  const [{ signal }] = fixture.upload.mock.calls[0];

  await advanceTime(24_999);
  expect(signal.aborted).toBe(false);
  await advanceTime(1);
  expect(signal.aborted).toBe(true);
  await advanceTime(2000);
  expect(fixture.listPostedKeys()).toEqual(['a']);
});

test('a 50 s upload without progress events completes on a later attempt', async () => {
  fixture.upload.mockImplementation(async request => {
    const transfer = new Promise(resolve => setTimeout(resolve, 50_000));
    await Promise.race([transfer, stallUpload(request)]);
    return toUploadResponse(fixture.backend.receiveMedia(request));
  });
  await fixture.postCapture('a');

  await advanceTime(120_000);

  expect(fixture.listPostedKeys()).toEqual(['a']);
});

test('a missing file waits for the user', async () => {
  fixture.failUploads(NETWORK_FAILURE);
  await fixture.postCapture('a');

  fixture.disk.persistentFiles.clear();
  await advanceTime(2000);

  expect(fixture.listUploads()).toMatchObject([
    { state: 'failed', errorCode: 'file_missing' },
  ]);
});

test('captures that waited together are reported as one batch', async () => {
  fixture.queue.stop();
  await fixture.enqueueCapture('a');
  await fixture.enqueueCapture('b');

  await fixture.launchApp();

  expect(fixture.onBatchPosted.mock.calls).toEqual([[2]]);
});
