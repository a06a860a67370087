import {
  useQuery,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import { listItems, updateCachedData } from './cacheUpdates';
import { apiClient } from './client';
import { usePagedQuery, type PagedQuery } from './pagination';
import { buildSpotKey, NOTIFICATIONS_KEY } from './queryKeys';
import type { Schemas } from './types';

export type Notification = Schemas['Notification'];
type NotificationPage = Schemas['NotificationPage'];
type NotificationData = InfiniteData<NotificationPage>;

/** The server stops counting here, so a count this high cannot be decremented. */
const MAX_UNREAD_COUNT = 100;

const NOTIFICATION_LIST = { queryKey: NOTIFICATIONS_KEY };

export function useNotifications(): PagedQuery<NotificationPage> {
  return usePagedQuery({ queryKey: NOTIFICATIONS_KEY, path: '/notifications' });
}

/** The first page holds the current count. */
function getUnreadCount(data: NotificationData | undefined): number {
  return data?.pages[0]?.unreadCount ?? 0;
}

export function useUnreadCount(): number {
  return getUnreadCount(useNotifications().data);
}

export async function markNotificationsRead(
  queryClient: QueryClient,
  ids: string[],
): Promise<void> {
  await apiClient.post('/notifications/read', { ids });

  if (
    getUnreadCount(queryClient.getQueryData(NOTIFICATIONS_KEY)) >=
    MAX_UNREAD_COUNT
  ) {
    await queryClient.invalidateQueries(NOTIFICATION_LIST);
    return;
  }
  const isNewlyRead = ({ id, read }: Notification): boolean =>
    !read && ids.includes(id);
  updateCachedData<NotificationData>(queryClient, NOTIFICATION_LIST, data => {
    const unreadCount =
      getUnreadCount(data) - listItems(data).filter(isNewlyRead).length;
    return {
      ...data,
      pages: data.pages.map(page => ({
        ...page,
        unreadCount,
        items: page.items.map(item =>
          isNewlyRead(item) ? { ...item, read: true } : item,
        ),
      })),
    };
  });
}

/** Lists and counts a notification from the socket, without a request. */
export function receiveNotification(
  queryClient: QueryClient,
  notification: Notification,
): void {
  updateCachedData<NotificationData>(queryClient, NOTIFICATION_LIST, data => {
    const [firstPage, ...laterPages] = data.pages;
    if (
      !firstPage ||
      listItems(data).some(({ id }) => id === notification.id)
    ) {
      return data;
    }
    const items = [notification, ...firstPage.items];
    const unreadCount = firstPage.unreadCount + 1;
    return {
      ...data,
      pages: [{ ...firstPage, items, unreadCount }, ...laterPages],
    };
  });
  if (notification.type === 'comment') {
    queryClient.invalidateQueries({
      queryKey: buildSpotKey(notification.spotId),
    });
  }
}

/** A query, so that a failed registration is repeated on reconnection and on return to the app. */
export function usePushTokenRegistration(token: string | null): void {
  useQuery({
    queryKey: ['pushToken', token],
    queryFn: async () => {
      await apiClient.post('/me/push-tokens', { token });
      return token;
    },
    enabled: token !== null,
    staleTime: Infinity,
  });
}
