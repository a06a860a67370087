import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';
import {
  markNotificationsRead,
  type Notification,
} from '../../../api/notifications';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';

/** Returns the ids marked as read during this visit. They stay highlighted until the user leaves. */
export function useMarkSeenAsRead(
  notifications: Notification[],
  visibleIds: string[],
): string[] {
  const queryClient = useQueryClient();
  const isScreenActive = useIsScreenActive();
  const isOnline = useIsOnline();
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

  return newlyReadIds;
}
