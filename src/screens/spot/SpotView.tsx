import type { ReactElement } from 'react';
import { useSpot } from '../../api/spotDetail';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { ScrollableState } from '../../components/ScrollableState';
import { SpotSkeleton } from './components/SpotSkeleton';
import { SpotThread } from './components/SpotThread';

interface SpotViewProps {
  spotId: string;
  onClose(): void;
}

/** The content of the Spot sheet and of the detail screen, in every state. */
export function SpotView({ spotId, onClose }: SpotViewProps): ReactElement {
  const spotQuery = useSpot(spotId);
  const { data: spot, error, isFetching, refetch } = spotQuery;

  if (spot) {
    return <SpotThread spot={spot} spotQuery={spotQuery} onRemoved={onClose} />;
  }
  return (
    <ScrollableState>
      {spot === null ? (
        <EmptyState
          icon="map-marker-off-outline"
          title="Spot removed"
          description="This spot is no longer on the map."
          action={{ label: 'Go back', onPress: () => onClose() }}
        />
      ) : error && !isFetching ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <SpotSkeleton />
      )}
    </ScrollableState>
  );
}
