import {
  skipToken,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Bounds } from '../utils/geo';
import { computeGeohashCover } from '../utils/geohashCover';
import { resolveTimeRange, type TimeFilter } from '../utils/timeFilter';
import { apiClient } from './client';
import type { Schemas } from './types';

export type Pin = Schemas['Pin'];
export type PinList = Schemas['PinList'];

export interface PinRequest {
  bounds: Bounds;
  timeFilter: TimeFilter;
  ownSpotsOnly: boolean;
}

/** Leaves 5 s for the request, so that another user's new spot shows within 30 s. */
const REFRESH_INTERVAL_MS = 25_000;

const NO_PINS: PinList = { items: [], isCapped: false };

const VIEWPORT_PINS_KEY = ['pins', 'viewport'];
const LAST_PINS_KEY = ['pins', 'last'];

export async function fetchPins(
  { bounds, timeFilter, ownSpotsOnly }: PinRequest,
  signal: AbortSignal,
): Promise<PinList> {
  const { from, to } = resolveTimeRange(timeFilter);
  const response = await apiClient.get<PinList>('/spots', {
    params: {
      geohashes: computeGeohashCover(bounds).join(),
      bbox: [bounds.west, bounds.south, bounds.east, bounds.north].join(),
      from: from?.toISOString(),
      to: to?.toISOString(),
      ownSpotsOnly: ownSpotsOnly || undefined,
    },
    signal,
  });
  return response.data;
}

/** Loads and refreshes the pins of `request` into `useLastPins`. A changed request cancels the earlier one. */
export function useViewportPins(
  request: PinRequest | null,
  isEnabled: boolean,
): UseQueryResult<PinList> {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: [...VIEWPORT_PINS_KEY, request],
    queryFn: request
      ? async ({ signal }) => {
          const pinList = await fetchPins(request, signal);
          queryClient.setQueryData(
            [...LAST_PINS_KEY, request.ownSpotsOnly],
            pinList,
          );
          return pinList;
        }
      : skipToken,
    enabled: isEnabled,
    refetchInterval: REFRESH_INTERVAL_MS,
    staleTime: 0,
    gcTime: 0,
  });
}

/** The latest response for any viewport. It stays through a reload, a failure and a restart. */
export function useLastPins(ownSpotsOnly: boolean): PinList | undefined {
  return useQuery<PinList>({
    queryKey: [...LAST_PINS_KEY, ownSpotsOnly],
    queryFn: skipToken,
    meta: { isPersistent: true },
    gcTime: Infinity,
  }).data;
}

async function editPins(
  queryClient: QueryClient,
  editItems: (items: Pin[]) => Pin[],
): Promise<void> {
  queryClient.setQueriesData<PinList>(
    { queryKey: LAST_PINS_KEY },
    (pinList = NO_PINS) => ({ ...pinList, items: editItems(pinList.items) }),
  );
  // A response that is already under way would undo the edit.
  await queryClient.cancelQueries({ queryKey: VIEWPORT_PINS_KEY });
  await queryClient.invalidateQueries({ queryKey: VIEWPORT_PINS_KEY });
}

/** Shows the user's own new spot without waiting for a reload. */
export function addPin(queryClient: QueryClient, spot: Pin): void {
  const { id, lat, lng, mediaType, thumbUrl, durationSec, createdAt } = spot;
  editPins(queryClient, items => [
    { id, lat, lng, mediaType, thumbUrl, durationSec, createdAt },
    ...items.filter(item => item.id !== id),
  ]);
}

export function removePin(queryClient: QueryClient, spotId: string): void {
  editPins(queryClient, items => items.filter(item => item.id !== spotId));
}

/** Drops all pins and reloads. A block needs this, because a pin does not name its author. */
export function resetPins(queryClient: QueryClient): void {
  editPins(queryClient, () => []);
}
