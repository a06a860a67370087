import { DeviceError } from '../../src/device/errors';

/** Calls a route of dev/server/videoPlugin.mts. */
export async function requestClip(route: string, body?: Blob): Promise<Blob> {
  const response = await fetch(`/video/${route}`, { method: 'POST', body });
  if (!response.ok) {
    throw new DeviceError('unknown', `ffmpeg failed for /video/${route}`);
  }
  return response.blob();
}
