import type { ReactElement } from 'react';
import type { User } from '../api/users';
import { useFollow } from '../hooks/useFollow';
import { Button, type ButtonProps } from './Button';

interface FollowButtonProps extends Pick<ButtonProps, 'size' | 'style'> {
  user: User;
}

export function FollowButton({
  user,
  ...buttonProps
}: FollowButtonProps): ReactElement {
  const { isFollowing, toggleFollow } = useFollow(user);
  const label = isFollowing ? 'Following' : 'Follow';
  return (
    <Button
      label={label}
      aria-label={`${label} @${user.handle}`}
      accessibilityHint={isFollowing ? 'Unfollows' : undefined}
      variant={isFollowing ? 'secondary' : 'primary'}
      onPress={toggleFollow}
      {...buttonProps}
    />
  );
}
