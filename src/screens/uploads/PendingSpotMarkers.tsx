import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { useDevice } from '../../device/DeviceContext';
import type { PendingUpload } from '../../store/uploadQueue';
import { useTheme } from '../../styles/useTheme';

/** Shows the author where each queued capture will be pinned. */
export function PendingSpotMarkers({
  uploads,
}: {
  uploads: PendingUpload[];
}): ReactElement[] {
  const { map } = useDevice();
  const { tw } = useTheme();
  return uploads.map(({ idempotencyKey, lat, lng, mediaType }) => (
    <map.Marker key={idempotencyKey} coordinate={{ lat, lng }} anchor="center">
      <View
        accessible
        role="img"
        aria-label="Your spot, not posted yet"
        style={tw`w-9 h-9 items-center justify-center rounded-full border-[3px] border-${mediaType} bg-surface marker-shadow pointer-events-none`}
      >
        <Icon name="cloud-upload-outline" size={18} color="foreground" />
      </View>
    </map.Marker>
  ));
}
