import { useQueryClient } from '@tanstack/react-query';
import { updateCachedData } from './cacheUpdates';
import { apiClient } from './client';
import { OWN_USER_KEY, type OwnUser } from './me';
import { useSerialMutation } from './useSerialMutation';

interface PushSetting {
  isEnabled: boolean;
  setIsEnabled(isEnabled: boolean): void;
}

/** The account's `notifyEnabled`, including a change that is still being saved. */
export function usePushSetting(
  user: OwnUser,
  onError: (error: Error) => void,
): PushSetting {
  const queryClient = useQueryClient();
  const { pendingValue = user.notifyEnabled, setValue } = useSerialMutation({
    mutationKey: ['notifyEnabled'],
    saveValue: async (notifyEnabled: boolean) => {
      await apiClient.patch('/me', { notifyEnabled });
      updateCachedData<OwnUser>(
        queryClient,
        { queryKey: OWN_USER_KEY, exact: true },
        cachedUser => ({ ...cachedUser, notifyEnabled }),
      );
    },
    onError,
  });
  return { isEnabled: pendingValue, setIsEnabled: setValue };
}

export async function requestDataExport(): Promise<void> {
  await apiClient.post('/me/export');
}

export async function deleteAccount(handle: string): Promise<void> {
  await apiClient.delete('/me', { data: { handle } });
}
