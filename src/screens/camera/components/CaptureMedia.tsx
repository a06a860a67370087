import { useState, type ReactElement } from 'react';
import { Image, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { Spinner } from '../../../components/Spinner';
import { useDevice } from '../../../device/DeviceContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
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
  const [loadStatus, setLoadStatus] = useState<'failed' | 'loaded' | 'loading'>(
    'loading',
  );
  const markLoaded = (): void => setLoadStatus('loaded');
  const markFailed = (): void => setLoadStatus('failed');
  const failureMessage = `This ${mediaType} can't be shown. It may be safer to retake it.`;
  useAnnouncement(loadStatus === 'failed' ? failureMessage : null);

  return (
    <View style={tw`grow shrink-0 pb-2`}>
      <View
        accessible
        role="img"
        aria-label={`Your ${mediaType}`}
        style={tw`absolute top-0 left-0 right-0 -bottom-7 bg-black`}
      >
        {mediaType === 'photo' ? (
          <Image
            source={{ uri }}
            resizeMode="cover"
            onLoad={markLoaded}
            onError={markFailed}
            style={tw`flex-1`}
          />
        ) : (
          <VideoPlayer
            uri={uri}
            isPaused={!isActive}
            isMuted={isMuted}
            resizeMode="cover"
            onReady={markLoaded}
            onError={markFailed}
          />
        )}
      </View>
      <View
        style={tw`absolute inset-0 items-center justify-center px-8 pointer-events-none`}
      >
        {loadStatus === 'loading' && <Spinner color="white" />}
        {loadStatus === 'failed' && (
          <AppText color="white" style={tw`text-center`}>
            {failureMessage}
          </AppText>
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
