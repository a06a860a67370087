import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { User } from '../api/users';
import { useUserId } from '../auth/AuthContext';
import type { RootNavigation } from '../utils/routes';
import { FollowButton } from './FollowButton';
import { UserRow } from './UserRow';

interface FollowableUserRowProps {
  user: User;
  onOpen?(): void;
}

/** A user row that opens the profile. It has a Follow button, except for the viewer. */
export const FollowableUserRow = memo(function Row({
  user,
  onOpen,
}: FollowableUserRowProps) {
  const navigation = useNavigation<RootNavigation>();
  const isViewer = user.id === useUserId();
  return (
    <UserRow
      user={user}
      trailing={!isViewer && <FollowButton user={user} size="pill" />}
      onPress={() => {
        onOpen?.();
        navigation.push('UserProfile', { userId: user.id });
      }}
    />
  );
});
