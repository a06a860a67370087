import { useRef, useState, type ReactElement } from 'react';
import { Modal, Platform, StatusBar, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { EmptyState } from '../../components/EmptyState';
import { ToastHost } from '../../components/Toast';
import { useDevice } from '../../device/DeviceContext';
import { useIsForeground } from '../../hooks/useIsForeground';
import { usePermission } from '../../hooks/usePermission';
import { THEMES } from '../../styles/theme';
import { ColorSchemeOverride } from '../../styles/useTheme';
import { CameraGate } from './components/CameraGate';
import { Viewfinder } from './components/Viewfinder';
import { useShutter } from './hooks/useShutter';

const { tw } = THEMES.dark;

interface AvatarCameraProps {
  /** Receives the URI of a temporary, resized JPEG file, or null if the user cancelled. */
  onClosed(photoUri: string | null): void;
}

/** An avatar is cropped around the centre of the picture, so the face belongs there. */
function AvatarGuide(): ReactElement {
  return (
    <View
      style={tw`absolute inset-0 items-center justify-center pointer-events-none`}
    >
      <View
        style={tw`w-3/4 aspect-square rounded-[72px] border-2 border-white opacity-80`}
      />
    </View>
  );
}

/** A full-screen camera for the profile photo. It opens when it mounts. */
export function AvatarCamera({ onClosed }: AvatarCameraProps): ReactElement {
  const { compression, crashReporting, files } = useDevice();
  const { requestPermission } = usePermission('camera');
  const isForeground = useIsForeground();
  const isMotionReduced = useReducedMotion();
  const [isVisible, setIsVisible] = useState(true);
  const photoUriRef = useRef<string | null>(null);

  function closeCamera(): void {
    setIsVisible(false);
    // Only iOS reports the end of the dismissal, and only iOS needs the wait.
    if (Platform.OS !== 'ios') {
      onClosed(photoUriRef.current);
    }
  }

  const shutter = useShutter(async ({ uri }) => {
    // The server also accepts the original, and resizes it itself.
    photoUriRef.current = await compression.resizePhoto(uri).catch(() => uri);
    if (photoUriRef.current !== uri) {
      files.remove(uri).catch(crashReporting.recordError);
    }
    closeCamera();
  });

  return (
    <Modal
      aria-label="Profile photo camera"
      visible={isVisible}
      animationType={isMotionReduced ? 'none' : 'fade'}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => !shutter.isBusy && closeCamera()}
      onDismiss={() => onClosed(photoUriRef.current)}
    >
      <ColorSchemeOverride value="dark">
        <StatusBar barStyle="light-content" />
        {/* On Android, a modal is outside the app's gesture root. */}
        <GestureHandlerRootView style={tw`flex-1`}>
          <CameraGate
            introduction={
              <EmptyState
                icon="account-box-outline"
                title="Take your profile photo"
                description="Hereabouts needs your camera for this. It never opens your photo library."
                action={{ label: 'Continue', onPress: requestPermission }}
              />
            }
            onClose={closeCamera}
            renderCamera={facings => (
              <Viewfinder
                facings={facings}
                preferredFacing="front"
                isActive={isVisible && isForeground}
                shutter={shutter}
                guide={<AvatarGuide />}
                onClose={closeCamera}
              />
            )}
          />
          <ToastHost />
        </GestureHandlerRootView>
      </ColorSchemeOverride>
    </Modal>
  );
}
