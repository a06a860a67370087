import { NETWORK_FAILURE } from '../fakes/server';
import { OTHER_USER_ID } from '../support/builders';
import { advanceTime, launchQueueFixture } from '../support/uploadQueue';

const CANCELLATION_ROUTE = 'DELETE /spot-creations/a';

let fixture;

beforeEach(async () => {
  fixture = await launchQueueFixture();
  fixture.loseNextCreationResponse();
  await fixture.postCapture('a');
});

async function discardWithoutNetwork() {
  const { routes } = fixture.server;
  const handler = routes[CANCELLATION_ROUTE];
  routes[CANCELLATION_ROUTE] = NETWORK_FAILURE;
  await fixture.queue.discardUpload('a');
  await advanceTime();
  routes[CANCELLATION_ROUTE] = handler;
}

test('Discard deletes a spot whose creation was never confirmed', async () => {
  await fixture.queue.discardUpload('a');
  await advanceTime();

  expect(fixture.listPostedKeys()).toEqual([]);
});

test('Discard needs no network to remove the capture', async () => {
  await discardWithoutNetwork();

  expect(fixture.listUploads()).toEqual([]);
  expect(fixture.disk.persistentFiles.size).toBe(0);
});

test('a failed cancellation is repeated until it succeeds, and no longer', async () => {
  await discardWithoutNetwork();

  await advanceTime(600_000);

  expect(fixture.server.getRequests(CANCELLATION_ROUTE)).toHaveLength(2);
  expect(fixture.listPostedKeys()).toEqual([]);
});

test('a cancellation survives a restart', async () => {
  await discardWithoutNetwork();

  await fixture.launchApp();

  expect(fixture.listPostedKeys()).toEqual([]);
});

test("a cancellation is not sent with another account's token", async () => {
  await discardWithoutNetwork();

  await fixture.launchApp({ userId: OTHER_USER_ID });
  await advanceTime(600_000);

  expect(fixture.server.getRequests(CANCELLATION_ROUTE)).toHaveLength(1);
});

test('a failing cancellation does not delay later captures', async () => {
  fixture.server.routes[CANCELLATION_ROUTE] = NETWORK_FAILURE;
  await fixture.queue.discardUpload('a');

  await fixture.postCapture('b');

  expect(fixture.listPostedKeys()).toContain('b');
});
