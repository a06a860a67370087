import { Marker, type Map as MapLibreMap } from 'maplibre-gl';
import {
  createContext,
  use,
  useLayoutEffect,
  useState,
  type ReactElement,
} from 'react';
import { createPortal } from 'react-dom';
import type { MapMarkerProps } from '../../src/device/map';

export const MapContext = createContext<MapLibreMap | null>(null);

export function MapMarker({
  coordinate: { lat, lng },
  anchor,
  children,
}: MapMarkerProps): ReactElement {
  const map = use(MapContext);
  const [element] = useState(() => document.createElement('div'));

  useLayoutEffect(() => {
    if (map) {
      const marker = new Marker({ element, anchor })
        .setLngLat({ lat, lng })
        .addTo(map);
      return () => {
        marker.remove();
      };
    }
  }, [map, element, anchor, lat, lng]);

  return createPortal(children, element);
}
