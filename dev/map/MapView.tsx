import type { Map as MapLibreMap } from 'maplibre-gl';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import type { MapViewProps } from '../../src/device/map';
import { useSettings } from '../settingsStore';
import { MapContext } from './MapMarker';
import { createMap } from './createMap';
import { getViewport, mountedMaps } from './mapRegistry';
import { createBlankStyle, createStyle } from './style';

export function MapView({
  ref,
  initialCamera,
  mapStyle,
  colorScheme,
  attributionInset,
  children,
  ...handlers
}: MapViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<MapLibreMap>(null);
  const hasTileError = useRef(false);
  const [firstCamera] = useState(initialCamera);
  const [map, setMap] = useState<MapLibreMap | null>(null);
  const tileSetting = useSettings().map;
  const paletteName = mapStyle === 'satellite' ? mapStyle : colorScheme;

  const handleMoveStart = useEffectEvent(() => handlers.onMoveStart());
  const handleMoveEnd = useEffectEvent((movedMap: MapLibreMap) =>
    handlers.onMoveEnd(getViewport(movedMap)),
  );
  const handleError = useEffectEvent((error: { message: string }) => {
    console.warn(`Map: ${error.message}`);
    hasTileError.current = true;
    handlers.onLoadError();
  });
  const handleIdle = useEffectEvent(() => {
    if (!hasTileError.current) {
      handlers.onLoad();
    }
  });

  useLayoutEffect(() => {
    if (!containerRef.current) {
      return;
    }
    const createdMap = createMap(containerRef.current, firstCamera);
    createdMap.on('movestart', () => handleMoveStart());
    createdMap.on('moveend', () => handleMoveEnd(createdMap));
    // The style sets the globe projection, on which the bounds depend.
    createdMap.once('style.load', () => handleMoveEnd(createdMap));
    createdMap.on('error', event => handleError(event.error));
    createdMap.on('idle', () => handleIdle());
    mapRef.current = createdMap;
    mountedMaps.add(createdMap);
    setMap(createdMap);
    return () => {
      mountedMaps.delete(createdMap);
      createdMap.remove();
    };
  }, [firstCamera]);

  useEffect(() => {
    hasTileError.current = false;
    const style =
      tileSetting === 'blank'
        ? createBlankStyle(paletteName)
        : createStyle(paletteName);
    map?.setStyle(style, { diff: false });
  }, [map, paletteName, tileSetting]);

  useImperativeHandle(ref, () => ({
    moveCamera({ center, zoom }, duration) {
      // A map that was hidden still has its default size, which would offset the centre.
      mapRef.current?.resize().flyTo({ center, zoom, duration });
    },
  }));

  const attributionStyle = { bottom: attributionInset };
  return (
    <div className="fill map" data-testid="map">
      <div ref={containerRef} />
      <div className="map-attribution" style={attributionStyle} />
      <MapContext value={map}>{children}</MapContext>
    </div>
  );
}
