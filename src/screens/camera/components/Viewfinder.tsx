import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { GestureDetector, usePinchGesture } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { useDevice } from '../../../device/DeviceContext';
import type { CameraFacing } from '../../../device/camera';
import { useTheme } from '../../../styles/useTheme';
import { useCameraSession } from '../hooks/useCameraSession';
import type { Shutter } from '../hooks/useShutter';
import { CaptureErrorCard } from './CaptureErrorCard';
import { EdgeGradient } from './EdgeGradient';
import { RecordingTimer } from './RecordingTimer';
import { ShutterButton } from './ShutterButton';
import { TopBar } from './TopBar';
import { ZoomButton } from './ZoomButton';

interface ViewfinderProps {
  /** Not empty. */
  facings: CameraFacing[];
  preferredFacing: CameraFacing;
  isActive: boolean;
  shutter: Shutter;
  canRecord?: boolean;
  isAudioEnabled?: boolean;
  /** Shown between the close and flash buttons. */
  status?: ReactNode;
  /** Shown above the shutter while it is idle. */
  hint?: ReactNode;
  /** Drawn over the picture, below the controls. */
  guide?: ReactNode;
  onClose(): void;
}

export function Viewfinder({
  facings,
  preferredFacing,
  isActive,
  shutter,
  canRecord = false,
  isAudioEnabled = false,
  status,
  hint,
  guide,
  onClose,
}: ViewfinderProps): ReactElement {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const { camera } = useDevice();
  const canFlip = facings.length > 1;
  const session = useCameraSession(
    canFlip ? preferredFacing : (facings[0] ?? preferredFacing),
    isActive,
  );
  const pinchGesture = usePinchGesture({
    runOnJS: true,
    // The other hand may be holding the shutter.
    cancelsJSResponder: false,
    onUpdate: event => session.updateZoom(zoom => zoom * event.scaleChange),
  });

  function renderMessage(): ReactNode {
    if (shutter.isRecording) {
      return <RecordingTimer />;
    }
    return shutter.errorCode ? (
      <CaptureErrorCard
        code={shutter.errorCode}
        onDismiss={shutter.clearError}
      />
    ) : (
      hint
    );
  }

  return (
    <View style={tw`flex-1 justify-between bg-black`}>
      <GestureDetector gesture={pinchGesture}>
        <View collapsable={false} style={tw`absolute inset-0`}>
          <camera.View
            key={session.restartCount}
            ref={shutter.cameraRef}
            isActive={isActive}
            facing={session.facing}
            isFlashEnabled={session.isFlashEnabled}
            isAudioEnabled={isAudioEnabled}
            zoom={session.zoom}
            onReady={session.markReady}
            onError={session.markFailed}
          />
        </View>
      </GestureDetector>
      {guide}
      <EdgeGradient edge="top" height={insets.top + 120} />
      <EdgeGradient edge="bottom" height={insets.bottom + 320} />

      <TopBar
        closeLabel="Close camera"
        isCloseDisabled={shutter.isBusy}
        onClose={onClose}
        center={status}
        trailing={
          session.capabilities.hasFlash && (
            <IconButton
              icon={session.isFlashEnabled ? 'flash' : 'flash-off'}
              label={`Turn flash ${session.isFlashEnabled ? 'off' : 'on'}`}
              variant={session.isFlashEnabled ? 'primary' : 'overlay'}
              onPress={session.toggleFlash}
            />
          )
        }
      />

      {session.status === 'failed' && !shutter.isBusy ? (
        <ScrollView style={tw`grow-0 mx-4 my-auto rounded-sheet bg-surface`}>
          <EmptyState
            icon="camera-off-outline"
            title="The camera isn't available"
            description="Another app may be using it."
            action={{ label: 'Try again', onPress: session.restartCamera }}
          />
        </ScrollView>
      ) : (
        <View
          style={tw.style('shrink items-center gap-3 px-4', {
            marginBottom: insets.bottom + 20,
          })}
        >
          {renderMessage()}
          <View style={tw`flex-row items-center`}>
            <View style={tw`w-22 items-start`}>
              {session.capabilities.maxZoom > 1 && (
                <ZoomButton session={session} />
              )}
            </View>
            <ShutterButton
              shutter={shutter}
              canRecord={canRecord}
              isDisabled={session.status !== 'ready' && !shutter.isBusy}
            />
            <View style={tw`w-22 items-end`}>
              {canFlip && (
                <IconButton
                  icon="camera-flip-outline"
                  label="Flip camera"
                  variant="overlay"
                  disabled={shutter.isBusy}
                  onPress={session.flipCamera}
                />
              )}
            </View>
          </View>
        </View>
      )}
    </View>
  );
}
