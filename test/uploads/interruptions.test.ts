import fc from 'fast-check';
import { stallUpload, toUploadResponse } from '../fakes/files';
import { buildErrorReply, NETWORK_FAILURE } from '../fakes/server';
import { advanceTime, createQueueFixture } from '../support/uploadQueue';

const SEED = 20260307;
const MAX_RETRY_DELAY_MS = 120_000;
const MAX_ROUND_COUNT = 100;
const FAULT_STEP_COUNT = 24;

const REFUSALS = {
  request_lost: NETWORK_FAILURE,
  status_401: buildErrorReply(401, 'unauthorized'),
  status_429: buildErrorReply(429, 'rate_limited'),
  status_500: buildErrorReply(500, 'internal_error'),
  status_503: buildErrorReply(503, 'service_unavailable'),
};

const FAULTS = [
  ...Object.keys(REFUSALS),
  'killed_before',
  'killed_after',
  'response_lost',
  'media_expired',
  'stall',
];

/**
 * Every disk, storage and network call is a step, and `faults[n]` is injected at step n.
 * A step of a killed process never settles.
 */
function createInterruptedPhone(faults) {
  const fixture = createQueueFixture();
  const { backend, disk, server, storage } = fixture;
  let stepCount = 0;
  let currentProcess;

  function createStep(appProcess, operation) {
    return async (...args) => {
      const fault = appProcess.isRunning ? faults[stepCount++] : undefined;
      if (fault === 'media_expired') {
        backend.unattachedMedia.clear();
      }
      if (appProcess.isRunning && fault !== 'killed_before') {
        const result = await operation(fault, ...args);
        if (appProcess.isRunning && fault !== 'killed_after') {
          return result;
        }
      }
      if (appProcess.isRunning) {
        appProcess.isRunning = false;
        fixture.queue.stop();
      }
      return new Promise(() => {});
    };
  }

  function answerRequest(fault, handleRequest) {
    if (REFUSALS[fault]) {
      return REFUSALS[fault];
    }
    const reply = handleRequest();
    return fault === 'response_lost' ? NETWORK_FAILURE : reply;
  }

  function launchApp(keys) {
    const appProcess = { isRunning: true };
    currentProcess = appProcess;
    const wrapLocalOperation = operation =>
      createStep(appProcess, (_fault, ...args) => operation(...args));
    const wrapRoute = handler =>
      createStep(appProcess, (fault, request) =>
        answerRequest(fault, () => handler(request)),
      );

    server.routes['POST /spots'] = wrapRoute(backend.createSpot);
    for (const key of keys) {
      server.routes[`GET /spots/${key}`] = wrapRoute(() => {
        backend.spots.find(spot => spot.id === key).status = 'live';
        return backend.getSpot(key);
      });
    }
    const files = {
      ...disk.files,
      persist: wrapLocalOperation(disk.files.persist),
      remove: wrapLocalOperation(disk.files.remove),
      upload: createStep(appProcess, (fault, request) =>
        fault === 'stall'
          ? stallUpload(request)
          : toUploadResponse(
              answerRequest(fault, () => backend.receiveMedia(request)),
            ),
      ),
    };
    return fixture.launchApp({
      storage: { ...storage, setItem: wrapLocalOperation(storage.setItem) },
      services: {
        files,
        compression: {
          resizePhoto: wrapLocalOperation(disk.compression.resizePhoto),
        },
      },
    });
  }

  fixture.onUnauthorized.mockImplementation(() => {
    currentProcess.isRunning = false;
    fixture.queue.stop();
  });
  return { fixture, launchApp, isRunning: () => currentProcess.isRunning };
}

/** Queues the captures, then relaunches and taps Retry as a user would, until the queue is empty. */
async function expectEachCapturePostedOnce({ keys, faults, initialStatus }) {
  jest.clearAllTimers();
  const { fixture, launchApp, isRunning } = createInterruptedPhone(faults);
  fixture.backend.initialStatus = initialStatus;
  const unsentKeys = [...keys];
  const acknowledgedKeys = [];
  await launchApp(keys);

  for (let round = 0; round < MAX_ROUND_COUNT; round++) {
    if (!isRunning()) {
      await launchApp(keys);
    } else if (unsentKeys.length > 0) {
      const key = unsentKeys.shift();
      fixture.enqueueCapture(key).then(() => acknowledgedKeys.push(key));
      await advanceTime();
    } else if (fixture.listUploads().length > 0) {
      fixture
        .listUploads()
        .filter(upload => upload.state === 'failed')
        .forEach(upload => fixture.queue.retryUpload(upload.idempotencyKey));
      await advanceTime(MAX_RETRY_DELAY_MS);
    }
  }

  // A capture whose Post never returned may be absent, but none may be duplicated.
  const postedKeys = fixture.listPostedKeys();
  expect(postedKeys).toEqual(expect.arrayContaining(acknowledgedKeys));
  expect(fixture.backend.spots).toMatchObject(
    [...new Set(postedKeys)].map(key => ({
      status: 'live',
      content: `compressed ${key}`,
    })),
  );
  expect(fixture.listUploads()).toEqual([]);
  expect(fixture.disk.persistentFiles.size).toBe(0);
}

beforeEach(() => jest.useFakeTimers());

test.each(FAULTS)('one %s fault at any step leaves one spot', async fault => {
  for (let stepIndex = 0; stepIndex < FAULT_STEP_COUNT; stepIndex++) {
    await expectEachCapturePostedOnce({
      keys: ['a'],
      faults: { [stepIndex]: fault },
      initialStatus: 'uploading',
    });
  }
});

test('under any sequence of faults, each capture is posted once and no file is left', async () => {
  const scenario = fc.record({
    keys: fc.subarray(['a', 'b', 'c', 'd'], { minLength: 1 }),
    faults: fc.array(
      fc.oneof(fc.constant('none'), fc.constantFrom(...FAULTS)),
      { maxLength: 80, size: 'max' },
    ),
    initialStatus: fc.constantFrom('live', 'uploading'),
  });

  await fc.assert(fc.asyncProperty(scenario, expectEachCapturePostedOnce), {
    seed: SEED,
    numRuns: 150,
  });
});
