import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { VIDEO_MAX_DURATION_SEC } from '../../../config/limits';
import { useTheme } from '../../../styles/useTheme';
import { formatDuration } from '../../../utils/format';

const DIGIT_STYLE = { fontVariant: ['tabular-nums' as const] };

/** Counts from the moment it mounts. */
export function RecordingTimer(): ReactElement {
  const { tw } = useTheme();
  const [elapsedSec, setElapsedSec] = useState(0);

  useEffect(() => {
    const startTime = Date.now();
    const interval = setInterval(
      () => setElapsedSec((Date.now() - startTime) / 1000),
      1000,
    );
    return () => clearInterval(interval);
  }, []);

  return (
    <View style={tw`px-3 py-1 rounded-control bg-scrim`}>
      <AppText role="timer" weight="semibold" color="white" style={DIGIT_STYLE}>
        {formatDuration(Math.min(elapsedSec, VIDEO_MAX_DURATION_SEC))} /{' '}
        {formatDuration(VIDEO_MAX_DURATION_SEC)}
      </AppText>
    </View>
  );
}
