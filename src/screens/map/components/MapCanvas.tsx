import { useState, type ReactElement, type ReactNode } from 'react';
import { FocusedStatusBar } from '../../../components/FocusedStatusBar';
import { useDevice } from '../../../device/DeviceContext';
import type { MapViewProps } from '../../../device/map';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { useAppSelector } from '../../../store/hooks';
import { useTheme } from '../../../styles/useTheme';
import type { MapCameraControls } from '../hooks/useMapCamera';

/** Below this zoom the status bar lies over the dark sky around the globe. */
const MAX_SPACE_ZOOM = 2.8;

interface MapCanvasProps extends Pick<
  MapViewProps,
  'onLoad' | 'onLoadError' | 'onMoveEnd' | 'onMoveStart'
> {
  camera: MapCameraControls;
  /** The markers. */
  children: ReactNode;
}

export function MapCanvas({
  camera,
  ...viewProps
}: MapCanvasProps): ReactElement {
  const { map } = useDevice();
  const { colorScheme } = useTheme();
  const bottomInset = useBottomInset();
  const mapStyle = useAppSelector(state => state.preferences.mapStyle);
  const [initialCamera] = useState(camera.getCamera);
  const isOverSpace = useAppSelector(
    state => (state.preferences.camera?.zoom ?? 0) < MAX_SPACE_ZOOM,
  );

  return (
    <>
      <FocusedStatusBar
        isOverDarkContent={
          isOverSpace || mapStyle === 'satellite' || colorScheme === 'dark'
        }
      />
      <map.View
        ref={camera.mapRef}
        initialCamera={initialCamera}
        mapStyle={mapStyle}
        colorScheme={colorScheme}
        attributionInset={bottomInset + 4}
        {...viewProps}
      />
    </>
  );
}
