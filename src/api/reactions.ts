import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { apiClient } from './client';
import { getApiErrorCode } from './errors';
import { removeSpotFromCache, updateCachedSpot } from './spotCache';
import type { Schemas } from './types';
import { useSerialMutation } from './useSerialMutation';

type ReactionState = Schemas['ReactionState'];
type ReactionValue = Schemas['ReactionValue'];

interface Reaction extends ReactionState {
  /** Sets `value`, or removes it if it is the current reaction. */
  toggleReaction(value: ReactionValue): void;
}

function buildMutationKey(spotId: string): string[] {
  return ['reaction', spotId];
}

function applyReaction(
  state: ReactionState,
  reaction: ReactionValue | null,
): ReactionState {
  // A socket event updates the counts but not `viewerReaction`, which another device may have removed.
  const adjustCount = (count: number, value: ReactionValue): number =>
    Math.max(
      0,
      count -
        Number(state.viewerReaction === value) +
        Number(reaction === value),
    );
  return {
    likeCount: adjustCount(state.likeCount, 'like'),
    dislikeCount: adjustCount(state.dislikeCount, 'dislike'),
    viewerReaction: reaction,
  };
}

/** The spot's reaction state, including a change that is still being saved. */
export function useReaction(
  spot: Schemas['Spot'],
  onError: (error: Error) => void,
): Reaction {
  const queryClient = useQueryClient();
  const { pendingValue = spot.viewerReaction, setValue } = useSerialMutation({
    mutationKey: buildMutationKey(spot.id),
    saveValue: async (value: ReactionValue | null) => {
      const response = await apiClient.post<ReactionState>(
        `/spots/${spot.id}/reaction`,
        { value },
      );
      updateCachedSpot(queryClient, spot.id, response.data);
    },
    onError: error => {
      if (getApiErrorCode(error) === 'spot_not_found') {
        removeSpotFromCache(queryClient, spot.id);
      }
      onError(error);
    },
  });

  return {
    ...applyReaction(spot, pendingValue),
    toggleReaction: value => setValue(value === pendingValue ? null : value),
  };
}

export function receiveReactionUpdate(
  queryClient: QueryClient,
  { spotId, ...counts }: Schemas['ReactionUpdate'],
): void {
  // The counts may already include a pending reaction, which would then be counted twice.
  if (!queryClient.isMutating({ mutationKey: buildMutationKey(spotId) })) {
    updateCachedSpot(queryClient, spotId, counts);
  }
}
