import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Spot } from '../../../api/spotDetail';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useTheme } from '../../../styles/useTheme';
import { formatCoordinate } from '../../../utils/format';
import { useSpotNavigation } from '../hooks/useSpotNavigation';

export function SpotPlaceRow({ spot }: { spot: Spot }): ReactElement {
  const { tw } = useTheme();
  const { showOnMap } = useSpotNavigation();
  const coordinateText = formatCoordinate(spot);
  return (
    <Touchable
      accessibilityHint="Shows the spot on the map"
      onPress={() => showOnMap(spot)}
      style={tw`flex-row items-center gap-1.5 min-h-11`}
    >
      <Icon name="map-marker" color={spot.mediaType} />
      <View style={tw`flex-1`}>
        <AppText weight="semibold">{spot.placeLabel ?? coordinateText}</AppText>
        {spot.placeLabel !== null && (
          <AppText variant="caption" color="foreground-muted">
            {coordinateText}
          </AppText>
        )}
      </View>
      <Icon name="chevron-right" color="foreground-muted" />
    </Touchable>
  );
}
