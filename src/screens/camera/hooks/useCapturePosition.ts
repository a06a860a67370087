import { useEffect, useState } from 'react';
import { FIX_MAX_AGE_MS } from '../../../config/limits';
import type { Capture, CapturePosition } from '../../../utils/capture';
import { selectPosition } from '../fixRule';
import { useGps, type GpsProblem } from './useGps';

export type PositionState =
  | { status: 'located'; position: CapturePosition }
  | { status: GpsProblem | 'expired' | 'waiting'; position: null };

/** Waits for a fix if the capture has none. The first usable fix is final. */
export function useCapturePosition(capture: Capture): PositionState {
  const { shutterTime } = capture;
  const [position, setPosition] = useState(capture.position);
  const [isExpired, setIsExpired] = useState(false);

  // The watch continues after the expiry, so that a retake finds the receiver warm.
  const { problem } = useGps(position === null, fix =>
    setPosition(current => current ?? selectPosition([fix], shutterTime)),
  );

  useEffect(() => {
    const remainingMs = shutterTime + FIX_MAX_AGE_MS - Date.now();
    const timer = setTimeout(() => setIsExpired(true), remainingMs);
    return () => clearTimeout(timer);
  }, [shutterTime]);

  return position
    ? { status: 'located', position }
    : { status: problem ?? (isExpired ? 'expired' : 'waiting'), position };
}
