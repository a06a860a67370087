import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { SERVER_DIRECTORY } from '../../scripts/dev/serverCommands';
import { STATE_DIRECTORY } from './environment';

export type MediaType = 'photo' | 'video';

const FORMATS = {
  photo: { extension: 'jpg', type: 'image/jpeg', options: '-q:v 4' },
  video: {
    extension: 'mp4',
    type: 'video/mp4',
    options:
      '-vf scale=800:-2,loop=-1:1,setpts=N/15/TB,crop=640:360:40*t:0 -r 15 -t 4 ' +
      '-c:v libx264 -preset ultrafast -pix_fmt yuv420p -b:v 1M -movflags +faststart',
  },
};

/** Converts `photoName`, a file in server/dev/photos/ without its extension, to a JPEG or a 4 s clip. */
export function createSampleFile(
  mediaType: MediaType,
  photoName: string,
): File {
  const { extension, type, options } = FORMATS[mediaType];
  const fileName = `${photoName}.${extension}`;
  const outputPath = path.join(STATE_DIRECTORY, fileName);
  if (!fs.existsSync(outputPath)) {
    execFileSync('ffmpeg', [
      ...['-v', 'error', '-i'],
      path.join(SERVER_DIRECTORY, `dev/photos/${photoName}.webp`),
      ...options.split(' '),
      outputPath,
    ]);
  }
  return new File([fs.readFileSync(outputPath)], fileName, { type });
}
