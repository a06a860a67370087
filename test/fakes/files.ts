import { DeviceError } from '../../src/device/errors';

/** An in-memory disk with the file and compression services. A file's content is a string. */
export function createFakeDisk() {
  const disk = {
    documentsDirectory: 'documents-1',
    temporaryFiles: new Map<string, string>(),
    persistentFiles: new Map<string, string>(),
  };
  let temporaryFileCount = 0;

  function locateFile(uri) {
    const prefix = `file:///${disk.documentsDirectory}/`;
    return uri.startsWith(prefix)
      ? [disk.persistentFiles, uri.slice(prefix.length)]
      : [disk.temporaryFiles, uri];
  }

  function readFile(uri) {
    const [directory, name] = locateFile(uri);
    if (!directory.has(name)) {
      throw new DeviceError('file_missing', `No file exists at uri=${uri}`);
    }
    return directory.get(name);
  }

  function writeTemporaryFile(content) {
    const uri = `file:///tmp/${++temporaryFileCount}`;
    disk.temporaryFiles.set(uri, content);
    return uri;
  }

  const compressFile = async uri =>
    writeTemporaryFile(`compressed ${readFile(uri)}`);

  return Object.assign(disk, {
    readFile,
    writeTemporaryFile,
    files: {
      persist: jest.fn(async (sourceUri, fileName) => {
        disk.persistentFiles.set(fileName, readFile(sourceUri));
      }),
      getUri: fileName => `file:///${disk.documentsDirectory}/${fileName}`,
      listFileNames: jest.fn(async () => [...disk.persistentFiles.keys()]),
      getSizeBytes: jest.fn(async uri => readFile(uri).length),
      remove: jest.fn(async uri => {
        const [directory, name] = locateFile(uri);
        directory.delete(name);
      }),
      upload: jest.fn(),
    },
    compression: {
      resizePhoto: jest.fn(compressFile),
      compressVideo: jest.fn(compressFile),
    },
  });
}

/** An upload that never completes, and rejects when it is aborted. */
export function stallUpload({ signal }) {
  return new Promise((_, reject) =>
    signal.addEventListener('abort', () =>
      reject(new DeviceError('cancelled', 'The upload was aborted')),
    ),
  );
}

/** Converts a reply of the fake server to the result of `files.upload`. */
export function toUploadResponse({ errorCode, status, headers = {}, data }) {
  if (errorCode) {
    throw new DeviceError('network', errorCode);
  }
  return { status, headers, body: JSON.stringify(data) };
}
