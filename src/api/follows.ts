import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { updateCachedData, updateCachedItems } from './cacheUpdates';
import { apiClient } from './client';
import { OWN_USER_KEY } from './me';
import { usePagedQuery, type PagedQuery } from './pagination';
import {
  buildUserKey,
  buildUserListKey,
  FEED_KEY,
  USER_LISTS,
  type FollowListKind,
} from './queryKeys';
import type { Schemas } from './types';
import { useSerialMutation } from './useSerialMutation';
import type { User } from './users';

export interface Follow extends Pick<User, 'followerCount' | 'isFollowing'> {
  toggleFollow(): void;
}

export function useFollowList(
  userId: string,
  kind: FollowListKind,
): PagedQuery<Schemas['UserPage']> {
  return usePagedQuery({
    queryKey: buildUserListKey(userId, kind),
    path: `/users/${userId}/${kind}`,
  });
}

function applyFollow(user: User, isFollowing: boolean): User {
  const change = Number(isFollowing) - Number(user.isFollowing);
  return { ...user, isFollowing, followerCount: user.followerCount + change };
}

function storeFollow(
  queryClient: QueryClient,
  viewerId: string,
  followeeId: string,
  isFollowing: boolean,
): void {
  const updateUser = (user: User): User =>
    user.id === followeeId ? applyFollow(user, isFollowing) : user;
  updateCachedData(
    queryClient,
    { queryKey: buildUserKey(followeeId), exact: true },
    updateUser,
  );
  updateCachedItems<User>(queryClient, USER_LISTS, users =>
    users.map(updateUser),
  );
  for (const queryKey of [OWN_USER_KEY, buildUserKey(viewerId), FEED_KEY]) {
    queryClient.invalidateQueries({ queryKey, exact: true });
  }
  // An open list keeps its rows until it is shown again, so that an accidental unfollow can be undone.
  for (const queryKey of [
    buildUserListKey(viewerId, 'following'),
    buildUserListKey(followeeId, 'followers'),
  ]) {
    queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
  }
}

/** The viewer's follow of `user`, including a change that is still being saved. */
export function useFollowMutation(
  viewerId: string,
  user: User,
  onError: (error: Error) => void,
): Follow {
  const queryClient = useQueryClient();
  const { pendingValue = user.isFollowing, setValue } = useSerialMutation({
    mutationKey: ['follow', user.id],
    saveValue: async (isFollowing: boolean) => {
      await apiClient.request({
        method: isFollowing ? 'post' : 'delete',
        url: `/users/${user.id}/follow`,
      });
      storeFollow(queryClient, viewerId, user.id, isFollowing);
    },
    onError,
  });

  const { followerCount, isFollowing } = applyFollow(user, pendingValue);
  return {
    followerCount,
    isFollowing,
    toggleFollow: () => setValue(!isFollowing),
  };
}
