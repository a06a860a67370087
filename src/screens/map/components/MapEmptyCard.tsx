import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { useOpenTab } from '../../../hooks/useOpenTab';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectTimeFilter } from '../../../store/preferences';
import { MapCard } from './MapCard';

interface MapEmptyCardProps {
  isWholeWorld: boolean;
  onZoomOut(): void;
}

export function MapEmptyCard({
  isWholeWorld,
  onZoomOut,
}: MapEmptyCardProps): ReactElement {
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();
  const isFiltered = useAppSelector(
    state => state.preferences.timeFilter.name !== 'all',
  );

  function chooseAction(): { label: string; onPress(): void } {
    if (isFiltered) {
      return {
        label: 'Show all time',
        onPress: () => dispatch(selectTimeFilter('all')),
      };
    }
    return isWholeWorld
      ? { label: 'Post a spot', onPress: () => openTab({ screen: 'Camera' }) }
      : { label: 'Zoom out', onPress: () => onZoomOut() };
  }

  return (
    <MapCard
      icon="map-marker-off-outline"
      title="No spots here in this time range."
    >
      <Button variant="secondary" size="pill" {...chooseAction()} />
    </MapCard>
  );
}
