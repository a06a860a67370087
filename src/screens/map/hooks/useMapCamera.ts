import { useMemo, useRef, type RefObject } from 'react';
import { useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { MapController } from '../../../device/map';
import { useAppStore } from '../../../store/hooks';
import { computeGlobeZoom, fitCamera } from '../../../utils/bounds';
import { MAX_CLUSTER_ZOOM } from '../../../utils/clustering';
import type { Coordinate, MapCamera } from '../../../utils/geo';

const FLIGHT_DURATION_MS = 700;
const STREET_ZOOM = 15.5;
const ZOOM_OUT_STEP = 3;
/** The fractions of the window that the floating controls and the pins' own size leave free. */
const FREE_WIDTH_RATIO = 0.6;
const FREE_HEIGHT_RATIO = 0.4;

export interface MapCameraControls {
  mapRef: RefObject<MapController | null>;
  /** The last resting position, or the globe before the first. */
  getCamera(): MapCamera;
  showStreetsAt(center: Coordinate): void;
  /** Centres on the first of `coordinates`, which must not be empty, if they cannot all fit. */
  showAll(coordinates: Coordinate[]): void;
  /** Zooms in by at least one level, so that a cluster always gets closer to splitting. */
  zoomInOn(coordinates: Coordinate[]): void;
  zoomOut(): void;
}

/** Turns the user's side of the Earth to the front, judging by the time zone. */
function getHomeCenter(): Coordinate {
  return { lat: 22, lng: -new Date().getTimezoneOffset() / 4 };
}

export function useMapCamera(): MapCameraControls {
  const store = useAppStore();
  const { width, height } = useWindowDimensions();
  const durationMs = useReducedMotion() ? 0 : FLIGHT_DURATION_MS;
  const mapRef = useRef<MapController>(null);

  return useMemo(() => {
    const globeZoom = computeGlobeZoom(width * 1.15);
    const freeSize = {
      width: width * FREE_WIDTH_RATIO,
      height: height * FREE_HEIGHT_RATIO,
    };

    function getCamera(): MapCamera {
      const { camera } = store.getState().preferences;
      return camera ?? { center: getHomeCenter(), zoom: globeZoom };
    }

    function moveCamera({ lat, lng }: Coordinate, zoom: number): void {
      mapRef.current?.moveCamera(
        { center: { lat, lng }, zoom: Math.max(zoom, globeZoom) },
        durationMs,
      );
    }

    return {
      mapRef,
      getCamera,
      showStreetsAt: center => moveCamera(center, STREET_ZOOM),
      showAll(coordinates) {
        const { center, zoom } = fitCamera(coordinates, freeSize, STREET_ZOOM);
        // The middle of spots that span more than one side of the globe may show none of them.
        moveCamera(
          zoom < globeZoom ? (coordinates[0] ?? center) : center,
          zoom,
        );
      },
      zoomInOn(coordinates) {
        const fitted = fitCamera(coordinates, freeSize, MAX_CLUSTER_ZOOM);
        moveCamera(fitted.center, Math.max(fitted.zoom, getCamera().zoom + 1));
      },
      zoomOut() {
        const { center, zoom } = getCamera();
        moveCamera(center, zoom - ZOOM_OUT_STEP);
      },
    };
  }, [durationMs, height, store, width]);
}
