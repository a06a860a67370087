import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useToast } from '../components/Toast';
import { useDevice } from '../device/DeviceContext';
import type { PermissionName, PermissionStatus } from '../device/permissions';

interface Permission {
  /** Undefined until the first check completes. */
  status: PermissionStatus | undefined;
  requestPermission(): Promise<void>;
  openSettings(): void;
}

/** Shared by all screens, and checked again on each return to the foreground, such as from Settings. */
export function usePermission(name: PermissionName): Permission {
  const { permissions } = useDevice();
  const queryClient = useQueryClient();
  const showToast = useToast();

  const { data, isError } = useQuery({
    queryKey: ['permissions', name],
    queryFn: async ({ queryKey }) => {
      const status = await permissions.check(name);
      // On Android only a request reveals a denial, so a check must not undo it.
      const wasDenied = queryClient.getQueryData(queryKey) === 'denied';
      return status === 'requestable' && wasDenied ? 'denied' : status;
    },
    staleTime: 0,
  });

  const requestPermission = useCallback(async () => {
    const status = await permissions.request(name).catch(() => 'denied');
    const queryKey = ['permissions', name];
    // A check that started before the answer would overwrite it.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, status);
  }, [name, permissions, queryClient]);

  return {
    status: data ?? (isError ? 'requestable' : undefined),
    requestPermission,
    openSettings() {
      permissions
        .openSettings()
        .catch(() => showToast("Couldn't open Settings."));
    },
  };
}
