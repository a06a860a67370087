import ImageResizer from '@bam.tech/react-native-image-resizer';
import { Video } from 'react-native-compressor';
import { compression } from '../../src/native/files/compression';
import { fileSystem } from './support/blobUtil';

jest.mock('react-native-blob-util', () => require('./support/blobUtil'));
jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(async () => ({ uri: 'file:///small.jpg' })),
}));
jest.mock('react-native-compressor', () => ({
  Video: { compress: jest.fn(async () => 'file:///small.mp4') },
}));

fileSystem.set('/raw', 'capture');

test('a photo is only scaled down, to 2048 px at quality 80, without metadata', async () => {
  expect(await compression.resizePhoto('file:///raw')).toBe(
    'file:///small.jpg',
  );
  expect(ImageResizer.createResizedImage).toHaveBeenCalledWith(
    ...['file:///raw', 2048, 2048, 'JPEG', 80, 0, null, false],
    { mode: 'contain', onlyScaleDown: true },
  );
});

test('a video is compressed in manual mode to 1280 px at 2 Mbps', async () => {
  const onProgress = jest.fn();
  expect(await compression.compressVideo('file:///raw', onProgress)).toBe(
    'file:///small.mp4',
  );
  expect(Video.compress).toHaveBeenCalledWith(
    'file:///raw',
    expect.objectContaining({
      compressionMethod: 'manual',
      maxSize: 1280,
      bitrate: 2_000_000,
    }),
    onProgress,
  );
});

test.each(['resizePhoto', 'compressVideo'])(
  '%s rejects a missing source with file_missing',
  async method => {
    await expect(compression[method]('file:///none')).rejects.toMatchObject({
      code: 'file_missing',
    });
  },
);
