import { apiClient } from './client';
import { getApiErrorCode } from './errors';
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

/** Deletes a spot that waits for its transcode, so that it never becomes live. */
export async function cancelSpotCreation(spotId: string): Promise<void> {
  try {
    await apiClient.delete(`/spots/${spotId}`);
  } catch (error) {
    if (getApiErrorCode(error) !== 'spot_not_found') {
      throw error;
    }
  }
}
