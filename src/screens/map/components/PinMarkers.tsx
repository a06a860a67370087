import { useCallback, useLayoutEffect, useRef, type ReactElement } from 'react';
import type { Pin } from '../../../api/pins';
import type { Cluster } from '../../../utils/clustering';
import { PinMarker } from './PinMarker';

interface PinMarkersProps {
  clusters: Cluster<Pin>[];
  onPress(cluster: Cluster<Pin>): void;
}

export function PinMarkers(props: PinMarkersProps): ReactElement[] {
  // The markers share one callback that never changes, so it reads the props through a ref.
  const propsRef = useRef(props);
  useLayoutEffect(() => {
    propsRef.current = props;
  });

  const handlePress = useCallback((spotId: string) => {
    const { clusters, onPress } = propsRef.current;
    const cluster = clusters.find(([newestPin]) => newestPin.id === spotId);
    if (cluster) {
      onPress(cluster);
    }
  }, []);

  // A stable order keeps React from moving marker views, which the native map would recreate.
  const sortedClusters = [...props.clusters].sort(([a], [b]) => b.lat - a.lat);

  return sortedClusters.map(cluster => {
    const [{ id, lat, lng, mediaType, thumbUrl }] = cluster;
    return (
      <PinMarker
        key={id}
        {...{ id, lat, lng, mediaType, thumbUrl }}
        spotCount={cluster.length}
        onPress={handlePress}
      />
    );
  });
}
