import { format, isSameYear } from 'date-fns';
import type { Coordinate } from './geo';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

const AGE_UNITS = [
  { durationMs: DAY_MS, name: 'day', symbol: 'd' },
  { durationMs: HOUR_MS, name: 'hour', symbol: 'h' },
  { durationMs: MINUTE_MS, name: 'minute', symbol: 'min' },
];

/** "1 spot", "1,204 spots". */
export function formatQuantity(count: number, noun: string): string {
  return `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
}

/** "1,204", then "12.3K", "123K" and "1.2M". Rounds down, so a count is never overstated. */
export function formatCount(count: number): string {
  if (count < 10_000) {
    return count.toLocaleString('en-US');
  }
  const [divisor, suffix] = count < 1_000_000 ? [1000, 'K'] : [1_000_000, 'M'];
  const value = Math.floor((count * 10) / divisor) / 10;
  return `${value < 100 ? value : Math.floor(value)}${suffix}`;
}

/** "1 like", "1.2M likes". */
export function formatCompactQuantity(count: number, noun: string): string {
  return `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatDay(date: Date): string {
  return format(date, 'd MMM yyyy');
}

export function formatDayAndTime(date: Date): string {
  return format(date, 'd MMM yyyy, HH:mm');
}

/** "2 hours ago" or "2 h", with a non-breaking space; the date after a week. */
export function formatAge(
  timestamp: string,
  style: 'long' | 'short',
  now: Date = new Date(),
): string {
  const date = new Date(timestamp);
  const ageMs = now.getTime() - date.getTime();
  if (ageMs >= 7 * DAY_MS) {
    return isSameYear(date, now) ? format(date, 'd MMM') : formatDay(date);
  }
  const unit = AGE_UNITS.find(({ durationMs }) => ageMs >= durationMs);
  if (!unit) {
    return style === 'long' ? 'Just now' : 'now';
  }
  const count = Math.floor(ageMs / unit.durationMs);
  return style === 'long'
    ? `${formatQuantity(count, unit.name)} ago`
    : `${count}\u00A0${unit.symbol}`;
}

/** "0:12". */
export function formatDuration(seconds: number): string {
  const wholeSeconds = Math.round(seconds);
  const remainder = String(wholeSeconds % 60).padStart(2, '0');
  return `${Math.floor(wholeSeconds / 60)}:${remainder}`;
}

/** "±6 m", "±1.2 km", with a non-breaking space. */
export function formatAccuracy(accuracyM: number): string {
  return accuracyM < 1000
    ? `±${Math.ceil(accuracyM)}\u00A0m`
    : `±${(accuracyM / 1000).toFixed(1)}\u00A0km`;
}

/** "41.92110° N, 87.63395° W". */
export function formatCoordinate({ lat, lng }: Coordinate): string {
  const latitude = `${Math.abs(lat).toFixed(5)}° ${lat < 0 ? 'S' : 'N'}`;
  const longitude = `${Math.abs(lng).toFixed(5)}° ${lng < 0 ? 'W' : 'E'}`;
  return `${latitude}, ${longitude}`;
}
