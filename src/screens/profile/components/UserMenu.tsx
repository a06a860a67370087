import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { User } from '../../../api/users';
import { MenuButton } from '../../../components/MenuButton';
import type { MenuItem } from '../../../components/MenuSheet';
import { useFollow } from '../../../hooks/useFollow';
import { useSafetyMenu } from '../../safety/hooks/useSafetyMenu';

/** The menu on another user's profile. */
export function UserMenu({ user }: { user: User }): ReactElement {
  const { isFollowing, toggleFollow } = useFollow(user);
  const navigation = useNavigation();
  const safetyMenu = useSafetyMenu({
    subject: {
      type: 'user',
      id: user.id,
      userId: user.id,
      userHandle: user.handle,
    },
    onHidden: () => navigation.goBack(),
  });
  const items: MenuItem[] = [
    {
      icon: isFollowing ? 'account-minus-outline' : 'account-plus-outline',
      label: isFollowing ? 'Unfollow' : 'Follow',
      onPress: toggleFollow,
    },
    ...safetyMenu.items,
  ];
  return (
    <>
      <MenuButton label="Profile options" items={items} />
      {safetyMenu.modal}
    </>
  );
}
