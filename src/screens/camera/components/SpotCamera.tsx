import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import type { CameraFacing } from '../../../device/camera';
import type { LocationFix } from '../../../device/location';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { usePermission } from '../../../hooks/usePermission';
import { selectPosition } from '../fixRule';
import { useGps } from '../hooks/useGps';
import { useShutter } from '../hooks/useShutter';
import { GpsPill } from './GpsPill';
import { ShutterHint } from './ShutterHint';
import { Viewfinder } from './Viewfinder';

/** At one fix a second, this spans the 30 s before a recording and the recording itself. */
const FIX_HISTORY_LENGTH = 120;

interface SpotCameraProps {
  facings: CameraFacing[];
  onClose(): void;
}

export function SpotCamera({
  facings,
  onClose,
}: SpotCameraProps): ReactElement {
  const navigation = useNavigation();
  const isActive = useIsScreenActive();
  const microphone = usePermission('microphone');

  const fixesRef = useRef<LocationFix[]>([]);
  const gps = useGps(true, fix => {
    fixesRef.current = [...fixesRef.current, fix].slice(-FIX_HISTORY_LENGTH);
  });

  const shutter = useShutter(file => {
    const position = selectPosition(fixesRef.current, file.shutterTime);
    navigation.navigate('CapturePreview', { capture: { ...file, position } });
  });

  const stopRecording = useEffectEvent(shutter.stopRecording);
  useEffect(() => {
    if (!isActive) {
      stopRecording();
    }
  }, [isActive]);

  return (
    <Viewfinder
      facings={facings}
      preferredFacing="back"
      isActive={isActive}
      shutter={shutter}
      canRecord
      isAudioEnabled={microphone.status === 'granted'}
      status={<GpsPill gps={gps} />}
      hint={<ShutterHint />}
      onClose={onClose}
    />
  );
}
