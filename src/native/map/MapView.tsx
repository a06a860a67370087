import { Camera, type CameraStop, MapView as MapboxView } from '@rnmapbox/maps';
import {
  type ReactElement,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';
import type { MapViewProps } from '../../device/map';
import type { MapCamera } from '../../utils/geo';
import { useViewportEvents } from './useViewportEvents';

const SATELLITE_STYLE_URL = 'mapbox://styles/mapbox/satellite-streets-v12';
const STREET_STYLE_URLS = {
  dark: 'mapbox://styles/mapbox/dark-v11',
  light: 'mapbox://styles/mapbox/streets-v12',
};
const ORNAMENT_MARGIN = 12;

function toCameraStop({ center, zoom }: MapCamera): CameraStop {
  return { centerCoordinate: [center.lng, center.lat], zoomLevel: zoom };
}

export function MapView({
  ref,
  initialCamera,
  mapStyle,
  colorScheme,
  attributionInset,
  onMoveStart,
  onMoveEnd,
  onLoadError,
  onLoad,
  children,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapboxView>(null);
  const cameraRef = useRef<Camera>(null);
  const hasErrorSinceIdleRef = useRef(false);
  // Mapbox mounts its children after the first layout, so an earlier move replaces the initial camera.
  const [initialStop, setInitialStop] = useState(toCameraStop(initialCamera));
  const { onCameraChanged, reportInitialViewport } = useViewportEvents(mapRef, {
    onMoveStart,
    onMoveEnd,
  });

  useImperativeHandle(ref, () => ({
    moveCamera(camera, durationMs) {
      if (!cameraRef.current) {
        setInitialStop(toCameraStop(camera));
        return;
      }
      cameraRef.current.setCamera({
        ...toCameraStop(camera),
        animationDuration: durationMs,
        animationMode: durationMs > 0 ? 'flyTo' : 'none',
      });
    },
  }));

  function handleLoadingError() {
    hasErrorSinceIdleRef.current = true;
    onLoadError();
    reportInitialViewport();
  }

  // The map also becomes idle when its tile requests have failed.
  function handleIdle() {
    if (!hasErrorSinceIdleRef.current) {
      onLoad();
    }
    hasErrorSinceIdleRef.current = false;
    reportInitialViewport();
  }

  return (
    <MapboxView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      styleURL={
        mapStyle === 'satellite'
          ? SATELLITE_STYLE_URL
          : STREET_STYLE_URLS[colorScheme]
      }
      projection="globe"
      pitchEnabled={false}
      rotateEnabled={false}
      scaleBarEnabled={false}
      // A SurfaceView does not follow screen transitions on Android.
      surfaceView={false}
      logoPosition={{ bottom: attributionInset, left: ORNAMENT_MARGIN }}
      attributionPosition={{ bottom: attributionInset, right: ORNAMENT_MARGIN }}
      onCameraChanged={onCameraChanged}
      onDidFinishLoadingStyle={reportInitialViewport}
      onMapIdle={handleIdle}
      onMapLoadingError={handleLoadingError}
    >
      <Camera ref={cameraRef} defaultSettings={initialStop} />
      {children}
    </MapboxView>
  );
}
