import type { QueryClient } from '@tanstack/react-query';
import {
  prependCachedItem,
  updateCachedData,
  updateCachedItems,
} from './cacheUpdates';
import { OWN_USER_KEY } from './me';
import { addPin, removePin } from './pins';
import {
  buildSpotKey,
  buildUserListKey,
  NOTIFICATIONS_KEY,
  SPOT_LISTS,
  USER_PROFILES,
} from './queryKeys';
import type { Schemas } from './types';

type Spot = Schemas['Spot'];

/** Only the profiles on an open screen are refetched. */
function refreshSpotCounts(queryClient: QueryClient): void {
  queryClient.invalidateQueries({ queryKey: OWN_USER_KEY });
  queryClient.invalidateQueries(USER_PROFILES);
}

/** Shows the viewer's new live spot in their grid, in their count and on the map. */
export function addPostedSpot(queryClient: QueryClient, spot: Spot): void {
  queryClient.setQueryData(buildSpotKey(spot.id), spot);
  prependCachedItem(
    queryClient,
    { queryKey: buildUserListKey(spot.authorId, 'spots') },
    spot,
  );
  addPin(queryClient, spot);
  refreshSpotCounts(queryClient);
}

export function updateListedSpot(
  queryClient: QueryClient,
  spotId: string,
  changes: Partial<Spot>,
): void {
  updateCachedItems<Spot>(queryClient, SPOT_LISTS, spots =>
    spots.map(spot => (spot.id === spotId ? { ...spot, ...changes } : spot)),
  );
}

/** Changes a spot in its detail and in every list. */
export function updateCachedSpot(
  queryClient: QueryClient,
  spotId: string,
  changes: Partial<Spot>,
): void {
  updateCachedData<Spot>(
    queryClient,
    { queryKey: buildSpotKey(spotId), exact: true },
    spot => ({ ...spot, ...changes }),
  );
  updateListedSpot(queryClient, spotId, changes);
}

/** Removes a deleted or hidden spot from every list. An open detail shows it as removed. */
export function removeSpotFromCache(
  queryClient: QueryClient,
  spotId: string,
): void {
  queryClient.setQueryData(buildSpotKey(spotId), null);
  updateCachedItems<Spot>(queryClient, SPOT_LISTS, spots =>
    spots.filter(spot => spot.id !== spotId),
  );
  removePin(queryClient, spotId);
  refreshSpotCounts(queryClient);
  queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_KEY });
}
