import { MarkerView } from '@rnmapbox/maps';
import type { ReactElement } from 'react';
import type { MapMarkerProps } from '../../device/map';

const ANCHOR_POINTS = {
  bottom: { x: 0.5, y: 1 },
  center: { x: 0.5, y: 0.5 },
};

export function MapMarker({
  coordinate,
  anchor,
  children,
}: MapMarkerProps): ReactElement {
  return (
    <MarkerView
      allowOverlap
      anchor={ANCHOR_POINTS[anchor]}
      coordinate={[coordinate.lng, coordinate.lat]}
    >
      {children}
    </MarkerView>
  );
}
