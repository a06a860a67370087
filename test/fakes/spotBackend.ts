import { buildSpot, OWN_USER_ID } from '../support/builders';
import { toUploadResponse } from './files';
import { buildErrorReply } from './server';

/** The server's rules for media and idempotent spot creation. It receives the uploads of `disk`. */
export function createFakeSpotBackend(disk) {
  let idCount = 0;

  const backend = {
    unattachedMedia: new Map<string, string>(),
    spots: [],
    /** The status of new spots. `uploading` means that they wait for a transcode. */
    initialStatus: 'live',

    receiveMedia({ fileUri }) {
      const id = `media-${++idCount}`;
      backend.unattachedMedia.set(id, disk.readFile(fileUri));
      return { status: 201, data: { id } };
    },

    createSpot({ body }) {
      const existingSpot = backend.spots.find(
        spot => spot.idempotencyKey === body.idempotencyKey,
      );
      if (existingSpot) {
        return { data: { ...existingSpot } };
      }
      const content = backend.unattachedMedia.get(body.mediaId);
      if (!backend.unattachedMedia.delete(body.mediaId)) {
        return buildErrorReply(404, 'media_not_found');
      }
      const spot = buildSpot({
        ...body,
        id: body.idempotencyKey,
        authorId: OWN_USER_ID,
        status: backend.initialStatus,
        content,
      });
      backend.spots.push(spot);
      return { status: 201, data: { ...spot } };
    },

    cancelSpotCreation(key) {
      backend.spots = backend.spots.filter(spot => spot.idempotencyKey !== key);
      return { status: 204 };
    },

    getSpot(spotId) {
      const spot = backend.spots.find(({ id }) => id === spotId);
      return spot
        ? { data: { ...spot } }
        : buildErrorReply(404, 'spot_not_found');
    },
  };

  disk.files.upload.mockImplementation(async request =>
    toUploadResponse(backend.receiveMedia(request)),
  );
  return backend;
}
