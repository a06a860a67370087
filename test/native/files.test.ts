import { files } from '../../src/native/files/files';
import blobUtil, { fileSystem } from './support/blobUtil';

jest.mock('react-native-blob-util', () => require('./support/blobUtil'));

const SOURCE_URI = 'file:///tmp/photo.jpg';
const CAPTURE_PATH = '/app/My Documents/captures/a.jpg';

beforeEach(() => {
  fileSystem.clear();
  fileSystem.set('/tmp/photo.jpg', 'photo');
});

test('persist copies a capture into the documents directory', async () => {
  await files.persist(SOURCE_URI, 'a.jpg');
  expect(fileSystem.get(CAPTURE_PATH)).toBe('photo');
  expect(await files.listFileNames()).toEqual(['a.jpg']);
});

test('persist replaces a file of the same name', async () => {
  await files.persist(SOURCE_URI, 'a.jpg');
  fileSystem.set('/tmp/photo.jpg', 'resized');
  await files.persist(SOURCE_URI, 'a.jpg');
  expect(fileSystem.get(CAPTURE_PATH)).toBe('resized');
});

test('persist keeps a file that is its own source', async () => {
  await files.persist(SOURCE_URI, 'a.jpg');
  await files.persist(files.getUri('a.jpg'), 'a.jpg');
  expect(fileSystem.get(CAPTURE_PATH)).toBe('photo');
});

test('a failed copy keeps the previous file', async () => {
  await files.persist(SOURCE_URI, 'a.jpg');
  blobUtil.fs.cp.mockRejectedValueOnce(new Error('I/O error'));
  await expect(files.persist(SOURCE_URI, 'a.jpg')).rejects.toMatchObject({
    code: 'unknown',
  });
  expect(fileSystem.get(CAPTURE_PATH)).toBe('photo');
});

test.each([
  ['iOS', { free: 1000 }],
  ['Android', { internal_free: '1000' }],
])('a failed copy on a full %s disk is storage_full', async (_, space) => {
  blobUtil.fs.cp.mockRejectedValueOnce(new Error('Nicht genügend Speicher'));
  blobUtil.fs.df.mockResolvedValueOnce(space);
  await expect(files.persist(SOURCE_URI, 'a.jpg')).rejects.toMatchObject({
    code: 'storage_full',
  });
});

test('persist rejects a missing source with file_missing', async () => {
  await expect(files.persist('file:///none', 'a.jpg')).rejects.toMatchObject({
    code: 'file_missing',
  });
});

test('getUri percent-encodes the path', () => {
  expect(files.getUri('a.jpg')).toBe(
    'file:///app/My%20Documents/captures/a.jpg',
  );
});

test('listFileNames is empty before the first capture', async () => {
  expect(await files.listFileNames()).toEqual([]);
});

test('getSizeBytes returns the size of a file', async () => {
  expect(await files.getSizeBytes(SOURCE_URI)).toBe(5);
});

test('remove deletes a file', async () => {
  await files.remove(SOURCE_URI);
  expect(fileSystem.size).toBe(0);
});

test('remove accepts a missing file', async () => {
  await expect(files.remove('file:///none')).resolves.toBeUndefined();
});
