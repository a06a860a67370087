import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDevice } from '../../../device/DeviceContext';
import { useTheme } from '../../../styles/useTheme';
import type { Coordinate } from '../../../utils/geo';

export function PositionMarker({
  position,
}: {
  position: Coordinate;
}): ReactElement {
  const { map } = useDevice();
  const { tw } = useTheme();
  return (
    <map.Marker coordinate={position} anchor="center">
      <View
        accessible
        role="img"
        aria-label="Your location"
        style={tw`w-10 h-10 items-center justify-center rounded-full bg-location/20 pointer-events-none`}
      >
        <View
          style={tw`w-5 h-5 rounded-full border-[3px] border-white bg-location marker-shadow`}
        />
      </View>
    </map.Marker>
  );
}
