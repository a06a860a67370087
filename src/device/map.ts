import type { ComponentType, ReactElement, ReactNode, Ref } from 'react';
import type { Bounds, Coordinate, MapCamera } from '../utils/geo';

export type MapStyle = 'street' | 'satellite';

export interface MapViewport extends MapCamera {
  /** As the renderer reports them: longitudes may be unwrapped or swapped near 180°. */
  bounds: Bounds;
}

export interface MapController {
  moveCamera(camera: MapCamera, durationMs: number): void;
}

/** A north-up, untilted globe with 512 pt tiles that fills its parent. */
export interface MapViewProps {
  ref?: Ref<MapController>;
  initialCamera: MapCamera;
  mapStyle: MapStyle;
  colorScheme: 'light' | 'dark';
  /** Distance in points from the bottom edge to the logo and the attribution. */
  attributionInset: number;
  /** Called when a gesture or an animation starts to move the camera. */
  onMoveStart(): void;
  /** Called after the first layout and whenever the camera comes to rest, even without tiles. */
  onMoveEnd(viewport: MapViewport): void;
  onLoadError(): void;
  /** Called when the style and every visible tile have loaded. */
  onLoad(): void;
  children?: ReactNode;
}

export interface MapMarkerProps {
  coordinate: Coordinate;
  /** The point of the child that lies on `coordinate`. */
  anchor: 'bottom' | 'center';
  children: ReactElement;
}

export interface MapService {
  /** False when the build has no access token; `View` must not be rendered then. */
  isConfigured: boolean;
  View: ComponentType<MapViewProps>;
  Marker: ComponentType<MapMarkerProps>;
}
