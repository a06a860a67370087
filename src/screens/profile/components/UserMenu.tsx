import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { User } from '../../../api/users';
import { MenuButton } from '../../../components/MenuButton';
import { useSafetyMenu } from '../../safety/hooks/useSafetyMenu';

/** The menu on another user's profile. */
export function UserMenu({ user }: { user: User }): ReactElement {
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
  return (
    <>
      <MenuButton label="Profile options" items={safetyMenu.items} />
      {safetyMenu.modal}
    </>
  );
}
