import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTheme } from '../../styles/useTheme';
import { usePendingUploads } from '../../uploads/UploadQueueProvider';
import { UploadQueueSheet } from './UploadQueueSheet';
import { UploadProgressBar } from './components/UploadProgressBar';
import { UploadThumbnail } from './components/UploadThumbnail';
import { summarizeQueue } from './uploadStatus';

/** Summarises the queue and opens its list. Takes no space while the queue is empty. */
export function UploadQueueCard(): ReactElement {
  const { tw } = useTheme();
  const hasLargeText = useHasLargeText();
  const summary = summarizeQueue(usePendingUploads(), useIsOnline());
  const [isListOpen, setIsListOpen] = useState(false);
  // Toasts announce the outcomes.
  useAnnouncement(summary?.description === null ? summary.title : null);

  return (
    <>
      {summary && (
        <Touchable
          accessibilityHint="Opens your uploads."
          onPress={() => setIsListOpen(true)}
          style={tw`self-stretch flex-row items-center gap-3 p-2.5 rounded-media map-control`}
        >
          {!hasLargeText && <UploadThumbnail upload={summary.upload} />}
          <View style={tw.style('flex-1', hasLargeText && 'pl-1.5')}>
            <AppText weight="semibold">{summary.title}</AppText>
            {summary.description === null ? (
              <UploadProgressBar upload={summary.upload} />
            ) : (
              <AppText variant="caption" color="foreground-muted">
                {summary.description}
              </AppText>
            )}
          </View>
          <Icon name="chevron-right" color="foreground-muted" />
        </Touchable>
      )}
      {isListOpen && <UploadQueueSheet onClosed={() => setIsListOpen(false)} />}
    </>
  );
}
