import ImageResizer from '@bam.tech/react-native-image-resizer';
import { Video } from 'react-native-compressor';
import {
  PHOTO_JPEG_QUALITY,
  PHOTO_MAX_EDGE_PX,
  VIDEO_BITRATE_BPS,
  VIDEO_MAX_EDGE_PX,
} from '../../config/limits';
import type { CompressionService } from '../../device/files';
import { assertFileExists, throwWriteError } from './fileErrors';

const ROTATION_DEGREES = 0;
const OUTPUT_DIRECTORY = null;
const SHOULD_KEEP_METADATA = false;
const PROGRESS_STEP_PERCENT = 2;

export const compression: CompressionService = {
  async resizePhoto(uri) {
    await assertFileExists(uri);
    const image = await ImageResizer.createResizedImage(
      uri,
      PHOTO_MAX_EDGE_PX,
      PHOTO_MAX_EDGE_PX,
      'JPEG',
      PHOTO_JPEG_QUALITY,
      ROTATION_DEGREES,
      OUTPUT_DIRECTORY,
      SHOULD_KEEP_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    ).catch(throwWriteError);
    return image.uri;
  },

  async compressVideo(uri, onProgress) {
    await assertFileExists(uri);
    return Video.compress(
      uri,
      {
        // The automatic method ignores `bitrate`.
        compressionMethod: 'manual',
        maxSize: VIDEO_MAX_EDGE_PX,
        bitrate: VIDEO_BITRATE_BPS,
        progressDivider: PROGRESS_STEP_PERCENT,
      },
      onProgress,
    ).catch(throwWriteError);
  },
};
