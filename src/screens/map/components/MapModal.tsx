import type { ReactElement } from 'react';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useDevice } from '../../../device/DeviceContext';
import { SpotSheet } from '../../spot/SpotSheet';
import type { MapPins } from '../hooks/useMapPins';
import { DateRangeSheet } from './DateRangeSheet';
import { SpotGridSheet } from './SpotGridSheet';

/** One value, because iOS cannot present two modals from the same screen. */
export type MapModalState =
  | { name: 'spot'; spotId: string }
  | { name: 'cluster'; spotIds: Set<string> }
  | { name: 'spotsInView' }
  | { name: 'dateRange' }
  | { name: 'locationDenied' };

interface MapModalProps {
  modal: MapModalState;
  pins: MapPins;
  onClosed(): void;
}

export function MapModal({
  modal,
  pins,
  onClosed,
}: MapModalProps): ReactElement {
  const { permissions } = useDevice();
  switch (modal.name) {
    case 'spot':
      return <SpotSheet spotId={modal.spotId} onClosed={onClosed} />;
    case 'cluster':
      return (
        <SpotGridSheet
          pins={pins.clusters.flat().filter(({ id }) => modal.spotIds.has(id))}
          isCapped={false}
          onClosed={onClosed}
        />
      );
    case 'spotsInView':
      return (
        <SpotGridSheet
          pins={pins.pinsInView}
          isCapped={pins.isCapped}
          onClosed={onClosed}
        />
      );
    case 'dateRange':
      return <DateRangeSheet onClosed={onClosed} />;
    case 'locationDenied':
      return (
        <ConfirmDialog
          title="See where you are"
          description="Allow Hereabouts to use your location in Settings. Others see it only when you post a spot."
          confirmLabel="Open Settings"
          cancelLabel="Not now"
          onConfirm={permissions.openSettings}
          onClosed={onClosed}
        />
      );
  }
}
