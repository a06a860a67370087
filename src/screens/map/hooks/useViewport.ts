import { useCallback, useEffect, useState } from 'react';
import { useDevice } from '../../../device/DeviceContext';
import type { MapViewport } from '../../../device/map';
import { useAppDispatch } from '../../../store/hooks';
import { setCamera } from '../../../store/preferences';
import { normalizeBounds, WORLD_BOUNDS } from '../../../utils/bounds';
import type { Bounds } from '../../../utils/geo';

const RELOAD_DELAY_MS = 400;

export interface Viewport {
  bounds: Bounds;
  zoom: number;
}

export interface ViewportState {
  /** Where the camera last came to rest; null before the first layout. */
  viewport: Viewport | null;
  /** The bounds to load. They follow `viewport` once the camera has rested for 400 ms. */
  settledBounds: Bounds | null;
  /** False from the start of a move until `settledBounds` has followed it. */
  isSettled: boolean;
  onMoveStart(): void;
  onMoveEnd(viewport: MapViewport): void;
}

export function useViewport(): ViewportState {
  const { map } = useDevice();
  const dispatch = useAppDispatch();
  // Without a renderer, the list offers the newest spots of the whole world.
  const [viewport, setViewport] = useState<Viewport | null>(
    map.isConfigured ? null : { bounds: WORLD_BOUNDS, zoom: 0 },
  );
  const [settledBounds, setSettledBounds] = useState<Bounds | null>(null);
  const [isMoving, setIsMoving] = useState(false);

  if (viewport && !settledBounds) {
    setSettledBounds(viewport.bounds);
  }

  useEffect(() => {
    if (viewport && !isMoving) {
      const timer = setTimeout(
        () => setSettledBounds(viewport.bounds),
        RELOAD_DELAY_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [isMoving, viewport]);

  const onMoveStart = useCallback(() => setIsMoving(true), []);

  const onMoveEnd = useCallback(
    ({ bounds, ...camera }: MapViewport) => {
      setIsMoving(false);
      setViewport({
        bounds: normalizeBounds(bounds, camera),
        zoom: camera.zoom,
      });
      dispatch(setCamera(camera));
    },
    [dispatch],
  );

  const isSettled = !isMoving && settledBounds === viewport?.bounds;
  return { viewport, settledBounds, isSettled, onMoveStart, onMoveEnd };
}
