import { memo } from 'react';
import { Image, View } from 'react-native';
import type { Schemas } from '../api/types';
import { useTheme } from '../styles/useTheme';
import { formatAge, formatDuration } from '../utils/format';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export const SPOT_GRID_COLUMN_COUNT = 3;

interface SpotGridCellProps {
  spot: Pick<
    Schemas['Spot'],
    'createdAt' | 'durationSec' | 'id' | 'mediaType' | 'thumbUrl'
  >;
  onPress(spotId: string): void;
}

/** One third of a row of a spot grid. */
export const SpotGridCell = memo(function GridCell({
  spot,
  onPress,
}: SpotGridCellProps) {
  const { tw } = useTheme();
  const kind = spot.mediaType === 'video' ? 'Video' : 'Photo';
  const duration =
    spot.durationSec === null ? '' : `, ${formatDuration(spot.durationSec)}`;
  return (
    <Touchable
      aria-label={`${kind} spot, ${formatAge(spot.createdAt, 'long')}${duration}`}
      onPress={() => onPress(spot.id)}
      style={tw`w-1/3 p-0.5`}
    >
      <View
        style={tw`aspect-4/5 overflow-hidden rounded-cell bg-surface-secondary`}
      >
        <Image source={{ uri: spot.thumbUrl }} style={tw`w-full h-full`} />
        {spot.durationSec !== null && (
          <View
            style={tw`absolute top-1.5 right-1.5 flex-row items-center pl-1 pr-2 py-0.5 rounded-full bg-scrim`}
          >
            <Icon name="play" size={15} color="white" />
            <AppText variant="label" weight="semibold" color="white">
              {formatDuration(spot.durationSec)}
            </AppText>
          </View>
        )}
      </View>
    </Touchable>
  );
});
