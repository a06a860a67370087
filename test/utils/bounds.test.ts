import {
  fitCamera,
  normalizeBounds,
  WORLD_BOUNDS,
} from '../../src/utils/bounds';

const FIJI_CAMERA = { center: { lat: -17, lng: 179.5 }, zoom: 6 };
const FIJI_BOUNDS = { west: 177, south: -20, east: -178, north: -14 };
const SIZE = { width: 256, height: 256 };

describe('normalizeBounds', () => {
  test.each([
    ['wrapped', 177, -178],
    ['unwrapped to the east', 177, 182],
    ['unwrapped to the west', -183, -178],
    ['a turn of the globe away', 537, 542],
    ['swapped', -178, 177],
  ])('accepts longitudes that are %s', (_name, west, east) => {
    const reported = { ...FIJI_BOUNDS, west, east };

    expect(normalizeBounds(reported, FIJI_CAMERA)).toEqual(FIJI_BOUNDS);
  });

  test('returns the world when the whole globe is on screen', () => {
    const camera = { ...FIJI_CAMERA, zoom: 1 };

    expect(normalizeBounds(FIJI_BOUNDS, camera)).toEqual(WORLD_BOUNDS);
  });

  test('returns the world for an edge that is not a number', () => {
    const reported = { ...FIJI_BOUNDS, north: NaN };

    expect(normalizeBounds(reported, FIJI_CAMERA)).toEqual(WORLD_BOUNDS);
  });

  test('extends a view that reaches the polar cap to the pole and all longitudes', () => {
    const reported = { west: -40, south: 70, east: 40, north: 85.05 };
    const camera = { center: { lat: 80, lng: 0 }, zoom: 3 };

    expect(normalizeBounds(reported, camera)).toEqual({
      ...WORLD_BOUNDS,
      south: 70,
    });
  });
});

describe('fitCamera', () => {
  test('shows one coordinate at the maximum zoom', () => {
    expect(fitCamera([{ lat: 41.9, lng: -87.6 }], SIZE, 15)).toEqual({
      center: { lat: expect.closeTo(41.9), lng: -87.6 },
      zoom: 15,
    });
  });

  test('takes the short way across 180°', () => {
    const coordinates = [
      { lat: 0, lng: 160 },
      { lat: 0, lng: -155 },
    ];

    expect(fitCamera(coordinates, SIZE, 15)).toEqual({
      center: { lat: 0, lng: -177.5 },
      zoom: 2,
    });
  });
});
