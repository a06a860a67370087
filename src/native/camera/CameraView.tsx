import { type ReactElement, useEffect, useState } from 'react';
import type { CameraViewProps, Recording } from '../../device/camera';
import { CameraSession } from './CameraSession';

/**
 * An inactive view has no session. On Android, configuring any session unbinds all
 * others for good, and on both platforms a stopped session keeps reading the accelerometer.
 */
export function CameraView(props: CameraViewProps): ReactElement | null {
  const { isActive } = props;
  const [recording, setRecording] = useState<Recording | null>(null);

  function trackRecording(startedRecording: Recording): void {
    const markEnded = () => setRecording(null);
    setRecording(startedRecording);
    startedRecording.result.then(markEnded, markEnded);
  }

  useEffect(() => {
    if (!isActive) {
      recording?.stop();
    }
  }, [isActive, recording]);

  // The recording ends before the session does: the library discards a clip that iOS ends with an error.
  return isActive || recording ? (
    <CameraSession
      {...props}
      isRecording={recording !== null}
      onRecordingStart={trackRecording}
    />
  ) : null;
}
