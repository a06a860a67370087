import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { ViewToken } from 'react-native';
import {
  markNotificationsRead,
  type Notification,
} from '../../../api/notifications';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';

interface SeenNotifications {
  /** Marked as read during this visit. They stay highlighted until the user leaves. */
  newlyReadIds: string[];
  onViewableItemsChanged(change: { viewableItems: ViewToken[] }): void;
}

export function useMarkSeenAsRead(
  notifications: Notification[],
): SeenNotifications {
  const queryClient = useQueryClient();
  const isScreenActive = useIsScreenActive();
  const isOnline = useIsOnline();
  const [visibleIds, setVisibleIds] = useState<string[]>([]);
  const [newlyReadIds, setNewlyReadIds] = useState<string[]>([]);
  const inFlightIdsRef = useRef(new Set<string>());

  useEffect(() => {
    const inFlightIds = inFlightIdsRef.current;
    const ids = notifications
      .filter(({ id, read }) => !read && visibleIds.includes(id))
      .map(({ id }) => id)
      .filter(id => !inFlightIds.has(id));
    if (!isScreenActive || !isOnline || ids.length === 0) {
      return;
    }
    ids.forEach(id => inFlightIds.add(id));
    setNewlyReadIds(previousIds => [...previousIds, ...ids]);
    markNotificationsRead(queryClient, ids)
      // The rows stay unread, and the next scroll, refresh or visit sends them again.
      .catch(() => {})
      .finally(() => ids.forEach(id => inFlightIds.delete(id)));
  }, [isOnline, isScreenActive, notifications, queryClient, visibleIds]);

  useFocusEffect(useCallback(() => () => setNewlyReadIds([]), []));

  const onViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken[] }) =>
      setVisibleIds(viewableItems.map(({ key }) => key)),
    [],
  );

  return { newlyReadIds, onViewableItemsChanged };
}
