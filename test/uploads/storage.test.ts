import { DeviceError } from '../../src/device/errors';
import { stallUpload } from '../fakes/files';
import { NETWORK_FAILURE } from '../fakes/server';
import { OTHER_USER_ID } from '../support/builders';
import {
  advanceTime,
  buildNewUpload,
  launchQueueFixture,
} from '../support/uploadQueue';

const STORAGE_FULL = new DeviceError('storage_full', 'No space is left');

let fixture;

beforeEach(async () => {
  fixture = await launchQueueFixture();
});

test('the file and the entry are on disk when enqueueCapture resolves', async () => {
  fixture.queue.stop();

  await fixture.enqueueCapture('a');

  const { value } = JSON.parse(fixture.storage.items.get('uploadQueue'));
  expect(fixture.disk.persistentFiles.get(value.uploads[0].fileName)).toBe('a');
});

test('a failed copy rejects and keeps the temporary file', async () => {
  fixture.disk.files.persist.mockRejectedValue(STORAGE_FULL);

  await expect(fixture.enqueueCapture('a')).rejects.toBe(STORAGE_FULL);

  expect(fixture.listUploads()).toEqual([]);
  expect([...fixture.disk.temporaryFiles.values()]).toEqual(['a']);
});

test('a failed write of the entry rejects and posts nothing', async () => {
  fixture.storage.setItem.mockImplementation(async () => {
    fixture.queue.requestPass();
    throw STORAGE_FULL;
  });

  await expect(fixture.enqueueCapture('a')).rejects.toBe(STORAGE_FULL);
  await advanceTime(60_000);

  expect(fixture.upload).not.toHaveBeenCalled();
  expect(fixture.disk.persistentFiles.size).toBe(0);
  expect([...fixture.disk.temporaryFiles.values()]).toEqual(['a']);
});

test('a double tap on Post loses nothing if the second copy would fail', async () => {
  const { files, writeTemporaryFile } = fixture.disk;
  files.persist
    .mockImplementationOnce(files.persist.getMockImplementation())
    .mockRejectedValueOnce(new Error('The destination exists'));
  const uri = writeTemporaryFile('a');

  await Promise.allSettled([
    fixture.queue.enqueueCapture(uri, buildNewUpload('a')),
    fixture.queue.enqueueCapture(uri, buildNewUpload('a')),
  ]);
  await advanceTime();

  expect(fixture.listPostedKeys()).toEqual(['a']);
});

test('a capture that is enqueued again has one entry', async () => {
  fixture.queue.stop();

  await fixture.enqueueCapture('a');
  await fixture.enqueueCapture('a');

  expect(fixture.listUploads()).toHaveLength(1);
});

test('a posted capture leaves no file and no entry', async () => {
  await fixture.postCapture('a');

  expect(fixture.listUploads()).toEqual([]);
  expect(fixture.disk.persistentFiles.size).toBe(0);
  expect(fixture.disk.temporaryFiles.size).toBe(0);
});

test('a capture uploads after an update changes the documents path', async () => {
  fixture.failUploads(NETWORK_FAILURE);
  await fixture.postCapture('a');

  fixture.disk.documentsDirectory = 'documents-2';
  await fixture.launchApp();

  expect(fixture.listPostedKeys()).toEqual(['a']);
});

test("launch removes orphan files and keeps another account's captures", async () => {
  fixture.failUploads(NETWORK_FAILURE);
  await fixture.postCapture('a');
  fixture.disk.persistentFiles.set('orphan.original.jpg', 'orphan');

  await fixture.launchApp({ userId: OTHER_USER_ID });

  expect([...fixture.disk.persistentFiles.values()]).toEqual(['compressed a']);
});

test('orphan removal keeps a file whose entry is not written yet', async () => {
  const { files, persistentFiles } = fixture.disk;
  files.persist.mockImplementationOnce(async (_uri, fileName) => {
    persistentFiles.set(fileName, 'a');
    fixture.queue.start();
    await advanceTime();
  });

  await fixture.postCapture('a');

  expect(fixture.listPostedKeys()).toEqual(['a']);
});

test('discarding cancels the upload and removes the file', async () => {
  fixture.upload.mockImplementationOnce(stallUpload);
  await fixture.postCapture('a');

  await fixture.queue.discardUpload('a');
  await advanceTime(60_000);

  expect(fixture.upload.mock.calls[0][0].signal.aborted).toBe(true);
  expect(fixture.listPostedKeys()).toEqual([]);
  expect(fixture.disk.persistentFiles.size).toBe(0);
});

test('discarding during compression uploads nothing and leaves no file', async () => {
  fixture.disk.compression.resizePhoto.mockImplementationOnce(async () => {
    await fixture.queue.discardUpload('a');
    return fixture.disk.writeTemporaryFile('compressed a');
  });

  await fixture.postCapture('a');

  expect(fixture.upload).not.toHaveBeenCalled();
  expect(fixture.disk.persistentFiles.size).toBe(0);
  expect(fixture.disk.temporaryFiles.size).toBe(0);
});
