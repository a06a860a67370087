import { useMemo } from 'react';
import { useLastPins, useViewportPins, type Pin } from '../../../api/pins';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useAppSelector } from '../../../store/hooks';
import { containsCoordinate } from '../../../utils/bounds';
import { clusterPins, type Cluster } from '../../../utils/clustering';
import { containsTime, resolveTimeRange } from '../../../utils/timeFilter';
import type { ViewportState } from './useViewport';

export interface MapPins {
  /** Newest first. */
  pinsInView: Pin[];
  clusters: Cluster<Pin>[];
  isCapped: boolean;
  /** The server has confirmed that the view has no spots. */
  isEmpty: boolean;
  isLoading: boolean;
  hasFailed: boolean;
  reload(): void;
}

export function useMapPins(
  { viewport, settledBounds, isSettled }: ViewportState,
  ownSpotsOnly: boolean,
): MapPins {
  const timeFilter = useAppSelector(state => state.preferences.timeFilter);
  const lastPins = useLastPins(ownSpotsOnly);
  const query = useViewportPins(
    settledBounds && { bounds: settledBounds, timeFilter, ownSpotsOnly },
    useIsScreenActive(),
  );

  // Today, Week and Month move with the clock, also while every reload fails.
  const lastAttemptTime = Math.max(query.dataUpdatedAt, query.errorUpdatedAt);

  // The last pins may come from another filter and viewport, during a reload or while offline.
  const { pinsInView, clusters, isCapped } = useMemo(() => {
    if (!lastPins || !viewport) {
      return { pinsInView: [], clusters: [], isCapped: false };
    }
    const now = new Date(lastAttemptTime || Date.now());
    const timeRange = resolveTimeRange(timeFilter, now);
    const pins = lastPins.items.filter(pin =>
      containsTime(timeRange, pin.createdAt),
    );
    return {
      pinsInView: pins.filter(pin => containsCoordinate(viewport.bounds, pin)),
      clusters: clusterPins(pins, viewport.bounds, viewport.zoom),
      // If the oldest pin precedes the time range, the cap has cut nothing from that range.
      isCapped: lastPins.isCapped && pins.at(-1) === lastPins.items.at(-1),
    };
  }, [lastAttemptTime, lastPins, timeFilter, viewport]);

  const hasNoPins = pinsInView.length === 0;
  return {
    pinsInView,
    clusters,
    isCapped: isCapped && !hasNoPins,
    isEmpty: isSettled && hasNoPins && query.data?.items.length === 0,
    isLoading: query.isLoading,
    hasFailed: query.isError,
    reload: query.refetch,
  };
}
