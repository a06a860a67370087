import { act, screen } from '@testing-library/react-native';
import { stallUpload, toUploadResponse } from '../../fakes/files';
import { buildErrorReply, NETWORK_FAILURE } from '../../fakes/server';
import { postFirstSpot, renderPreview } from '../../support/capture';
import {
  advanceTime,
  answerDialog,
  pressButton,
  setForeground,
} from '../../support/interactions';

const TOO_LARGE = buildErrorReply(413, 'media_too_large');

function replyToUploads(disk, reply) {
  const receiveUpload = disk.files.upload.getMockImplementation();
  disk.files.upload.mockImplementation(async () => toUploadResponse(reply));
  return () => disk.files.upload.mockImplementation(receiveUpload);
}

beforeEach(() => jest.useFakeTimers());

test('the card shows the progress of the upload', async () => {
  const { disk } = await renderPreview();
  disk.files.upload.mockImplementation(request => {
    request.onProgress(0.42);
    return stallUpload(request);
  });

  await postFirstSpot();

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 42 });
});

test('a capture queued offline is posted on reconnection', async () => {
  const { backend, device, disk } = await renderPreview();
  act(() => device.network.setOnline(false));
  const restoreUploads = replyToUploads(disk, NETWORK_FAILURE);
  await postFirstSpot();
  expect(screen.getByText('1 spot waiting')).toBeVisible();

  restoreUploads();
  act(() => device.network.setOnline(true));
  await advanceTime();

  expect(backend.spots).toHaveLength(1);
  expect(screen.queryByText('1 spot waiting')).toBeNull();
});

test('a waiting capture is attempted on return to the foreground', async () => {
  const { backend, disk } = await renderPreview();
  const restoreUploads = replyToUploads(disk, NETWORK_FAILURE);
  await postFirstSpot();
  await setForeground(false);

  restoreUploads();
  await setForeground(true);

  expect(backend.spots).toHaveLength(1);
});

/** Ends on the list of captures. */
async function renderRefusedCapture() {
  const fixture = await renderPreview();
  const restoreUploads = replyToUploads(fixture.disk, TOO_LARGE);
  await postFirstSpot();
  await pressButton(/1 spot didn't post/);
  return { ...fixture, restoreUploads };
}

test('the list names the cause of a refusal', async () => {
  await renderRefusedCapture();

  expect(screen.getByText("It's over the 25 MB limit.")).toBeVisible();
});

test('Retry posts a refused capture', async () => {
  const { backend, restoreUploads } = await renderRefusedCapture();
  restoreUploads();

  await pressButton('Retry');

  expect(backend.spots).toHaveLength(1);
});

test('Discard removes the file only after confirmation', async () => {
  const { disk } = await renderRefusedCapture();

  await pressButton('Discard');
  expect(disk.persistentFiles.size).toBe(1);
  await answerDialog('Discard');

  expect(disk.persistentFiles.size).toBe(0);
});

test('Discard says so if the capture posted while its question was open', async () => {
  const { disk } = await renderPreview();
  const restoreUploads = replyToUploads(disk, NETWORK_FAILURE);
  await postFirstSpot();
  await pressButton(/1 spot waiting/);
  await pressButton('Discard');
  restoreUploads();
  await advanceTime(2000);

  await answerDialog('Discard');

  expect(screen.getByText(/already posted/)).toBeOnTheScreen();
});
