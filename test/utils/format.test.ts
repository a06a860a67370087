import {
  formatAge,
  formatCoordinate,
  formatCount,
} from '../../src/utils/format';

test.each([
  [9999, '9,999'],
  [12_399, '12.3K'],
  [999_999, '999K'],
  [1_234_567, '1.2M'],
])('formatCount(%d) is %s', (count, expected) => {
  expect(formatCount(count)).toBe(expected);
});

test.each([
  ['2027-03-20T12:00:30', 'Just now', 'now'],
  ['2027-03-20T11:59:00', '1 minute ago', '1\u00A0min'],
  ['2027-03-20T10:00:00', '2 hours ago', '2\u00A0h'],
  ['2027-03-18T11:00:00', '2 days ago', '2\u00A0d'],
  ['2027-01-02T12:00:00', '2 Jan', '2 Jan'],
  ['2026-12-02T12:00:00', '2 Dec 2026', '2 Dec 2026'],
])('formatAge(%s) is "%s" or "%s"', (timestamp, long, short) => {
  const now = new Date('2027-03-20T12:00:00');

  expect(formatAge(timestamp, 'long', now)).toBe(long);
  expect(formatAge(timestamp, 'short', now)).toBe(short);
});

test('formatCoordinate names the hemispheres', () => {
  expect(formatCoordinate({ lat: -16.8, lng: 179.99 })).toBe(
    '16.80000° S, 179.99000° E',
  );
});
