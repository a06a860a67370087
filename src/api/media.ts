import type { FileService } from '../device/files';
import { apiClient, getAuthorizationHeader } from './client';
import { createResponseError } from './errors';
import type { Schemas } from './types';

interface MediaUpload {
  fileUri: string;
  mediaType: Schemas['MediaType'];
}

export async function uploadMedia(
  files: FileService,
  { fileUri, mediaType }: MediaUpload,
): Promise<{ id: string }> {
  const response = await files.upload({
    url: apiClient.getUri({ url: '/media' }),
    headers: { Authorization: getAuthorizationHeader() ?? '' },
    fileUri,
    mimeType: mediaType === 'photo' ? 'image/jpeg' : 'video/mp4',
    signal: new AbortController().signal,
    onProgress: () => {},
  });
  const body = JSON.parse(response.body);
  if (response.status !== 201) {
    throw createResponseError(
      response.status,
      body,
      response.headers['retry-after'],
    );
  }
  return body;
}
