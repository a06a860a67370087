import type { Bounds, Coordinate, MapCamera } from './geo';

export const WORLD_BOUNDS: Bounds = {
  west: -180,
  south: -90,
  east: 180,
  north: 90,
};

/** Below this zoom the corners of the screen lie off the globe, so they bound nothing. */
const MIN_BOUNDED_ZOOM = 2;
/** Renderers report no latitude beyond the edge of the Mercator projection. */
const MAX_MERCATOR_LAT = 85;
const TILE_SIZE_PT = 512;

function wrapLongitude(lng: number): number {
  return Math.abs(lng) <= 180 ? lng : lng - 360 * Math.round(lng / 360);
}

function containsLongitude({ west, east }: Bounds, lng: number): boolean {
  return west <= east ? lng >= west && lng <= east : lng >= west || lng <= east;
}

export function containsCoordinate(
  bounds: Bounds,
  { lat, lng }: Coordinate,
): boolean {
  return (
    lat >= bounds.south && lat <= bounds.north && containsLongitude(bounds, lng)
  );
}

/** Converts a renderer's bounds, whose longitudes may be unwrapped or swapped near 180°. */
export function normalizeBounds(
  reported: Bounds,
  { center, zoom }: MapCamera,
): Bounds {
  if (
    zoom < MIN_BOUNDED_ZOOM ||
    !Object.values(reported).every(Number.isFinite)
  ) {
    return WORLD_BOUNDS;
  }
  const bounds = {
    west: wrapLongitude(reported.west),
    south: reported.south <= -MAX_MERCATOR_LAT ? -90 : reported.south,
    east: wrapLongitude(reported.east),
    north: reported.north >= MAX_MERCATOR_LAT ? 90 : reported.north,
  };
  const containsPole = bounds.south === -90 || bounds.north === 90;
  if (containsPole || reported.east - reported.west >= 360) {
    return { ...bounds, west: -180, east: 180 };
  }
  return containsLongitude(bounds, wrapLongitude(center.lng))
    ? bounds
    : { ...bounds, west: bounds.east, east: bounds.west };
}

/** Returns the Mercator position of `lat` as a fraction of the world's width. */
function projectLatitude(lat: number): number {
  const limited = Math.max(-MAX_MERCATOR_LAT, Math.min(MAX_MERCATOR_LAT, lat));
  return Math.asinh(Math.tan((limited * Math.PI) / 180)) / (2 * Math.PI);
}

function unprojectLatitude(y: number): number {
  return (Math.atan(Math.sinh(2 * Math.PI * y)) * 180) / Math.PI;
}

/** Returns the shortest arc that contains all `longitudes`. It may cross 180°. */
function findShortestArc(longitudes: number[]): { west: number; span: number } {
  const sorted = [...longitudes].sort((a, b) => a - b);
  return sorted
    .map((west, index) => {
      const east = sorted.at(index - 1) ?? west;
      return { west, span: index === 0 ? east - west : east + 360 - west };
    })
    .reduce((shortest, arc) => (arc.span < shortest.span ? arc : shortest));
}

/** Returns the closest camera that shows all `coordinates`, at least one, in an area of `size` points. */
export function fitCamera(
  coordinates: Coordinate[],
  size: { width: number; height: number },
  maxZoom: number,
): MapCamera {
  const { west, span } = findShortestArc(coordinates.map(({ lng }) => lng));
  const ys = coordinates.map(({ lat }) => projectLatitude(lat));
  const [minY, maxY] = [Math.min(...ys), Math.max(...ys)];
  const worldWidth = Math.min(
    size.width / (span / 360),
    size.height / (maxY - minY),
  );
  return {
    center: {
      lat: unprojectLatitude((minY + maxY) / 2),
      lng: wrapLongitude(west + span / 2),
    },
    zoom: Math.min(maxZoom, Math.log2(worldWidth / TILE_SIZE_PT)),
  };
}

/** Returns the zoom at which the globe is `diameter` points wide. */
export function computeGlobeZoom(diameter: number): number {
  return Math.log2((diameter * Math.PI) / TILE_SIZE_PT);
}
