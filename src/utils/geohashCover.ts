import ngeohash from 'ngeohash';
import type { Bounds } from './geo';

const MAX_CELL_COUNT = 32;
const MAX_PRECISION = 6;

/** ngeohash lists no cells for a box that crosses 180°. */
function splitAtAntimeridian(bounds: Bounds): Bounds[] {
  return bounds.west <= bounds.east
    ? [bounds]
    : [
        { ...bounds, east: 180 },
        { ...bounds, west: -180 },
      ];
}

function countCells(
  { west, south, east, north }: Bounds,
  precision: number,
): number {
  const [cellSouth, cellWest, cellNorth, cellEast] = ngeohash.decode_bbox(
    ngeohash.encode(south, west, precision),
  );
  const rowCount = Math.ceil((north - cellSouth) / (cellNorth - cellSouth));
  const columnCount = Math.ceil((east - cellWest) / (cellEast - cellWest));
  return Math.max(1, rowCount) * Math.max(1, columnCount);
}

function choosePrecision(boxes: Bounds[]): number {
  for (let precision = MAX_PRECISION; precision > 1; precision--) {
    const cellCount = boxes.reduce(
      (sum, box) => sum + countCells(box, precision),
      0,
    );
    if (cellCount <= MAX_CELL_COUNT) {
      return precision;
    }
  }
  return 1;
}

/** Returns the finest cover of normalised `bounds` that has at most 32 cells, all of one precision. */
export function computeGeohashCover(bounds: Bounds): string[] {
  const boxes = splitAtAntimeridian(bounds);
  const precision = choosePrecision(boxes);
  const cells = boxes.flatMap(({ west, south, east, north }) =>
    ngeohash.bboxes(south, west, north, east, precision),
  );
  return [...new Set(cells)];
}
