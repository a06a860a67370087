import { onlineManager } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';

export interface TileStatus {
  hasError: boolean;
  /** The map's key. The renderer has no reload call, so a retry mounts it again. */
  attemptCount: number;
  onLoad(): void;
  onLoadError(): void;
  retry(): void;
}

export function useTileStatus(): TileStatus {
  const [hasError, setHasError] = useState(false);
  const [attemptCount, setAttemptCount] = useState(0);

  const retry = useCallback(() => {
    setHasError(false);
    setAttemptCount(count => count + 1);
  }, []);

  useEffect(() => {
    if (hasError) {
      return onlineManager.subscribe(isOnline => isOnline && retry());
    }
  }, [hasError, retry]);

  return {
    hasError,
    attemptCount,
    onLoad: () => setHasError(false),
    onLoadError: () => setHasError(true),
    retry,
  };
}
