import type { Map as MapLibreMap } from 'maplibre-gl';
import type { MapViewport } from '../../src/device/map';
import type { MapCamera } from '../../src/utils/geo';
import type { MapState } from '../phoneApi';

export const mountedMaps = new Set<MapLibreMap>();

export function getViewport(map: MapLibreMap): MapViewport {
  const { lat, lng } = map.getCenter();
  const bounds = map.getBounds();
  return {
    center: { lat, lng },
    zoom: map.getZoom(),
    bounds: {
      west: bounds.getWest(),
      south: bounds.getSouth(),
      east: bounds.getEast(),
      north: bounds.getNorth(),
    },
  };
}

function findDisplayedMap(): MapLibreMap | undefined {
  return [...mountedMaps].findLast(map => map.getContainer().checkVisibility());
}

export function getMapState(): MapState | null {
  const map = findDisplayedMap();
  if (!map) {
    return null;
  }
  return {
    ...getViewport(map),
    styleName: map.getStyle()?.name ?? '',
    isIdle: map.loaded() && !map.isMoving(),
  };
}

export function moveMap({ center, zoom }: MapCamera): void {
  findDisplayedMap()?.jumpTo({ center, zoom });
}
