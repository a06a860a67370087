import { useCallback, useEffect, useRef } from 'react';
import { fetchPins } from '../../../api/pins';
import { WORLD_BOUNDS } from '../../../utils/bounds';
import type { MapCameraControls } from './useMapCamera';

export interface OwnSpotsFraming {
  frameOwnSpots(): void;
  /** Keeps a late response from moving the camera. */
  cancelFraming(): void;
}

export function useOwnSpotsFraming(camera: MapCameraControls): OwnSpotsFraming {
  const controllerRef = useRef<AbortController>(null);

  const cancelFraming = useCallback(() => controllerRef.current?.abort(), []);
  useEffect(() => cancelFraming, [cancelFraming]);

  function frameOwnSpots(): void {
    cancelFraming();
    controllerRef.current = new AbortController();
    fetchPins(
      {
        bounds: WORLD_BOUNDS,
        timeFilter: { name: 'all', customRange: null },
        ownSpotsOnly: true,
      },
      controllerRef.current.signal,
    ).then(
      ({ items }) => items.length > 0 && camera.showAll(items),
      // The camera stays, and the viewport's own request reports a failure.
      () => {},
    );
  }

  return { frameOwnSpots, cancelFraming };
}
