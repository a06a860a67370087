import { setApiCredentials } from '../../src/api/client';
import { loadStore } from '../../src/store/store';
import { UploadQueue } from '../../src/uploads/UploadQueue';
import { createFakeDisk, toUploadResponse } from '../fakes/files';
import { installFakeServer, NETWORK_FAILURE } from '../fakes/server';
import { createFakeSpotBackend } from '../fakes/spotBackend';
import { createFakeStorage } from '../fakes/storage';
import { OWN_USER_ID } from './builders';

export function buildNewUpload(key, overrides = {}) {
  return {
    idempotencyKey: key,
    mediaType: 'photo',
    lat: 43.17012,
    lng: -4.80033,
    accuracyM: 6,
    caption: '',
    capturedAt: '2026-01-01T12:00:00.000Z',
    ...overrides,
  };
}

/** Requires fake timers. */
export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** A phone whose disk and storage outlive the app's launches. The spot id is the capture's key. */
export function createQueueFixture() {
  const disk = createFakeDisk();
  const backend = createFakeSpotBackend(disk);
  const createSpot = jest.fn(backend.createSpot);

  const fixture = {
    disk,
    backend,
    createSpot,
    upload: disk.files.upload,
    storage: createFakeStorage(),
    server: installFakeServer({ 'POST /spots': createSpot }),
    onPosted: jest.fn(),
    onBatchPosted: jest.fn(),
    onFailed: jest.fn(),
    onUnauthorized: jest.fn(() => fixture.queue.stop()),
    queue: undefined,
    store: undefined,

    async launchApp({
      userId = OWN_USER_ID,
      services = disk,
      storage = fixture.storage,
    } = {}) {
      fixture.queue?.stop();
      const { onPosted, onBatchPosted, onFailed, onUnauthorized } = fixture;
      setApiCredentials({ token: userId, onUnauthorized });
      fixture.store = await loadStore(storage, () => {});
      fixture.queue = new UploadQueue({
        userId,
        store: fixture.store,
        device: { ...services, crashReporting: { recordError: () => {} } },
        onPosted,
        onBatchPosted,
        onFailed,
      });
      fixture.queue.start();
      await advanceTime();
    },

    /** The file's content is the key. */
    async enqueueCapture(key, overrides = {}) {
      fixture.server.routes[`GET /spots/${key}`] ??= () => backend.getSpot(key);
      fixture.server.routes[`DELETE /spot-creations/${key}`] ??= () =>
        backend.cancelSpotCreation(key);
      await fixture.queue.enqueueCapture(
        disk.writeTemporaryFile(key),
        buildNewUpload(key, overrides),
      );
    },

    /** Also runs the steps that need no timer. */
    async postCapture(key, overrides = {}) {
      await fixture.enqueueCapture(key, overrides);
      await advanceTime();
    },

    listUploads: () => fixture.store.getState().uploadQueue.uploads,
    listPostedKeys: () => backend.spots.map(spot => spot.idempotencyKey),

    /** The server creates the next spot, but its response does not arrive. */
    loseNextCreationResponse() {
      createSpot.mockImplementationOnce(request => {
        backend.createSpot(request);
        return NETWORK_FAILURE;
      });
    },

    /** Fails the next `count` uploads with a reply of the fake server. */
    failUploads(reply, count = 1) {
      for (let index = 0; index < count; index++) {
        disk.files.upload.mockImplementationOnce(async () =>
          toUploadResponse(reply),
        );
      }
    },
  };
  return fixture;
}

/** Installs new fake timers, which drops those of the previous test's queue. */
export async function launchQueueFixture() {
  jest.useFakeTimers();
  const fixture = createQueueFixture();
  await fixture.launchApp();
  return fixture;
}
