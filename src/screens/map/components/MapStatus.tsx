import type { ReactElement } from 'react';
import { StatusPill } from '../../../components/StatusPill';
import { useDevice } from '../../../device/DeviceContext';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { MapPins } from '../hooks/useMapPins';

interface MapStatusProps {
  pins: MapPins;
  hasTileError: boolean;
  onRetryTiles(): void;
}

/** The one most important notice, if there is any. */
export function MapStatus({
  pins,
  hasTileError,
  onRetryTiles,
}: MapStatusProps): ReactElement | null {
  const { map } = useDevice();
  const isOnline = useIsOnline();
  if (!isOnline) {
    return <StatusPill icon="wifi-off" text="You're offline" />;
  }
  if (pins.hasFailed) {
    return (
      <StatusPill
        icon="cloud-alert-outline"
        text="Spots didn't load"
        onRetry={pins.reload}
      />
    );
  }
  if (hasTileError) {
    return (
      <StatusPill
        icon="map-marker-alert-outline"
        text="Map didn't load"
        onRetry={onRetryTiles}
      />
    );
  }
  return pins.isCapped && map.isConfigured ? (
    <StatusPill icon="magnify-plus-outline" text="Zoom in to see more." />
  ) : null;
}
