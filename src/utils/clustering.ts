import Supercluster from 'supercluster';
import { containsCoordinate, WORLD_BOUNDS } from './bounds';
import type { Bounds, Coordinate } from './geo';

/** A pin with its badges fits in this distance, so neighbouring markers do not overlap. */
const CLUSTER_RADIUS_PT = 68;
/** Clusters change only at multiples of this, so a pan that alters the zoom slightly keeps them. */
const ZOOM_STEP = 0.5;
/** Mapbox draws each marker as a native view, and slows down beyond about 100. */
const MAX_CLUSTER_COUNT = 90;
/** Here the cluster radius is about 15 m, which is within the error of a GPS fix. */
export const MAX_CLUSTER_ZOOM = 18;

/** The newest pin comes first. The marker stands at its coordinate. */
export type Cluster<Pin> = [Pin, ...Pin[]];

type Members = { indexes: number[] };

function groupPins<Pin extends Coordinate>(
  pins: Pin[],
  zoom: number,
): Cluster<Pin>[] {
  // Only one zoom is on screen, so the index gets a single level with a scaled radius.
  // Supercluster starts each cluster from the first free point, which is the newest.
  const clusterIndex = new Supercluster<Members, Members>({
    maxZoom: 0,
    radius: CLUSTER_RADIUS_PT / 2 ** zoom,
    // This is cheaper than `getLeaves`, which searches the index again for each cluster.
    reduce: (cluster, point) => cluster.indexes.push(...point.indexes),
  }).load(
    pins.map(({ lat, lng }, index) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [lng, lat] },
      properties: { indexes: [index] },
    })),
  );
  const { west, south, east, north } = WORLD_BOUNDS;
  return clusterIndex
    .getClusters([west, south, east, north], 0)
    .map(({ properties }) => properties.indexes.sort((a, b) => a - b))
    .map(indexes => indexes.map(index => pins[index]) as Cluster<Pin>);
}

/** Returns at most 90 clusters, each with a pin in `bounds`. `pins` must be sorted newest first. */
export function clusterPins<Pin extends Coordinate>(
  pins: Pin[],
  bounds: Bounds,
  zoom: number,
): Cluster<Pin>[] {
  const steppedZoom = Math.floor(zoom / ZOOM_STEP) * ZOOM_STEP;
  const clusters = groupPins(pins, steppedZoom).filter(cluster =>
    cluster.some(pin => containsCoordinate(bounds, pin)),
  );
  return clusters.length > MAX_CLUSTER_COUNT
    ? clusterPins(pins, bounds, steppedZoom - ZOOM_STEP)
    : clusters;
}

export function canZoomSeparate(cluster: Cluster<Coordinate>): boolean {
  return groupPins(cluster, MAX_CLUSTER_ZOOM).length > 1;
}
