import { FIX_MAX_ACCURACY_M, FIX_MAX_AGE_MS } from '../../config/limits';
import type { LocationFix } from '../../device/location';
import type { CapturePosition } from '../../utils/capture';

/** `time` is in milliseconds since the epoch. The fix may precede or follow it. */
export function isFixUsable(fix: LocationFix, time: number): boolean {
  return (
    !fix.isMocked &&
    fix.accuracyM <= FIX_MAX_ACCURACY_M &&
    Math.abs(fix.timestamp - time) <= FIX_MAX_AGE_MS
  );
}

/** The position of the usable fix that is closest in time to the shutter. */
export function selectPosition(
  fixes: LocationFix[],
  shutterTime: number,
): CapturePosition | null {
  const getOffsetMs = (fix: LocationFix): number =>
    Math.abs(fix.timestamp - shutterTime);
  const [closestFix] = fixes
    .filter(fix => isFixUsable(fix, shutterTime))
    .sort((first, second) => getOffsetMs(first) - getOffsetMs(second));
  if (!closestFix) {
    return null;
  }
  const { lat, lng, accuracyM } = closestFix;
  return { lat, lng, accuracyM };
}
