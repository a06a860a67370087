import { apiClient } from './client';
import type { Schemas } from './types';

/** A repeated `idempotencyKey` returns the spot that it created. */
export async function createSpot(
  request: Schemas['SpotCreationRequest'],
  signal: AbortSignal,
): Promise<Schemas['Spot']> {
  const response = await apiClient.post('/spots', request, { signal });
  return response.data;
}

/** Rejects with `spot_not_found` once the transcode has failed. */
export async function fetchCreatedSpot(
  spotId: string,
  signal: AbortSignal,
): Promise<Schemas['Spot']> {
  const response = await apiClient.get(`/spots/${spotId}`, { signal });
  return response.data;
}

/** Deletes the spot of `idempotencyKey`, or prevents its creation if there is none yet. */
export async function cancelSpotCreation(
  idempotencyKey: string,
): Promise<void> {
  await apiClient.delete(`/spot-creations/${idempotencyKey}`);
}
