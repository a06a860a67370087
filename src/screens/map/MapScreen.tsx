import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Pin } from '../../api/pins';
import { useDevice } from '../../device/DeviceContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectTimeFilter } from '../../store/preferences';
import { useTheme } from '../../styles/useTheme';
import { usePendingUploads } from '../../uploads/UploadQueueProvider';
import { containsCoordinate, WORLD_BOUNDS } from '../../utils/bounds';
import { canZoomSeparate, type Cluster } from '../../utils/clustering';
import type { ScreenProps } from '../../utils/routes';
import {
  describeTimeFilter,
  type TimeFilterName,
} from '../../utils/timeFilter';
import { PendingSpotMarkers } from '../uploads/PendingSpotMarkers';
import { UploadQueueCard } from '../uploads/UploadQueueCard';
import { FilterTag } from './components/FilterTag';
import { MapButtons } from './components/MapButtons';
import { MapCanvas } from './components/MapCanvas';
import { MapEmptyCard } from './components/MapEmptyCard';
import { MapModal, type MapModalState } from './components/MapModal';
import { MapOverlay } from './components/MapOverlay';
import { MapStatus } from './components/MapStatus';
import { MapUnavailableCard } from './components/MapUnavailableCard';
import { PinMarkers } from './components/PinMarkers';
import { PositionMarker } from './components/PositionMarker';
import { SpotsInViewButton } from './components/SpotsInViewButton';
import { TimeFilterBar } from './components/TimeFilterBar';
import { useMapCamera } from './hooks/useMapCamera';
import { useMapParams } from './hooks/useMapParams';
import { useMapPins } from './hooks/useMapPins';
import { useOwnPosition } from './hooks/useOwnPosition';
import { useTileStatus } from './hooks/useTileStatus';
import { useViewport } from './hooks/useViewport';

export function MapScreen({ route }: ScreenProps<'Map'>): ReactElement {
  const { map } = useDevice();
  const { tw } = useTheme();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const timeFilter = useAppSelector(state => state.preferences.timeFilter);
  const [modal, setModal] = useState<MapModalState | null>(null);
  const closeModal = () => setModal(null);

  const camera = useMapCamera();
  const scope = useMapParams(route.params, camera, closeModal);
  const viewportState = useViewport();
  const pins = useMapPins(viewportState, scope.ownSpotsOnly);
  const bounds = viewportState.viewport?.bounds;
  const uploadsInView = usePendingUploads().filter(
    upload => bounds && containsCoordinate(bounds, upload),
  );
  const tiles = useTileStatus();
  const { position, isLocating, locate } = useOwnPosition(camera.showStreetsAt);

  // A sheet would cover the next screen, such as one that a link opens.
  useEffect(
    () => navigation.addListener('blur', () => setModal(null)),
    [navigation],
  );

  function openCluster(cluster: Cluster<Pin>): void {
    if (cluster.length === 1) {
      setModal({ name: 'spot', spotId: cluster[0].id });
    } else if (canZoomSeparate(cluster)) {
      camera.zoomInOn(cluster);
    } else {
      const spotIds = new Set(cluster.map(pin => pin.id));
      setModal({ name: 'cluster', spotIds });
    }
  }

  function selectChip(name: TimeFilterName): void {
    if (name === 'custom') {
      setModal({ name: 'dateRange' });
    } else {
      dispatch(selectTimeFilter(name));
    }
  }

  async function showOwnPosition(): Promise<void> {
    if (!(await locate())) {
      setModal({ name: 'locationDenied' });
    }
  }

  function renderCard(): ReactElement | null {
    if (!map.isConfigured) {
      return <MapUnavailableCard />;
    }
    return pins.isEmpty && uploadsInView.length === 0 ? (
      <MapEmptyCard
        isWholeWorld={viewportState.settledBounds === WORLD_BOUNDS}
        onZoomOut={camera.zoomOut}
      />
    ) : null;
  }

  return (
    <View style={tw`flex-1 bg-surface-secondary`}>
      {map.isConfigured && (
        <MapCanvas
          key={tiles.attemptCount}
          camera={camera}
          onMoveStart={viewportState.onMoveStart}
          onMoveEnd={viewportState.onMoveEnd}
          onLoad={tiles.onLoad}
          onLoadError={tiles.onLoadError}
        >
          {position && <PositionMarker position={position} />}
          <PendingSpotMarkers uploads={uploadsInView} />
          <PinMarkers clusters={pins.clusters} onPress={openCluster} />
        </MapCanvas>
      )}
      <MapOverlay
        header={
          <TimeFilterBar
            selectedName={
              modal?.name === 'dateRange' ? 'custom' : timeFilter.name
            }
            onSelect={selectChip}
          />
        }
        notices={
          <>
            {scope.ownSpotsOnly && (
              <FilterTag
                icon="account"
                text="Only your spots"
                clearLabel="Show everyone's spots"
                onClear={scope.showEveryone}
              />
            )}
            {timeFilter.name === 'custom' && (
              <FilterTag
                icon="calendar-range"
                text={describeTimeFilter(timeFilter)}
                clearLabel="Clear dates"
                onClear={() => selectChip('all')}
              />
            )}
            <MapStatus
              pins={pins}
              hasTileError={tiles.hasError}
              onRetryTiles={tiles.retry}
            />
          </>
        }
        buttons={
          map.isConfigured && (
            <MapButtons isLocating={isLocating} onLocate={showOwnPosition} />
          )
        }
        center={renderCard()}
        footer={
          <>
            <SpotsInViewButton
              pins={pins}
              onPress={() => setModal({ name: 'spotsInView' })}
            />
            <UploadQueueCard />
          </>
        }
      />
      {modal && <MapModal modal={modal} pins={pins} onClosed={closeModal} />}
    </View>
  );
}
