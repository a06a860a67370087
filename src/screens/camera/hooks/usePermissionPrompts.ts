import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { usePermission } from '../../../hooks/usePermission';
import { useAppSelector } from '../../../store/hooks';

/**
 * Asks for location and then the microphone, since the system shows one prompt at a time.
 * They wait for the introduction, also if the camera was granted for the profile photo.
 */
export function usePermissionPrompts(): { isIntroductionRequired: boolean } {
  const isFocused = useIsFocused();
  const hasSeenIntroduction = useAppSelector(
    state => state.cameraSetup.hasSeenIntroduction,
  );
  const camera = usePermission('camera');
  const location = usePermission('location');
  const microphone = usePermission('microphone');

  const isLocationAnswered =
    location.status !== undefined && location.status !== 'requestable';
  const { status, requestPermission } = isLocationAnswered
    ? microphone
    : location;
  const hasPrompt = status === 'requestable';
  const canPrompt =
    isFocused && hasSeenIntroduction && camera.status === 'granted';

  useEffect(() => {
    if (hasPrompt && canPrompt) {
      requestPermission();
    }
  }, [canPrompt, hasPrompt, requestPermission]);

  return { isIntroductionRequired: hasPrompt && !hasSeenIntroduction };
}
