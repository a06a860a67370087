import type { ReactElement } from 'react';
import type { User } from '../api/users';
import { useFollow } from '../hooks/useFollow';
import { Button, type ButtonProps } from './Button';

interface FollowButtonProps extends Pick<ButtonProps, 'size' | 'style'> {
  user: User;
  /** The label while the viewer follows `user`. */
  followingLabel?: 'Following' | 'Unfollow';
}

export function FollowButton({
  user,
  followingLabel = 'Following',
  ...buttonProps
}: FollowButtonProps): ReactElement {
  const { isFollowing, toggleFollow } = useFollow(user);
  const label = isFollowing ? followingLabel : 'Follow';
  return (
    <Button
      label={label}
      aria-label={`${label} @${user.handle}`}
      accessibilityHint={label === 'Following' ? 'Unfollows' : undefined}
      variant={isFollowing ? 'secondary' : 'primary'}
      onPress={toggleFollow}
      {...buttonProps}
    />
  );
}
