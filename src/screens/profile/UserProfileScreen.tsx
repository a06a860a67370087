import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useUser } from '../../api/users';
import { useUserId } from '../../auth/AuthContext';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollableState } from '../../components/ScrollableState';
import type { ScreenProps } from '../../utils/routes';
import {
  ProfileHeader,
  ProfileHeaderSkeleton,
} from './components/ProfileHeader';
import { UserMenu } from './components/UserMenu';
import { UserSpotGrid } from './components/UserSpotGrid';

export function UserProfileScreen({
  route,
}: ScreenProps<'UserProfile'>): ReactElement {
  const { userId } = route.params;
  const navigation = useNavigation();
  const userQuery = useUser(userId);
  const { data: user, error, isFetching, refetch } = userQuery;
  const isViewer = userId === useUserId();

  function renderContent(): ReactElement {
    if (user === null) {
      return (
        <ScrollableState>
          <EmptyState
            icon="account-off-outline"
            title="This account isn't available."
            action={{ label: 'Go back', onPress: () => navigation.goBack() }}
          />
        </ScrollableState>
      );
    }
    if (!user && error && !isFetching) {
      return (
        <ScrollableState>
          <ErrorState error={error} onRetry={refetch} />
        </ScrollableState>
      );
    }
    return (
      <UserSpotGrid
        userId={userId}
        headerQuery={userQuery}
        ListHeaderComponent={
          user ? <ProfileHeader user={user} /> : <ProfileHeaderSkeleton />
        }
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={user ? `@${user.handle}` : 'Profile'}
        trailing={user && !isViewer && <UserMenu user={user} />}
      />
      {renderContent()}
    </Screen>
  );
}
