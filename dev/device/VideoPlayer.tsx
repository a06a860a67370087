import { useEffect, useRef, type ReactElement } from 'react';
import type { VideoPlayerProps } from '../../src/device/views';

export function VideoPlayer({
  uri,
  isPaused,
  isMuted,
  resizeMode,
  onReady,
  onError,
}: VideoPlayerProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    if (isPaused) {
      videoRef.current?.pause();
    } else {
      // `play` rejects when a pause interrupts it. Load failures reach `onError`.
      videoRef.current?.play().catch(() => {});
    }
  }, [isPaused, uri]);

  return (
    <video
      ref={videoRef}
      className={`fill ${resizeMode}`}
      src={uri}
      muted={isMuted}
      loop
      playsInline
      onLoadedData={() => onReady?.()}
      onError={() => onError?.()}
    />
  );
}
