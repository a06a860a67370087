import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import type { MapService } from '../../device/map';
import { MapMarker } from './MapMarker';
import { MapView } from './MapView';

export function createMap(accessToken: string | undefined): MapService {
  if (accessToken !== undefined) {
    setAccessToken(accessToken);
    // Android creates a map view for this call, which crashes without a token.
    setTelemetryEnabled(false);
  }
  return {
    isConfigured: accessToken !== undefined,
    View: MapView,
    Marker: MapMarker,
  };
}
