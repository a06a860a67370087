import fc from 'fast-check';
import ngeohash from 'ngeohash';
import { WORLD_BOUNDS } from '../../src/utils/bounds';
import { computeGeohashCover } from '../../src/utils/geohashCover';

const OPTIONS = { seed: 1, numRuns: 2000 };

const createDoubleArbitrary = (min, max) =>
  fc.double({ min, max, noNaN: true });
const fractionArbitrary = fc.oneof(
  fc.constantFrom(0, 1),
  fc.integer({ min: 0, max: 1e6 }).map(value => value / 1e6),
);

/** Includes the limits and the borders of cells. */
const createDegreesArbitrary = limit =>
  fc.oneof(
    createDoubleArbitrary(-limit, limit),
    fractionArbitrary.map(fraction => limit * (2 * fraction - 1)),
    fc.integer({ min: -64, max: 64 }).map(step => (limit * step) / 64),
  );

const createSpanArbitrary = limit =>
  fc
    .tuple(fractionArbitrary, fc.integer({ min: 0, max: 18 }))
    .map(([fraction, zoom]) => (limit * fraction) / 2 ** zoom);

const wrapLongitude = lng => (lng > 180 ? lng - 360 : lng);

const viewportArbitrary = fc
  .tuple(
    createDegreesArbitrary(180),
    createDegreesArbitrary(90),
    createSpanArbitrary(359.9),
    createSpanArbitrary(180),
  )
  .map(([west, south, width, height]) => ({
    width,
    bounds: {
      west,
      south,
      east: wrapLongitude(west + width),
      north: Math.min(90, south + height),
    },
  }));

test('the cover contains every point of any viewport', () => {
  fc.assert(
    fc.property(
      viewportArbitrary,
      fractionArbitrary,
      fractionArbitrary,
      (viewport, x, y) => {
        const { west, south, north } = viewport.bounds;
        const geohash = ngeohash.encode(
          Math.min(north, south + y * (north - south)),
          wrapLongitude(west + x * viewport.width),
        );

        const cover = computeGeohashCover(viewport.bounds);

        expect(cover.some(cell => geohash.startsWith(cell))).toBe(true);
      },
    ),
    OPTIONS,
  );
});

test('the cover has at most 32 cells of one precision from 1 to 6', () => {
  fc.assert(
    fc.property(viewportArbitrary, ({ bounds }) => {
      const cover = computeGeohashCover(bounds);

      expect(cover.length).toBeLessThanOrEqual(32);
      expect(new Set(cover.map(cell => cell.length)).size).toBe(1);
      expect(cover[0]).toMatch(/^[0-9a-z]{1,6}$/);
    }),
    OPTIONS,
  );
});

test('the world is covered by all 32 top-level cells', () => {
  expect(computeGeohashCover(WORLD_BOUNDS)).toHaveLength(32);
});

test('a street is covered at the finest precision', () => {
  const bounds = { west: -87.64, south: 41.915, east: -87.635, north: 41.92 };

  expect(computeGeohashCover(bounds)[0]).toHaveLength(6);
});

test('a view from 177 to -178 covers spots on both sides of 180°', () => {
  const bounds = { west: 177, south: -20, east: -178, north: -14 };

  expect(computeGeohashCover(bounds)).toEqual(
    expect.arrayContaining([
      ngeohash.encode(-16.8, 179.99, 3),
      ngeohash.encode(-16.8, -179.99, 3),
    ]),
  );
});
