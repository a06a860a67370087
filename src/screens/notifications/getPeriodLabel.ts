import { differenceInCalendarDays } from 'date-fns';

const DAYS_PER_WEEK = 7;

/** The heading of the group that holds `timestamp`, by local calendar days. */
export function getPeriodLabel(timestamp: string, now = new Date()): string {
  const ageDays = differenceInCalendarDays(now, new Date(timestamp));
  if (ageDays <= 0) {
    return 'Today';
  }
  return ageDays < DAYS_PER_WEEK ? 'This week' : 'Earlier';
}
