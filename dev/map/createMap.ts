import { addProtocol, Map as MapLibreMap, setWorkerUrl } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import type { MapCamera } from '../../src/utils/geo';
import { loadTile } from './tileProtocol';

setWorkerUrl(workerUrl);
addProtocol('pmtiles', loadTile);

export function createMap(
  container: HTMLElement,
  { center, zoom }: MapCamera,
): MapLibreMap {
  const map = new MapLibreMap({
    container,
    center,
    zoom,
    minZoom: 0,
    maxPitch: 0,
    dragRotate: false,
    attributionControl: false,
    // A label fade redraws the map for 300 ms, which is slow without a GPU.
    fadeDuration: 0,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  return map;
}
