import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsOnline } from '../hooks/useIsOnline';
import { useTheme } from '../styles/useTheme';
import { StatusPill } from './StatusPill';

interface StaleDataBannerProps {
  hasRefreshFailed: boolean;
  onRetry(): void;
}

/** Shown above cached content while offline or after a failed refresh. */
export function StaleDataBanner({
  hasRefreshFailed,
  onRetry,
}: StaleDataBannerProps): ReactElement | null {
  const { tw } = useTheme();
  const isOnline = useIsOnline();
  if (isOnline && !hasRefreshFailed) {
    return null;
  }
  return (
    <View style={tw`px-4 py-2`}>
      {isOnline ? (
        <StatusPill
          icon="cloud-alert-outline"
          text="Couldn't refresh"
          onRetry={onRetry}
        />
      ) : (
        <StatusPill icon="wifi-off" text="You're offline" />
      )}
    </View>
  );
}
