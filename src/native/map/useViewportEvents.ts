import type { MapState, MapView } from '@rnmapbox/maps';
import { type RefObject, useEffect, useRef } from 'react';
import type { MapViewport, MapViewProps } from '../../device/map';

/** Mapbox's idle event waits for tiles, so the end of a move is a pause in camera events. */
const CAMERA_REST_MS = 120;

type CameraState = Pick<MapState['properties'], 'bounds' | 'center' | 'zoom'>;

export interface ViewportEvents {
  onCameraChanged(state: MapState): void;
  /** The initial camera may be applied before the native view forwards events. */
  reportInitialViewport(): Promise<void>;
}

function toViewport({ bounds, center, zoom }: CameraState): MapViewport {
  const [lng = 0, lat = 0] = center;
  const [west = -180, south = -90] = bounds.sw;
  const [east = 180, north = 90] = bounds.ne;
  return { center: { lat, lng }, zoom, bounds: { west, south, east, north } };
}

async function queryCameraState(map: MapView): Promise<CameraState> {
  const [[ne, sw], center, zoom] = await Promise.all([
    map.getVisibleBounds(),
    map.getCenter(),
    map.getZoom(),
  ]);
  return { bounds: { ne, sw }, center, zoom };
}

export function useViewportEvents(
  mapRef: RefObject<MapView | null>,
  callbacks: Pick<MapViewProps, 'onMoveEnd' | 'onMoveStart'>,
): ViewportEvents {
  const callbacksRef = useRef(callbacks);
  const restTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const hasViewportRef = useRef(false);

  useEffect(() => {
    callbacksRef.current = callbacks;
  });
  useEffect(() => () => clearTimeout(restTimerRef.current), []);

  return {
    onCameraChanged({ properties }) {
      // Android omits `bounds` when it cannot compute them.
      if (!properties.bounds) {
        return;
      }
      hasViewportRef.current = true;
      if (restTimerRef.current === undefined) {
        callbacksRef.current.onMoveStart();
      }
      clearTimeout(restTimerRef.current);
      restTimerRef.current = setTimeout(() => {
        restTimerRef.current = undefined;
        callbacksRef.current.onMoveEnd(toViewport(properties));
      }, CAMERA_REST_MS);
    },

    async reportInitialViewport() {
      if (hasViewportRef.current || !mapRef.current) {
        return;
      }
      // The query rejects if the native view is removed meanwhile.
      const state = await queryCameraState(mapRef.current).catch(() => null);
      if (state && !hasViewportRef.current) {
        hasViewportRef.current = true;
        callbacksRef.current.onMoveEnd(toViewport(state));
      }
    },
  };
}
