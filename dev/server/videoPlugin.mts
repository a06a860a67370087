import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import path from 'node:path';
import { promisify } from 'node:util';
import type { Connect, Plugin } from 'vite';
import {
  VIDEO_BITRATE_BPS,
  VIDEO_MAX_EDGE_PX,
} from '../../src/config/limits.ts';
import { SCENE_FILE_NAMES } from '../cameraScenes.ts';

const SCENE_DURATION_SEC = 20;
const H264_OPTIONS = '-c:v libx264 -preset ultrafast -pix_fmt yuv420p';
const PAN_FILTER =
  'scale=864:1536:force_original_aspect_ratio=increase,format=yuv420p,loop=-1:1,' +
  'setpts=N/30/TB,crop=720:1280:(iw-ow)/2+70*sin(t):(ih-oh)/2+120*sin(t/2)';

/** Stands in for the phone's video encoder with ffmpeg, so that clip lengths do not depend on CPU load. */
export function createVideoPlugin(repositoryDirectory: string): Plugin {
  const clipDirectory = path.join(repositoryDirectory, '.local/clips');
  const createTemporaryPath = (): string =>
    path.join(clipDirectory, `${randomUUID()}.mp4`);

  /** Resolves to the path of the output. No value in `options` may contain a space. */
  async function runFfmpeg(input: string, options: string): Promise<string> {
    const outputPath = createTemporaryPath();
    await promisify(execFile)('ffmpeg', [
      ...['-v', 'error', '-i', input],
      ...options.split(' '),
      ...['-movflags', '+faststart', outputPath],
    ]);
    return outputPath;
  }

  async function getSceneClipPath(fileName: string): Promise<string> {
    const clipPath = path.join(clipDirectory, `${fileName}.mp4`);
    if (!existsSync(clipPath)) {
      const renderedPath = await runFfmpeg(
        path.join(repositoryDirectory, 'server/dev/photos', fileName),
        `-f lavfi -i anullsrc -vf ${PAN_FILTER} -r 30 -t ${SCENE_DURATION_SEC} ` +
          `${H264_OPTIONS} -g 10 -b:v 10M -c:a aac`,
      );
      await fs.rename(renderedPath, clipPath);
    }
    return clipPath;
  }

  async function recordClip(request: IncomingMessage): Promise<string> {
    const query = new URLSearchParams(request.url?.split('?')[1]);
    const facing = query.get('facing') === 'front' ? 'front' : 'back';
    const audioOption = query.get('hasAudio') === 'true' ? '' : ' -an';
    return runFfmpeg(
      await getSceneClipPath(SCENE_FILE_NAMES[facing]),
      `-t ${Number(query.get('durationSec'))} -c copy${audioOption}`,
    );
  }

  async function compressClip(request: IncomingMessage): Promise<string> {
    const inputPath = createTemporaryPath();
    await fs.writeFile(inputPath, request);
    return runFfmpeg(
      inputPath,
      `-vf scale=-2:${VIDEO_MAX_EDGE_PX} ${H264_OPTIONS} -b:v ${VIDEO_BITRATE_BPS} ` +
        `-maxrate ${VIDEO_BITRATE_BPS} -bufsize ${VIDEO_BITRATE_BPS / 4} -c:a copy`,
    ).finally(() => fs.rm(inputPath));
  }

  function createHandler(
    createClip: (request: IncomingMessage) => Promise<string>,
  ): Connect.NextHandleFunction {
    return async (request, response, next) => {
      try {
        await fs.mkdir(clipDirectory, { recursive: true });
        const clipPath = await createClip(request);
        response.setHeader('Content-Type', 'video/mp4');
        response.end(await fs.readFile(clipPath));
        await fs.rm(clipPath);
      } catch (error) {
        next(error);
      }
    };
  }

  function addRoutes(server: { middlewares: Connect.Server }): void {
    server.middlewares.use('/video/record', createHandler(recordClip));
    server.middlewares.use('/video/compress', createHandler(compressClip));
  }

  return {
    name: 'video',
    configureServer: addRoutes,
    configurePreviewServer: addRoutes,
  };
}
