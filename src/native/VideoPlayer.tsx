import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Video, { ViewType } from 'react-native-video';
import type { VideoPlayerProps } from '../device/views';

export function VideoPlayer({
  uri,
  isPaused,
  isMuted,
  resizeMode,
  onReady,
  onError,
}: VideoPlayerProps): ReactElement {
  const source = useMemo(() => ({ uri }), [uri]);
  return (
    <Video
      source={source}
      style={StyleSheet.absoluteFill}
      paused={isPaused}
      muted={isMuted}
      resizeMode={resizeMode}
      repeat
      preventsDisplaySleepDuringVideoPlayback={!isMuted}
      // Android: taking audio focus would stop other apps' audio, even when muted.
      disableFocus={isMuted}
      // iOS: a mounted player would switch the audio session to playback while the
      // camera records. AppDelegate.swift configures the session instead.
      disableAudioSessionManagement
      // Android: a SurfaceView ignores rounded corners, and the shutter hides the thumbnail.
      viewType={ViewType.TEXTURE}
      shutterColor="transparent"
      onReadyForDisplay={() => onReady?.()}
      onError={() => onError?.()}
    />
  );
}
