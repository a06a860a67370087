import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { useTheme } from '../../../styles/useTheme';
import { MapCard } from './MapCard';

/** Shown in a build that has no access token for the map. */
export function MapUnavailableCard(): ReactElement {
  const { tw } = useTheme();
  return (
    <MapCard icon="map-outline" title="The map isn't available">
      <AppText color="foreground-muted" style={tw`-mt-1.5 text-center`}>
        This version of the app can't draw it. You can still browse and post
        spots.
      </AppText>
    </MapCard>
  );
}
