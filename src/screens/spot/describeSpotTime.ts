import type { Spot } from '../../api/spotDetail';
import { formatAge, formatDayAndTime } from '../../utils/format';

const NOTABLE_POSTING_DELAY_MS = 60 * 60_000;

/** The spot's age, followed by its capture time if it was posted over an hour later. */
export function describeSpotTime(
  { capturedAt, createdAt }: Spot,
  ageStyle: 'long' | 'short',
): string {
  const age = formatAge(createdAt, ageStyle);
  const postingDelayMs = Date.parse(createdAt) - Date.parse(capturedAt);
  return postingDelayMs > NOTABLE_POSTING_DELAY_MS
    ? `${age} · Taken ${formatDayAndTime(new Date(capturedAt))}`
    : age;
}
