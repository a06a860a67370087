import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { findCachedItem } from './cacheUpdates';
import { apiClient } from './client';
import { readUnlessNotFound } from './notFound';
import { buildSpotKey, SPOT_LISTS } from './queryKeys';
import { removeSpotFromCache, updateListedSpot } from './spotCache';
import type { Schemas } from './types';

export type Spot = Schemas['Spot'];

export const TRANSCODE_POLL_INTERVAL_MS = 2000;

/** `data` is null for a spot that is deleted or hidden from the viewer. Lists take over the fetched counts. */
export function useSpot(spotId: string): UseQueryResult<Spot | null> {
  const queryClient = useQueryClient();

  const query = useQuery({
    queryKey: buildSpotKey(spotId),
    queryFn: async ({ signal }) => {
      const spot = await readUnlessNotFound(
        apiClient.get<Spot>(`/spots/${spotId}`, { signal }),
      );
      if (!spot) {
        removeSpotFromCache(queryClient, spotId);
      }
      return spot;
    },
    initialData: () => findCachedItem<Spot>(queryClient, SPOT_LISTS, spotId),
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.data?.status === 'uploading' && TRANSCODE_POLL_INTERVAL_MS,
  });

  const fetchedSpot = query.isFetchedAfterMount ? query.data : null;
  useEffect(() => {
    if (fetchedSpot) {
      updateListedSpot(queryClient, fetchedSpot.id, fetchedSpot);
    }
  }, [fetchedSpot, queryClient]);

  return query;
}

/** Succeeds also when the spot is already gone, as after a lost response. */
export async function deleteSpot(spotId: string): Promise<void> {
  await readUnlessNotFound(apiClient.delete(`/spots/${spotId}`));
}
