import type { ReactElement } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useTheme } from '../../../styles/useTheme';
import type { Shutter } from '../hooks/useShutter';
import { RecordingRing, RING_SIZE } from './RecordingRing';

const HOLD_DELAY_MS = 300;

/** A thumb that drifts off the button must not end the recording. */
const PRESS_RETENTION_OFFSET = 1000;

const RECORD_ACTIONS = [{ name: 'record', label: 'Record video' }];

interface ShutterButtonProps {
  shutter: Shutter;
  canRecord: boolean;
  isDisabled: boolean;
}

export function ShutterButton({
  shutter,
  canRecord,
  isDisabled,
}: ShutterButtonProps): ReactElement {
  const { tw } = useTheme();
  const { isRecording } = shutter;
  useAnnouncement(isRecording ? 'Recording' : null);

  // A screen reader starts the recording with the action, and stops it with a press.
  const recordingProps: PressableProps = {
    accessibilityHint: isRecording
      ? undefined
      : 'For a video, use the Record video action.',
    accessibilityActions: isRecording ? [] : RECORD_ACTIONS,
    onAccessibilityAction: shutter.startRecording,
    delayLongPress: HOLD_DELAY_MS,
    pressRetentionOffset: PRESS_RETENTION_OFFSET,
    onLongPress: shutter.startRecording,
    onPressOut: shutter.stopRecording,
  };

  return (
    <Pressable
      role="button"
      aria-label={isRecording ? 'Stop recording' : 'Take photo'}
      disabled={isDisabled}
      onPress={isRecording ? shutter.stopRecording : shutter.takePhoto}
      style={tw.style(
        'items-center justify-center',
        isDisabled && 'opacity-50',
        { width: RING_SIZE, height: RING_SIZE },
      )}
      {...(canRecord && recordingProps)}
    >
      {({ pressed }) => (
        <>
          <View style={tw`absolute pointer-events-none`}>
            {isRecording ? (
              <RecordingRing />
            ) : (
              <View style={tw`w-21 h-21 rounded-full border-4 border-white`} />
            )}
          </View>
          <View
            style={tw.style(
              'rounded-full bg-white pointer-events-none',
              pressed || shutter.isBusy ? 'w-15 h-15' : 'w-17 h-17',
            )}
          />
        </>
      )}
    </Pressable>
  );
}
