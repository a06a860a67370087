import type { QueryFilters, QueryKey } from '@tanstack/react-query';

/** The keys of the queries that a write to another resource changes. */

export type FollowListKind = 'followers' | 'following';

export const FEED_KEY = ['feed'];
export const NOTIFICATIONS_KEY = ['notifications'];

export function buildSpotKey(spotId: string): QueryKey {
  return ['spots', spotId];
}

export function buildCommentsKey(spotId: string): QueryKey {
  return ['spots', spotId, 'comments'];
}

export function buildUserKey(userId: string): QueryKey {
  return ['users', userId];
}

export function buildUserListKey(
  userId: string,
  kind: FollowListKind | 'spots',
): QueryKey {
  return ['users', userId, kind];
}

export function buildUserSearchKey(searchText: string): QueryKey {
  return ['search', searchText];
}

/** Matches the paged queries whose items are spots. */
export const SPOT_LISTS: QueryFilters = {
  predicate: ({ queryKey: [resource, , kind] }) =>
    resource === 'feed' || (resource === 'users' && kind === 'spots'),
};

/** Matches the paged queries whose items are users. */
export const USER_LISTS: QueryFilters = {
  predicate: ({ queryKey: [resource, , kind] }) =>
    resource === 'search' ||
    (resource === 'users' && (kind === 'followers' || kind === 'following')),
};

/** Matches the queries of one user. */
export const USER_PROFILES: QueryFilters = {
  queryKey: ['users'],
  predicate: ({ queryKey }) => queryKey.length === 2,
};

/** Matches the queries of one spot. */
export const SPOT_DETAILS: QueryFilters = {
  queryKey: ['spots'],
  predicate: ({ queryKey }) => queryKey.length === 2,
};

/** Matches the paged queries whose items are comments. */
export const COMMENT_LISTS: QueryFilters = {
  queryKey: ['spots'],
  predicate: ({ queryKey: [, , kind] }) => kind === 'comments',
};
