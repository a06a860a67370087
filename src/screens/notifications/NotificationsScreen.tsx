import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef, type ReactElement } from 'react';
import type { FlatList, ListRenderItemInfo } from 'react-native';
import { listItems } from '../../api/cacheUpdates';
import { useNotifications, type Notification } from '../../api/notifications';
import { NOTIFICATIONS_KEY } from '../../api/queryKeys';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { RowsSkeleton } from '../../components/RowsSkeleton';
import { Screen } from '../../components/Screen';
import { TabTitle } from '../../components/TabTitle';
import { useOpenSpot } from '../../hooks/useOpenSpot';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { useVisibleIds } from '../../hooks/useVisibleIds';
import { useTheme } from '../../styles/useTheme';
import { NotificationRow } from './components/NotificationRow';
import { PermissionOffer } from './components/PermissionOffer';
import { getPeriodLabel } from './getPeriodLabel';
import { useMarkSeenAsRead } from './hooks/useMarkSeenAsRead';

const VIEWABILITY = { itemVisiblePercentThreshold: 50 };

export function NotificationsScreen(): ReactElement {
  const { tw } = useTheme();
  const query = useNotifications();
  const notifications = useMemo(() => listItems(query.data), [query.data]);
  const { visibleIds, onViewableItemsChanged } = useVisibleIds();
  const newlyReadIds = useMarkSeenAsRead(notifications, visibleIds);
  const openSpot = useOpenSpot();
  const openTab = useOpenTab();
  const listRef = useRef<FlatList<Notification>>(null);
  useScrollToTop(listRef);
  useRefreshOnFocus(NOTIFICATIONS_KEY);

  function renderRow({
    item,
    index,
  }: ListRenderItemInfo<Notification>): ReactElement {
    const period = getPeriodLabel(item.createdAt);
    const previous = notifications[index - 1];
    const startsPeriod =
      !previous || getPeriodLabel(previous.createdAt) !== period;
    return (
      <>
        {startsPeriod && (
          <AppText
            role="heading"
            variant="caption"
            weight="semibold"
            color="foreground-muted"
            style={tw.style('px-5 pb-1.5', previous ? 'pt-5' : 'pt-2')}
          >
            {period}
          </AppText>
        )}
        <NotificationRow
          notification={item}
          isHighlighted={!item.read || newlyReadIds.includes(item.id)}
          onPress={openSpot}
        />
      </>
    );
  }

  return (
    <Screen>
      <TabTitle text="Notifications" />
      <PagedList
        ref={listRef}
        query={query}
        renderItem={renderRow}
        viewabilityConfig={VIEWABILITY}
        onViewableItemsChanged={onViewableItemsChanged}
        ListHeaderComponent={PermissionOffer}
        skeleton={<RowsSkeleton avatarSize={44} />}
        empty={
          <EmptyState
            icon="bell-outline"
            title="Likes and comments on your spots will show here."
            action={{
              label: 'Post a spot',
              onPress: () => openTab({ screen: 'Camera' }),
            }}
          />
        }
      />
    </Screen>
  );
}
