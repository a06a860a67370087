import type { ReactElement } from 'react';
import { useFollowList } from '../../api/follows';
import { buildUserListKey } from '../../api/queryKeys';
import { EmptyState } from '../../components/EmptyState';
import { FollowableUserRow } from '../../components/FollowableUserRow';
import { PagedList } from '../../components/PagedList';
import { RowsSkeleton } from '../../components/RowsSkeleton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import type { ScreenProps } from '../../utils/routes';

const TEXTS = {
  followers: { title: 'Followers', empty: 'No followers yet.' },
  following: { title: 'Following', empty: 'Not following anyone yet.' },
};

export function FollowListScreen({
  route,
}: ScreenProps<'FollowList'>): ReactElement {
  const { userId, kind } = route.params;
  const query = useFollowList(userId, kind);
  const openTab = useOpenTab();
  useRefreshOnFocus(buildUserListKey(userId, kind));
  return (
    <Screen>
      <ScreenHeader title={TEXTS[kind].title} />
      <PagedList
        query={query}
        renderItem={({ item }) => <FollowableUserRow user={item} />}
        skeleton={<RowsSkeleton />}
        empty={
          <EmptyState
            icon="account-multiple-outline"
            title={TEXTS[kind].empty}
            action={{
              label: 'Find people',
              onPress: () => openTab({ screen: 'Search' }),
            }}
          />
        }
      />
    </Screen>
  );
}
