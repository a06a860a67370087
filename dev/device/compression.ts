import { PHOTO_JPEG_QUALITY, PHOTO_MAX_EDGE_PX } from '../../src/config/limits';
import type { CompressionService } from '../../src/device/files';
import { deviceLog } from './deviceLog';
import { assertFreeStorage, createFile, readFile } from './temporaryFiles';
import { requestClip } from './videoEncoder';

function saveOutput(input: Blob, output: Blob): string {
  assertFreeStorage();
  deviceLog.compressionInputSizesBytes.push(input.size);
  return createFile(output);
}

export const compression: CompressionService = {
  async resizePhoto(uri) {
    const input = readFile(uri);
    const bitmap = await createImageBitmap(input);
    const longEdgePx = Math.max(bitmap.width, bitmap.height);
    const scale = Math.min(1, PHOTO_MAX_EDGE_PX / longEdgePx);
    const canvas = new OffscreenCanvas(
      Math.round(bitmap.width * scale),
      Math.round(bitmap.height * scale),
    );
    canvas
      .getContext('2d', { willReadFrequently: true })
      ?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    const output = await canvas.convertToBlob({
      type: 'image/jpeg',
      quality: PHOTO_JPEG_QUALITY / 100,
    });
    return saveOutput(input, output);
  },

  async compressVideo(uri, onProgress) {
    const input = readFile(uri);
    onProgress(0);
    const output = await requestClip('compress', input);
    onProgress(1);
    return saveOutput(input, output);
  },
};
