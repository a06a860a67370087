import { useState, type ReactElement } from 'react';
import { Image, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/IconButton';
import { useDevice } from '../../../device/DeviceContext';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useTheme } from '../../../styles/useTheme';
import type { Capture } from '../../../utils/capture';
import { EdgeGradient } from './EdgeGradient';
import { TopBar } from './TopBar';

interface CaptureMediaProps {
  capture: Capture;
  onClose(): void;
}

/** Takes the height that the form leaves, and extends under the form's rounded corners. */
export function CaptureMedia({
  capture: { mediaType, uri },
  onClose,
}: CaptureMediaProps): ReactElement {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const { VideoPlayer } = useDevice();
  const isActive = useIsScreenActive();
  const [isMuted, setIsMuted] = useState(true);

  return (
    <View style={tw`grow shrink-0 pb-2`}>
      <View
        accessible
        role="img"
        aria-label={`Your ${mediaType}`}
        style={tw`absolute top-0 left-0 right-0 -bottom-7 bg-black`}
      >
        {mediaType === 'photo' ? (
          <Image source={{ uri }} resizeMode="cover" style={tw`flex-1`} />
        ) : (
          <VideoPlayer
            uri={uri}
            isPaused={!isActive}
            isMuted={isMuted}
            resizeMode="cover"
          />
        )}
      </View>
      <EdgeGradient edge="top" height={insets.top + 60} />
      <TopBar
        closeLabel={`Discard ${mediaType}`}
        onClose={onClose}
        trailing={
          mediaType === 'video' && (
            <IconButton
              icon={isMuted ? 'volume-off' : 'volume-high'}
              label={isMuted ? 'Turn sound on' : 'Turn sound off'}
              variant="overlay"
              onPress={() => setIsMuted(!isMuted)}
            />
          )
        }
      />
    </View>
  );
}
