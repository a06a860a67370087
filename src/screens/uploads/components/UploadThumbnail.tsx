import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { useDevice } from '../../../device/DeviceContext';
import type { PendingUpload } from '../../../store/uploadQueue';
import { useTheme } from '../../../styles/useTheme';

/** A queued clip has no poster frame, because the server makes those. */
export function UploadThumbnail({
  upload: { mediaType, fileName, state },
}: {
  upload: PendingUpload;
}): ReactElement {
  const { tw } = useTheme();
  const { files } = useDevice();
  const isVideo = mediaType === 'video';
  return (
    <View
      aria-hidden
      style={tw`w-12 h-12 items-center justify-center rounded-cell bg-${mediaType}`}
    >
      <Icon name={isVideo ? 'play' : 'camera'} color="white" />
      {!isVideo && (
        <Image
          source={{ uri: files.getUri(fileName) }}
          resizeMethod="resize"
          style={tw`absolute w-12 h-12 rounded-cell`}
        />
      )}
      {state === 'failed' && (
        <View style={tw`absolute -right-1 -bottom-1 rounded-full bg-surface`}>
          <Icon name="alert-circle" size={20} color="danger" />
        </View>
      )}
    </View>
  );
}
