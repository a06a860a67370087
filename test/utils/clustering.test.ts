import fc from 'fast-check';
import { canZoomSeparate, clusterPins } from '../../src/utils/clustering';

const BOUNDS = { west: -1, south: -1, east: 1, north: 1 };
const OPTIONS = { seed: 1, numRuns: 60 };

const degreesArbitrary = fc.integer({ min: -1e6, max: 1e6 }).map(n => n / 1e6);
const pinsArbitrary = fc.array(
  fc.record({ lat: degreesArbitrary, lng: degreesArbitrary }),
  {
    maxLength: 500,
    size: 'max',
  },
);
const zoomArbitrary = fc
  .integer({ min: 0, max: 220 })
  .map(tenths => tenths / 10);

test('every pin in view is in exactly one cluster', () => {
  fc.assert(
    fc.property(pinsArbitrary, zoomArbitrary, (pins, zoom) => {
      const clusteredPins = clusterPins(pins, BOUNDS, zoom).flat();

      expect(clusteredPins).toHaveLength(pins.length);
      expect(new Set(clusteredPins).size).toBe(pins.length);
    }),
    OPTIONS,
  );
});

test('there are fewer than 100 clusters', () => {
  fc.assert(
    fc.property(pinsArbitrary, zoomArbitrary, (pins, zoom) => {
      expect(clusterPins(pins, BOUNDS, zoom).length).toBeLessThan(100);
    }),
    OPTIONS,
  );
});

test('a cluster lists its pins newest first', () => {
  const pins = [0.03, 0.01, 0.02].map(lng => ({ lat: 0, lng }));

  expect(clusterPins(pins, BOUNDS, 5)).toEqual([pins]);
});

test('pins separate when the map zooms in', () => {
  const pins = [0.03, 0.01, 0.02].map(lng => ({ lat: 0, lng }));

  expect(clusterPins(pins, BOUNDS, 14)).toHaveLength(3);
});

test('a pin outside the view gets no marker', () => {
  expect(clusterPins([{ lat: 0, lng: 2 }], BOUNDS, 10)).toEqual([]);
});

test('pins at the poles and on the antimeridian are kept', () => {
  const world = { west: -180, south: -90, east: 180, north: 90 };
  const pins = [
    { lat: 90, lng: 0 },
    { lat: -90, lng: 0 },
    { lat: 0, lng: 180 },
    { lat: 0, lng: -180 },
  ];

  expect(clusterPins(pins, world, 1).flat()).toHaveLength(4);
});

test.each([
  [0, false],
  [0.00005, false],
  [0.0005, true],
])('zoom separates pins that are %d° apart: %s', (lng, expected) => {
  expect(
    canZoomSeparate([
      { lat: 0, lng: 0 },
      { lat: 0, lng },
    ]),
  ).toBe(expected);
});
