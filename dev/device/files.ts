import type { FileService } from '../../src/device/files';
import {
  assertFreeStorage,
  createFile,
  deleteFile,
  readFile,
} from './temporaryFiles';
import { upload } from './upload';

/** Keeps persistent files in the origin private file system, so that they survive a reload. */
export async function createFileService(): Promise<FileService> {
  const directory = await navigator.storage.getDirectory();
  const urisByFileName = new Map<string, string>();

  async function openFile(handle: FileSystemFileHandle): Promise<void> {
    const file = await handle.getFile();
    const blob = new Blob([await file.arrayBuffer()], { type: file.type });
    urisByFileName.set(handle.name, createFile(blob));
  }

  // `getUri` is synchronous, so every file is opened in advance.
  for await (const fileName of directory.keys()) {
    await openFile(await directory.getFileHandle(fileName));
  }

  return {
    async persist(sourceUri, fileName) {
      assertFreeStorage();
      const blob = readFile(sourceUri);
      const handle = await directory.getFileHandle(fileName, { create: true });
      await blob.stream().pipeTo(await handle.createWritable());
      await openFile(handle);
    },
    getUri: fileName => urisByFileName.get(fileName) ?? `data:,${fileName}`,
    listFileNames: async () => [...urisByFileName.keys()],
    getSizeBytes: async uri => readFile(uri).size,
    async remove(uri) {
      deleteFile(uri);
      for (const [fileName, fileUri] of urisByFileName) {
        if (fileUri === uri) {
          urisByFileName.delete(fileName);
          await directory.removeEntry(fileName);
        }
      }
    },
    upload,
  };
}
