import { describeError } from '../api/errorMessages';
import { useFollowMutation, type Follow } from '../api/follows';
import type { User } from '../api/users';
import { useUserId } from '../auth/AuthContext';
import { useToast } from '../components/Toast';

/** Follows and unfollows `user` at once, and rolls back with a message if the write fails. */
export function useFollow(user: User): Follow {
  const showToast = useToast();
  return useFollowMutation(useUserId(), user, error =>
    showToast(describeError(error)),
  );
}
