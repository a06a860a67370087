import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { Spot } from '../../../api/spotDetail';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { useDevice } from '../../../device/DeviceContext';
import { useIsForeground } from '../../../hooks/useIsForeground';
import { useTheme } from '../../../styles/useTheme';
import { formatDuration } from '../../../utils/format';

interface SpotVideoProps {
  spot: Spot;
  isPlaying: boolean;
  onError(): void;
}

function Playback({
  spot,
  onError,
}: Omit<SpotVideoProps, 'isPlaying'>): ReactElement {
  const { tw } = useTheme();
  const { VideoPlayer } = useDevice();
  const isForeground = useIsForeground();
  const [isMuted, setIsMuted] = useState(true);
  return (
    <>
      <VideoPlayer
        uri={spot.mediaUrl}
        isPaused={!isForeground}
        isMuted={isMuted}
        resizeMode="cover"
        onError={onError}
      />
      <Pressable
        role="button"
        aria-label={isMuted ? 'Turn sound on' : 'Turn sound off'}
        onPress={() => setIsMuted(!isMuted)}
        style={tw`absolute inset-0 items-end justify-end p-3`}
      >
        <View
          style={tw`w-9 h-9 items-center justify-center rounded-full bg-scrim`}
        >
          <Icon
            name={isMuted ? 'volume-off' : 'volume-high'}
            size={20}
            color="white"
          />
        </View>
      </Pressable>
    </>
  );
}

/** Mounts a player only while `isPlaying` on the focused screen, so the app has one at a time. */
export function SpotVideo({
  spot,
  isPlaying,
  onError,
}: SpotVideoProps): ReactElement {
  const { tw } = useTheme();
  const isPlayerMounted = useIsFocused() && isPlaying;
  return (
    <>
      {isPlayerMounted && <Playback spot={spot} onError={onError} />}
      <View
        style={tw`absolute top-3 left-3 flex-row items-center gap-0.5 pl-1.5 pr-2.5 py-1 rounded-full bg-scrim pointer-events-none`}
      >
        <Icon name="play" size={16} color="white" />
        <AppText variant="caption" weight="semibold" color="white">
          {formatDuration(spot.durationSec ?? 0)}
        </AppText>
      </View>
    </>
  );
}
