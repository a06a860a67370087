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
  const goBack = { label: 'Go back', onPress: () => onClose() };

  function renderState(): ReactElement {
    if (spot === null) {
      return (
        <EmptyState
          icon="map-marker-off-outline"
          title="Spot removed"
          description="This spot is no longer on the map."
          action={goBack}
        />
      );
    }
    if (spot?.status === 'uploading') {
      return (
        <EmptyState
          icon="progress-clock"
          title="Processing video"
          description="It will show here as soon as it's ready."
          action={goBack}
        />
      );
    }
    return error && !isFetching ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      <SpotSkeleton />
    );
  }

  return spot?.status === 'live' ? (
    <SpotThread spot={spot} spotQuery={spotQuery} onRemoved={onClose} />
  ) : (
    <ScrollableState>{renderState()}</ScrollableState>
  );
}
