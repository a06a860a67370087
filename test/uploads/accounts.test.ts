import { NETWORK_FAILURE } from '../fakes/server';
import { OTHER_USER_ID } from '../support/builders';
import { advanceTime, launchQueueFixture } from '../support/uploadQueue';

let fixture;

beforeEach(async () => {
  fixture = await launchQueueFixture();
});

test("another account neither posts nor removes the first account's capture", async () => {
  fixture.failUploads(NETWORK_FAILURE);
  await fixture.postCapture('a');

  await fixture.launchApp({ userId: OTHER_USER_ID });
  await fixture.queue.removeAccountCaptures();
  await advanceTime(60_000);
  expect(fixture.listPostedKeys()).toEqual([]);

  await fixture.launchApp();
  expect(fixture.listPostedKeys()).toEqual(['a']);
});

test('no request follows a change of account during compression', async () => {
  fixture.disk.compression.resizePhoto.mockImplementationOnce(async uri => {
    await fixture.launchApp({ userId: OTHER_USER_ID });
    return uri;
  });

  await fixture.postCapture('a');
  await advanceTime(60_000);

  expect(fixture.upload).not.toHaveBeenCalled();
});

test("removeAccountCaptures removes the account's entries and files", async () => {
  fixture.queue.stop();
  await fixture.enqueueCapture('a');
  await fixture.enqueueCapture('b');

  await fixture.queue.removeAccountCaptures();
  await fixture.launchApp();

  expect(fixture.listPostedKeys()).toEqual([]);
  expect(fixture.listUploads()).toEqual([]);
  expect(fixture.disk.persistentFiles.size).toBe(0);
});
