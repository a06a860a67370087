import { screen } from '@testing-library/react-native';
import { writeStoredValue } from '../../../src/store/storedValue';
import { createFakeDisk } from '../../fakes/files';
import { NETWORK_FAILURE } from '../../fakes/server';
import { createFakeSpotBackend } from '../../fakes/spotBackend';
import { OWN_USER_ID } from '../../support/builders';
import { advanceTime } from '../../support/interactions';
import {
  CENTER,
  createMapDevice,
  queryPins,
  renderMap,
} from '../../support/map';
import { buildNewUpload } from '../../support/uploadQueue';

const PENDING_LABEL = 'Your spot, not posted yet';

jest.useFakeTimers();

/** The first attempt to post the capture fails, and the second follows 2 s later. */
async function renderMapWithCapture(pinReply = undefined) {
  const disk = createFakeDisk();
  const backend = createFakeSpotBackend(disk);
  const device = { ...createMapDevice(), files: disk.files };
  const upload = buildNewUpload('a', {
    ...CENTER,
    userId: OWN_USER_ID,
    fileName: 'a.compressed.jpg',
    isCompressed: true,
    state: 'queued',
    attempts: 0,
    stallCount: 0,
  });
  disk.persistentFiles.set(upload.fileName, 'photo');
  await writeStoredValue(device.storage, 'uploadQueue', { uploads: [upload] });
  const createSpot = jest
    .fn(backend.createSpot)
    .mockReturnValueOnce(NETWORK_FAILURE);
  await renderMap(pinReply, { device, routes: { 'POST /spots': createSpot } });
}

test('a queued capture is marked on the map instead of the empty state', async () => {
  await renderMapWithCapture();

  expect(screen.getByLabelText(PENDING_LABEL)).toBeOnTheScreen();
  expect(screen.queryByText('No spots here in this time range.')).toBeNull();
});

test('the pin replaces the marker, also if no pins have ever loaded', async () => {
  await renderMapWithCapture(NETWORK_FAILURE);

  await advanceTime(2100);

  expect(queryPins()).toHaveLength(1);
  expect(screen.queryByLabelText(PENDING_LABEL)).toBeNull();
});
