import { getPeriodLabel } from '../../../src/screens/notifications/getPeriodLabel';

test.each([
  ['2026-03-10T00:00', 'Today'],
  ['2026-03-09T23:59', 'This week'],
  ['2026-03-04T00:00', 'This week'],
  ['2026-03-03T23:59', 'Earlier'],
])('on 10 March, local time %s is under "%s"', (timestamp, expectedLabel) => {
  expect(getPeriodLabel(timestamp, new Date('2026-03-10T09:00'))).toBe(
    expectedLabel,
  );
});
