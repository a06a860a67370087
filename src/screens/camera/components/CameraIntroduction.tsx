import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { usePermission } from '../../../hooks/usePermission';
import { markIntroductionSeen } from '../../../store/cameraSetup';
import { useAppDispatch } from '../../../store/hooks';
import { useTheme } from '../../../styles/useTheme';
import { InfoRow } from './InfoRow';
import { PinIllustration } from './PinIllustration';

const MIN_HEIGHT_FOR_ILLUSTRATION = 700;

export function CameraIntroduction(): ReactElement {
  const { tw } = useTheme();
  const { requestPermission } = usePermission('camera');
  const { height } = useWindowDimensions();
  const dispatch = useAppDispatch();

  function continueToCamera(): void {
    dispatch(markIntroductionSeen());
    requestPermission();
  }

  return (
    <View style={tw`grow gap-5 px-5`}>
      <View style={tw`grow justify-center gap-5`}>
        {height >= MIN_HEIGHT_FOR_ILLUSTRATION && <PinIllustration />}
        <View style={tw`gap-2`}>
          <AppText role="heading" variant="title">
            Pin what you see
          </AppText>
          <AppText color="foreground-muted">
            What we'll ask for, and why.
          </AppText>
        </View>
        <InfoRow
          icon="camera-outline"
          title="Camera"
          description="Tap for a photo. Hold for a video of up to 15 seconds."
        />
        <InfoRow
          icon="map-marker-outline"
          title="Precise location"
          description="A spot goes on the public map, exactly where you took it."
        />
        <InfoRow
          icon="microphone-outline"
          title="Microphone"
          description="Optional. Without it, your videos are silent."
        />
      </View>
      <Button label="Continue" onPress={continueToCamera} />
    </View>
  );
}
