import BlobUtil from 'react-native-blob-util';
import type { FileService } from '../../device/files';
import { throwUnknownError } from '../deviceErrors';
import { assertFileExists, throwWriteError } from './fileErrors';
import { toFilePath, toFileUri } from './fileUris';
import { uploadFile } from './uploadFile';

const { fs } = BlobUtil;

/** The system purges the cache and temporary directories, but never the documents directory. */
function getCapturesDirectory(): string {
  return `${fs.dirs.DocumentDir}/captures`;
}

function getCapturePath(fileName: string): string {
  return `${getCapturesDirectory()}/${fileName}`;
}

async function removePath(path: string): Promise<void> {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

/**
 * Copies through a staging file, so that a failed copy leaves the destination intact.
 * On iOS, `cp` and `mv` fail when their destination exists.
 */
async function copyToCaptures(
  sourcePath: string,
  fileName: string,
): Promise<void> {
  const stagingPath = `${fs.dirs.CacheDir}/${fileName}.partial`;
  if (!(await fs.exists(getCapturesDirectory()))) {
    await fs.mkdir(getCapturesDirectory());
  }
  await removePath(stagingPath);
  await fs.cp(sourcePath, stagingPath);
  await removePath(getCapturePath(fileName));
  await fs.mv(stagingPath, getCapturePath(fileName));
}

export const files: FileService = {
  async persist(sourceUri, fileName) {
    await assertFileExists(sourceUri);
    await copyToCaptures(toFilePath(sourceUri), fileName).catch(
      throwWriteError,
    );
  },

  getUri: fileName => toFileUri(getCapturePath(fileName)),

  async listFileNames() {
    const directory = getCapturesDirectory();
    return (await fs.exists(directory))
      ? fs.ls(directory).catch(throwUnknownError)
      : [];
  },

  async getSizeBytes(uri) {
    await assertFileExists(uri);
    const { size } = await fs.stat(toFilePath(uri)).catch(throwUnknownError);
    return size;
  },

  remove: uri => removePath(toFilePath(uri)).catch(throwUnknownError),

  upload: uploadFile,
};
