import { NETWORK_FAILURE } from '../fakes/server';
import { advanceTime, launchQueueFixture } from '../support/uploadQueue';

const VIDEO = { mediaType: 'video' };

let fixture;

beforeEach(async () => {
  fixture = await launchQueueFixture();
});

test('a video is compressed once, however often its upload fails', async () => {
  fixture.failUploads(NETWORK_FAILURE);
  await fixture.postCapture('a', VIDEO);

  await fixture.launchApp();

  expect(fixture.disk.compression.compressVideo).toHaveBeenCalledTimes(1);
  expect(fixture.backend.spots).toMatchObject([{ content: 'compressed a' }]);
});

test('the original is uploaded if compression fails', async () => {
  fixture.disk.compression.compressVideo.mockRejectedValue(new Error('codec'));

  await fixture.postCapture('a', VIDEO);

  expect(fixture.backend.spots).toMatchObject([{ content: 'a' }]);
});

test('a file over 25 MB fails without being sent', async () => {
  fixture.disk.files.getSizeBytes.mockResolvedValue(25_000_001);

  await fixture.postCapture('a', VIDEO);

  expect(fixture.upload).not.toHaveBeenCalled();
  expect(fixture.listUploads()).toMatchObject([
    { state: 'failed', errorCode: 'media_too_large' },
  ]);
});

describe('while the server transcodes', () => {
  beforeEach(async () => {
    fixture.backend.initialStatus = 'uploading';
    await fixture.postCapture('a', VIDEO);
    fixture.backend.initialStatus = 'live';
  });

  test('the file is kept until the spot is live', async () => {
    await advanceTime(10_000);
    expect(fixture.disk.persistentFiles.size).toBe(1);

    fixture.backend.spots[0].status = 'live';
    await advanceTime(2000);

    expect(fixture.onPosted).toHaveBeenCalledTimes(1);
    expect(fixture.disk.persistentFiles.size).toBe(0);
  });

  test('later captures are posted', async () => {
    await fixture.postCapture('b');

    expect(fixture.listUploads()).toMatchObject([{ idempotencyKey: 'a' }]);
  });

  test('a failed job fails the capture, and Retry uploads it again', async () => {
    fixture.backend.spots.pop();
    await advanceTime(2000);
    expect(fixture.listUploads()).toMatchObject([{ state: 'failed' }]);

    fixture.queue.retryUpload('a');
    await advanceTime();

    expect(fixture.upload).toHaveBeenCalledTimes(2);
    expect(fixture.listPostedKeys()).toEqual(['a']);
  });

  test('Discard deletes the spot', async () => {
    await fixture.queue.discardUpload('a');
    await advanceTime();

    expect(fixture.listPostedKeys()).toEqual([]);
  });
});
