import {
  useMutation,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import {
  findCachedItem,
  prependCachedItem,
  updateCachedItems,
} from './cacheUpdates';
import { apiClient } from './client';
import { readUnlessNotFound } from './notFound';
import { usePagedQuery, type PagedQuery } from './pagination';
import { buildCommentsKey, buildSpotKey, NOTIFICATIONS_KEY } from './queryKeys';
import { updateCachedSpot } from './spotCache';
import type { Schemas } from './types';

export type Comment = Schemas['Comment'];

export function useComments(
  spotId: string,
): PagedQuery<Schemas['CommentPage']> {
  return usePagedQuery({
    queryKey: buildCommentsKey(spotId),
    path: `/spots/${spotId}/comments`,
  });
}

function adjustCommentCount(
  queryClient: QueryClient,
  spotId: string,
  change: number,
): void {
  const spot = queryClient.getQueryData<Schemas['Spot']>(buildSpotKey(spotId));
  if (spot) {
    updateCachedSpot(queryClient, spotId, {
      commentCount: Math.max(0, spot.commentCount + change),
    });
  }
}

export function usePostComment(
  spotId: string,
): UseMutationResult<void, Error, Schemas['CommentRequest']> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async request => {
      const response = await apiClient.post<Comment>(
        `/spots/${spotId}/comments`,
        request,
      );
      const comments = { queryKey: buildCommentsKey(spotId) };
      // After a lost response, a refetch may already have listed and counted the comment.
      if (findCachedItem(queryClient, comments, response.data.id)) {
        return;
      }
      prependCachedItem(queryClient, comments, response.data);
      // A list that failed to load has no page to add the comment to.
      queryClient.refetchQueries({
        ...comments,
        predicate: query => query.state.status === 'error',
      });
      adjustCommentCount(queryClient, spotId, 1);
    },
  });
}

/** Succeeds also when the comment is already gone, as after a lost response. */
export async function deleteComment(commentId: string): Promise<void> {
  await readUnlessNotFound(apiClient.delete(`/comments/${commentId}`));
}

export function removeCommentFromCache(
  queryClient: QueryClient,
  { id, spotId }: Comment,
): void {
  updateCachedItems<Comment>(
    queryClient,
    { queryKey: buildCommentsKey(spotId) },
    comments => comments.filter(comment => comment.id !== id),
  );
  adjustCommentCount(queryClient, spotId, -1);
  queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_KEY });
}
