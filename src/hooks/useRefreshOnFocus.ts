import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useCallback } from 'react';

/** Refetches a stale query when its screen regains focus, since screens stay mounted while covered. */
export function useRefreshOnFocus(queryKey: QueryKey): void {
  const queryClient = useQueryClient();
  const serializedKey = JSON.stringify(queryKey);
  useFocusEffect(
    useCallback(() => {
      queryClient.refetchQueries(
        { queryKey: JSON.parse(serializedKey), exact: true, stale: true },
        { cancelRefetch: false },
      );
    }, [queryClient, serializedKey]),
  );
}
