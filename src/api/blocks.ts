import type { QueryClient } from '@tanstack/react-query';
import { updateCachedItems } from './cacheUpdates';
import { apiClient } from './client';
import type { Comment } from './comments';
import type { Notification } from './notifications';
import { usePagedQuery, type PagedQuery } from './pagination';
import { resetPins } from './pins';
import {
  buildUserKey,
  COMMENT_LISTS,
  NOTIFICATIONS_KEY,
  SPOT_DETAILS,
  SPOT_LISTS,
  USER_LISTS,
} from './queryKeys';
import type { Spot } from './spotDetail';
import type { Schemas } from './types';
import type { User } from './users';

const BLOCKS_KEY = ['blocks'];

export function useBlockedUsers(): PagedQuery<Schemas['UserPage']> {
  return usePagedQuery({ queryKey: BLOCKS_KEY, path: '/me/blocks' });
}

export async function blockUser(userId: string): Promise<void> {
  await apiClient.post(`/users/${userId}/block`);
}

export async function unblockUser(
  queryClient: QueryClient,
  userId: string,
): Promise<void> {
  await apiClient.delete(`/users/${userId}/block`);
  updateCachedItems<User>(queryClient, { queryKey: BLOCKS_KEY }, users =>
    users.filter(user => user.id !== userId),
  );
  queryClient.invalidateQueries();
}

/** Removes a blocked user and their content from every query, without waiting for a request. */
export function removeUserFromCache(
  queryClient: QueryClient,
  userId: string,
): void {
  const excludeAuthor = (items: (Comment | Spot)[]): (Comment | Spot)[] =>
    items.filter(item => item.authorId !== userId);

  queryClient.setQueryData(buildUserKey(userId), null);
  queryClient.setQueriesData<Spot | null>(SPOT_DETAILS, spot =>
    // Returning undefined leaves the query untouched.
    spot?.authorId === userId ? null : undefined,
  );
  updateCachedItems(queryClient, SPOT_LISTS, excludeAuthor);
  updateCachedItems(queryClient, COMMENT_LISTS, excludeAuthor);
  updateCachedItems<User>(queryClient, USER_LISTS, users =>
    users.filter(user => user.id !== userId),
  );
  updateCachedItems<Notification>(
    queryClient,
    { queryKey: NOTIFICATIONS_KEY },
    notifications => notifications.filter(({ actorId }) => actorId !== userId),
  );
  resetPins(queryClient);
  // A block also changes follower, comment and unread counts. `resetPins` reloads the pins.
  queryClient.invalidateQueries({
    predicate: ({ queryKey }) => queryKey[0] !== 'pins',
  });
}
