import { selectPosition } from '../../../src/screens/camera/fixRule';

const SHUTTER_TIME = 1_000_000;

function buildFix({ offsetMs = 0, ...overrides } = {}) {
  return {
    lat: 43,
    lng: -4,
    accuracyM: 6,
    isMocked: false,
    timestamp: SHUTTER_TIME + offsetMs,
    ...overrides,
  };
}

test.each([{ offsetMs: -30_000 }, { offsetMs: 30_000 }, { accuracyM: 100 }])(
  'a fix with %o counts',
  overrides => {
    expect(selectPosition([buildFix(overrides)], SHUTTER_TIME)).toMatchObject({
      lat: 43,
      lng: -4,
    });
  },
);

test.each([
  { offsetMs: -30_001 },
  { offsetMs: 30_001 },
  { accuracyM: 100.1 },
  { isMocked: true },
])('a fix with %o does not count', overrides => {
  expect(selectPosition([buildFix(overrides)], SHUTTER_TIME)).toBeNull();
});

test('the usable fix closest to the shutter is selected', () => {
  const fixes = [
    buildFix({ offsetMs: -9000, lat: 1 }),
    buildFix({ offsetMs: 0, lat: 2, accuracyM: 500 }),
    buildFix({ offsetMs: 1000, lat: 3 }),
    buildFix({ offsetMs: 14_000, lat: 4 }),
  ];

  expect(selectPosition(fixes, SHUTTER_TIME).lat).toBe(3);
});
