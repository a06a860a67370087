import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { findCachedItem } from './cacheUpdates';
import { apiClient } from './client';
import { readUnlessNotFound } from './notFound';
import { usePagedQuery, type PagedQuery } from './pagination';
import {
  buildUserKey,
  buildUserListKey,
  buildUserSearchKey,
  USER_LISTS,
} from './queryKeys';
import type { Schemas } from './types';

export type User = Schemas['User'];

/** `data` is null for an account that is deleted, suspended or blocked. */
export function useUser(userId: string): UseQueryResult<User | null> {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: buildUserKey(userId),
    queryFn: ({ signal }) =>
      readUnlessNotFound(apiClient.get<User>(`/users/${userId}`, { signal })),
    initialData: () => findCachedItem<User>(queryClient, USER_LISTS, userId),
    staleTime: 0,
  });
}

export function useUserSpots(userId: string): PagedQuery<Schemas['SpotPage']> {
  return usePagedQuery({
    queryKey: buildUserListKey(userId, 'spots'),
    path: `/users/${userId}/spots`,
  });
}

export function useUserSearch(
  searchText: string,
): PagedQuery<Schemas['UserPage']> {
  return usePagedQuery({
    queryKey: buildUserSearchKey(searchText),
    path: '/users/search',
    params: { q: searchText },
    keepsPreviousData: true,
  });
}
