import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import type { DeviceErrorCode } from '../../../device/errors';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useTheme } from '../../../styles/useTheme';
import { InfoRow, type InfoRowProps } from './InfoRow';

const DEFAULT_MESSAGE: InfoRowProps = {
  icon: 'alert-circle-outline',
  title: "That didn't work",
  description: 'The camera saved nothing. Please try again.',
};

const MESSAGES: Partial<Record<DeviceErrorCode, InfoRowProps>> = {
  recording_interrupted: {
    icon: 'video-off-outline',
    title: 'Recording interrupted',
    description: 'A call or another app took the camera. Hold to record again.',
  },
  storage_full: {
    icon: 'harddisk-remove',
    title: 'Your phone is out of storage',
    description: 'Free up some space, then try again.',
  },
};

interface CaptureErrorCardProps {
  code: DeviceErrorCode;
  onDismiss(): void;
}

export function CaptureErrorCard({
  code,
  onDismiss,
}: CaptureErrorCardProps): ReactElement {
  const { tw } = useTheme();
  const message = MESSAGES[code] ?? DEFAULT_MESSAGE;
  useAnnouncement(`${message.title}. ${message.description}`);
  return (
    <ScrollView
      style={tw`self-stretch grow-0 rounded-media bg-surface`}
      contentContainerStyle={tw`py-3 pl-3 pr-1`}
    >
      <InfoRow
        {...message}
        trailing={
          <IconButton icon="close" label="Dismiss" onPress={onDismiss} />
        }
      />
    </ScrollView>
  );
}
