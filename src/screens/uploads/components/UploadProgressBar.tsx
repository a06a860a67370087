import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';
import { AppText } from '../../../components/AppText';
import type { PendingUpload } from '../../../store/uploadQueue';
import { useTheme } from '../../../styles/useTheme';
import { useUploadProgress } from '../../../uploads/UploadQueueProvider';

/** `upload` must be the capture in progress. */
export function UploadProgressBar({
  upload,
}: {
  upload: PendingUpload;
}): ReactElement {
  const { tw, colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const fraction = useUploadProgress();
  const percentage = Math.floor(fraction * 100);
  const label = upload.state === 'compressing' ? 'Optimising' : 'Uploading';
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={tw`gap-1`}
    >
      <AppText variant="caption" color="foreground-muted">
        {label} · {percentage}%
      </AppText>
      <Bar
        // A new step starts from an empty bar instead of animating backwards.
        key={`${upload.idempotencyKey}:${upload.state}`}
        progress={fraction}
        animated={!isMotionReduced}
        useNativeDriver
        width={null}
        height={4}
        borderWidth={0}
        color={colors[upload.mediaType]}
        unfilledColor={colors.border}
      />
    </View>
  );
}
