import type { ReactElement } from 'react';
import type { User } from '../../../api/users';
import { MenuButton } from '../../../components/MenuButton';
import type { MenuItem } from '../../../components/MenuSheet';
import { useFollow } from '../../../hooks/useFollow';

/** The menu on another user's profile. */
export function UserMenu({ user }: { user: User }): ReactElement {
  const { isFollowing, toggleFollow } = useFollow(user);
  const items: MenuItem[] = [
    {
      icon: isFollowing ? 'account-minus-outline' : 'account-plus-outline',
      label: isFollowing ? 'Unfollow' : 'Follow',
      onPress: toggleFollow,
    },
  ];
  return <MenuButton label="Profile options" items={items} />;
}
