import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

const RECORDER_OVERSHOOT_MS = 200;

/** A camera that writes to `disk`. A clip's content is its duration, such as "1200 ms". */
export function createFakeCamera(disk) {
  const handle = {
    takePhoto: jest.fn(async () => disk.writeTemporaryFile('photo')),
    startRecording: jest.fn(async maxDurationSec => {
      const startTime = Date.now();
      let stop;
      const stopRequest = new Promise(resolve => {
        stop = async () => resolve();
        setTimeout(resolve, maxDurationSec * 1000);
      });
      const result = stopRequest.then(() =>
        disk.writeTemporaryFile(
          `${Date.now() - startTime + RECORDER_OVERSHOOT_MS} ms`,
        ),
      );
      return { stop, result };
    }),
  };

  function CameraView({ ref, ...props }) {
    useImperativeHandle(ref, () => handle);
    const reportReady = useEffectEvent(() =>
      props.onReady({
        hasFlash: props.facing === 'back',
        minZoom: 1,
        maxZoom: 8,
      }),
    );
    useEffect(() => {
      if (props.isActive) {
        reportReady();
      }
    }, [props.isActive, props.facing]);
    return <View testID="camera" {...props} />;
  }

  return {
    handle,
    View: CameraView,
    listFacings: jest.fn(async () => ['back', 'front']),
  };
}
