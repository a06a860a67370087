import { memo, useState, type ReactElement } from 'react';
import { Image, View } from 'react-native';
import type { Pin } from '../../../api/pins';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useDevice } from '../../../device/DeviceContext';
import { useTheme } from '../../../styles/useTheme';

/** Only primitives and a stable callback, so that a reload re-renders no unchanged marker. */
interface PinMarkerProps extends Pick<
  Pin,
  'id' | 'lat' | 'lng' | 'mediaType' | 'thumbUrl'
> {
  spotCount: number;
  onPress(spotId: string): void;
}

function CountBadge({ count }: { count: number }): ReactElement {
  const { tw } = useTheme();
  return (
    <View
      style={tw`min-w-6 h-6 px-1.5 items-center justify-center rounded-full border-2 border-white bg-cluster`}
    >
      <AppText
        variant="label"
        weight="bold"
        color="white"
        allowFontScaling={false}
      >
        {count}
      </AppText>
    </View>
  );
}

/** A spot, or a cluster with its newest spot. It is a dot until the thumbnail has loaded. */
export const PinMarker = memo(function Marker({
  id,
  lat,
  lng,
  mediaType,
  thumbUrl,
  spotCount,
  onPress,
}: PinMarkerProps) {
  const { map } = useDevice();
  const { tw } = useTheme();
  const [isLoaded, setIsLoaded] = useState(false);
  const isCluster = spotCount > 1;
  const isVideo = mediaType === 'video';
  const spotLabel = isVideo ? 'Video spot' : 'Photo spot';

  return (
    <map.Marker coordinate={{ lat, lng }} anchor="bottom">
      {/* Android clips a marker to its frame, so the frame includes the badges. */}
      <Touchable
        testID={`${isCluster ? 'cluster' : 'pin'}-${mediaType}`}
        aria-label={isCluster ? `${spotCount} spots` : spotLabel}
        onPress={() => onPress(id)}
        style={tw`w-[72px] h-[66px] items-center justify-end`}
      >
        <View style={tw.style('items-center', !isLoaded && 'opacity-0')}>
          <View
            style={tw.style(
              `absolute bottom-[2px] w-3 h-3 rounded-sm bg-${mediaType}`,
              { transform: [{ rotate: '45deg' }] },
            )}
          />
          <View
            style={tw`w-[50px] h-[50px] mb-[7px] p-[3px] rounded-control bg-${mediaType} marker-shadow`}
          >
            <Image
              source={{ uri: thumbUrl }}
              resizeMethod="resize"
              fadeDuration={0}
              onLoad={() => setIsLoaded(true)}
              style={tw`w-11 h-11 rounded-[13px]`}
            />
          </View>
          {isVideo && (
            <View
              style={tw`absolute -left-1.5 bottom-[3px] w-5 h-5 items-center justify-center rounded-full bg-video`}
            >
              <Icon name="play" size={14} color="white" />
            </View>
          )}
        </View>
        {!isLoaded && (
          <View
            testID="pin-dot"
            style={tw`absolute bottom-0 w-3.5 h-3.5 rounded-full border-2 border-white bg-${mediaType}`}
          />
        )}
        {isCluster && (
          <View
            style={tw.style(
              'absolute',
              isLoaded ? 'top-0 right-0' : 'bottom-2 left-9',
            )}
          >
            <CountBadge count={spotCount} />
          </View>
        )}
      </Touchable>
    </map.Marker>
  );
});
