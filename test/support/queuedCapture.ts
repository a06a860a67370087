import { writeStoredValue } from '../../src/store/storedValue';
import { createFakeDevice } from '../fakes/device';
import { createFakeDisk } from '../fakes/files';
import { buildNewUpload } from './uploadQueue';

/** A phone that holds one failed capture for each of `userIds`, with that id as its key, in the file `<userId>.compressed.jpg`. */
export async function createDeviceWithCaptures(...userIds) {
  const disk = createFakeDisk();
  const device = createFakeDevice({ files: disk.files });
  const uploads = userIds.map(userId =>
    buildNewUpload(userId, {
      userId,
      fileName: `${userId}.compressed.jpg`,
      isCompressed: true,
      mediaId: null,
      spotId: null,
      state: 'failed',
      attempts: 1,
      errorCode: 'media_unreadable',
    }),
  );
  uploads.forEach(({ fileName }) =>
    disk.persistentFiles.set(fileName, 'photo'),
  );
  await writeStoredValue(device.storage, 'uploadQueue', { uploads });
  return device;
}
