import { TZDate } from '@date-fns/tz';
import {
  containsTime,
  describeTimeFilter,
  resolveTimeRange,
  validateDayRange,
} from '../../src/utils/timeFilter';

const createNow = timeZone => new TZDate('2026-03-10T15:00:00Z', timeZone);
const buildFilter = name => ({ name, customRange: null });
const buildCustomFilter = (fromDay, toDay = fromDay) => ({
  name: 'custom',
  customRange: { fromDay, toDay },
});

function resolveInUtc(filter, timeZone) {
  const { from, to } = resolveTimeRange(filter, createNow(timeZone));
  return [from, to].map(date => date && new Date(+date).toJSON());
}

test.each([
  ['all', undefined],
  ['today', '2026-03-10T04:00:00.000Z'],
  ['week', '2026-03-03T15:00:00.000Z'],
  ['month', '2026-02-08T15:00:00.000Z'],
])('%s in New York starts at %s and has no end', (name, expectedStart) => {
  expect(resolveInUtc(buildFilter(name), 'America/New_York')).toEqual([
    expectedStart,
    undefined,
  ]);
});

test('in Fiji a spot at 2026-03-07T12:30Z matches 8 March only', () => {
  const now = createNow('Pacific/Fiji');

  const matchingDays = ['2026-03-07', '2026-03-08', '2026-03-09'].filter(day =>
    containsTime(
      resolveTimeRange(buildCustomFilter(day), now),
      '2026-03-07T12:30:00Z',
    ),
  );

  expect(matchingDays).toEqual(['2026-03-08']);
});

test('8 March 2026 in New York covers its 23 hours', () => {
  expect(
    resolveInUtc(buildCustomFilter('2026-03-08'), 'America/New_York'),
  ).toEqual(['2026-03-08T05:00:00.000Z', '2026-03-09T04:00:00.000Z']);
});

test('a day without a midnight ends at the next midnight', () => {
  expect(
    resolveInUtc(buildCustomFilter('2025-09-07'), 'America/Santiago'),
  ).toEqual(['2025-09-07T04:00:00.000Z', '2025-09-08T03:00:00.000Z']);
});

test.each([
  ['2026-03-10', '2026-03-10', null],
  ['2026-03-09', '2026-03-02', expect.stringContaining('on or before')],
  ['2026-03-11', '2026-03-12', expect.stringContaining('future')],
])('validates the range from %s to %s', (fromDay, toDay, expectedError) => {
  expect(validateDayRange({ fromDay, toDay }, createNow('UTC'))).toEqual(
    expectedError,
  );
});

test.each([
  ['2027-01-02', '2027-01-02', '2 Jan 2027'],
  ['2027-01-02', '2027-01-09', '2 Jan – 9 Jan 2027'],
  ['2026-12-28', '2027-01-09', '28 Dec 2026 – 9 Jan 2027'],
])('describes the range from %s to %s', (fromDay, toDay, expected) => {
  expect(describeTimeFilter(buildCustomFilter(fromDay, toDay))).toBe(expected);
});
