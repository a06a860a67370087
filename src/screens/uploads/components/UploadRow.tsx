import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { PendingUpload } from '../../../store/uploadQueue';
import { useTheme } from '../../../styles/useTheme';
import { formatAge } from '../../../utils/format';
import { canRetry, describeWait, isInProgress } from '../uploadStatus';
import { UploadProgressBar } from './UploadProgressBar';
import { UploadThumbnail } from './UploadThumbnail';

const MEDIA_NAMES = { photo: 'Photo', video: 'Video' };

interface UploadRowProps {
  upload: PendingUpload;
  onRetry(): void;
  onDiscard(): void;
}

export function UploadRow({
  upload,
  onRetry,
  onDiscard,
}: UploadRowProps): ReactElement {
  const { tw } = useTheme();
  const isOnline = useIsOnline();
  const isFailed = upload.state === 'failed';
  return (
    <View style={tw`flex-row gap-3 py-3 border-t border-border`}>
      <UploadThumbnail upload={upload} />
      <View style={tw`flex-1 gap-0.5`}>
        <View style={tw`flex-row items-baseline gap-2`}>
          <AppText weight="semibold" numberOfLines={1} style={tw`flex-1`}>
            {upload.caption || MEDIA_NAMES[upload.mediaType]}
          </AppText>
          <AppText variant="caption" color="foreground-muted">
            {formatAge(upload.capturedAt, 'short')}
          </AppText>
        </View>
        {isOnline && isInProgress(upload) ? (
          <UploadProgressBar upload={upload} />
        ) : (
          <AppText
            variant="caption"
            color={isFailed ? 'danger' : 'foreground-muted'}
          >
            {describeWait(upload, isOnline)}
          </AppText>
        )}
        <View style={tw`flex-row flex-wrap gap-2 mt-2`}>
          {canRetry(upload) && (isOnline || isFailed) && (
            <Button
              label="Retry"
              size="pill"
              variant={isFailed ? 'primary' : 'secondary'}
              onPress={onRetry}
            />
          )}
          <Button
            label="Discard"
            size="pill"
            variant="secondary"
            onPress={onDiscard}
          />
        </View>
      </View>
    </View>
  );
}
