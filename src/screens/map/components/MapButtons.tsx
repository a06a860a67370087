import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Spinner } from '../../../components/Spinner';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { setMapStyle } from '../../../store/preferences';
import { useTheme } from '../../../styles/useTheme';

interface MapButtonsProps {
  isLocating: boolean;
  onLocate(): void;
}

export function MapButtons({
  isLocating,
  onLocate,
}: MapButtonsProps): ReactElement {
  const { tw } = useTheme();
  const dispatch = useAppDispatch();
  const isSatellite = useAppSelector(
    state => state.preferences.mapStyle === 'satellite',
  );
  return (
    <View style={tw`items-center py-0.5 rounded-full map-control`}>
      <IconButton
        icon={isSatellite ? 'layers' : 'layers-outline'}
        label={isSatellite ? 'Show street view' : 'Show satellite view'}
        onPress={() =>
          dispatch(setMapStyle(isSatellite ? 'street' : 'satellite'))
        }
      />
      <View style={tw`w-6 h-px bg-border`} />
      {isLocating ? (
        <View style={tw`w-11 h-11 items-center justify-center`}>
          <Spinner color="foreground" />
        </View>
      ) : (
        <IconButton
          icon="crosshairs-gps"
          label="Show my location"
          onPress={() => onLocate()}
        />
      )}
    </View>
  );
}
