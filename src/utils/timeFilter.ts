import { addDays, format, parse, startOfDay, subHours } from 'date-fns';
import { formatDay } from './format';

const DAY_FORMAT = 'yyyy-MM-dd';

/** Calendar days such as `2026-03-08`, both inclusive. They follow the viewer across time zones. */
export interface DayRange {
  fromDay: string;
  toDay: string;
}

export type TimeFilterName = 'all' | 'today' | 'week' | 'month' | 'custom';

export interface TimeFilter {
  name: TimeFilterName;
  /** The last applied range. It takes effect only when `name` is `custom`. */
  customRange: DayRange | null;
}

/** Half-open: `to` is exclusive. An absent end is unbounded. */
export interface TimeRange {
  from?: Date;
  to?: Date;
}

export function toDayString(date: Date): string {
  return format(date, DAY_FORMAT);
}

/** Returns the start of `day` in the time zone of `now`. */
export function parseDay(day: string, now: Date = new Date()): Date {
  return parse(day, DAY_FORMAT, now);
}

export function resolveTimeRange(
  { name, customRange }: TimeFilter,
  now: Date = new Date(),
): TimeRange {
  if (name === 'today') {
    return { from: startOfDay(now) };
  }
  if (name === 'week' || name === 'month') {
    return { from: subHours(now, 24 * (name === 'week' ? 7 : 30)) };
  }
  if (name === 'custom' && customRange) {
    return {
      from: parseDay(customRange.fromDay, now),
      // A day starts at 01:00 where daylight saving time skips midnight.
      to: startOfDay(addDays(parseDay(customRange.toDay, now), 1)),
    };
  }
  return {};
}

export function containsTime(
  { from, to }: TimeRange,
  timestamp: string,
): boolean {
  const time = Date.parse(timestamp);
  return (!from || time >= from.getTime()) && (!to || time < to.getTime());
}

/** Returns the message for the From field, or null if the range is valid. */
export function validateDayRange(
  { fromDay, toDay }: DayRange,
  now: Date = new Date(),
): string | null {
  if (fromDay > toDayString(now)) {
    return "The start date can't be in the future.";
  }
  return fromDay > toDay
    ? 'The start date must be on or before the end date.'
    : null;
}

/** "2 Jan 2027", "2 Jan – 9 Jan 2027" or "28 Dec 2026 – 9 Jan 2027". */
function formatDayRange({ fromDay, toDay }: DayRange): string {
  const [from, to] = [parseDay(fromDay), parseDay(toDay)];
  if (fromDay === toDay) {
    return formatDay(from);
  }
  const isSameYear = from.getFullYear() === to.getFullYear();
  const start = isSameYear ? format(from, 'd MMM') : formatDay(from);
  return `${start} – ${formatDay(to)}`;
}

const DESCRIPTIONS: Record<TimeFilterName, string> = {
  all: 'All time',
  today: 'Today',
  week: 'This week',
  month: 'This month',
  custom: 'Custom',
};

export function describeTimeFilter({ name, customRange }: TimeFilter): string {
  return name === 'custom' && customRange
    ? formatDayRange(customRange)
    : DESCRIPTIONS[name];
}
