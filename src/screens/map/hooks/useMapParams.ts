import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useAppStore } from '../../../store/hooks';
import { selectTimeFilter } from '../../../store/preferences';
import type { MapFocus, TabParams } from '../../../utils/routes';
import { containsTime, resolveTimeRange } from '../../../utils/timeFilter';
import type { MapCameraControls } from './useMapCamera';
import { useOwnSpotsFraming } from './useOwnSpotsFraming';

export interface MapScope {
  ownSpotsOnly: boolean;
  showEveryone(): void;
}

/** Carries out each route parameter once and clears it, so that returning to the tab repeats nothing. */
export function useMapParams(
  params: TabParams['Map'],
  camera: MapCameraControls,
  onFocus: () => void,
): MapScope {
  const navigation = useNavigation<NavigationProp<TabParams, 'Map'>>();
  const store = useAppStore();
  const { frameOwnSpots, cancelFraming } = useOwnSpotsFraming(camera);
  const [ownSpotsOnly, setOwnSpotsOnly] = useState(false);

  function showEveryone(): void {
    cancelFraming();
    setOwnSpotsOnly(false);
  }

  const showSpot = useEffectEvent((focus: MapFocus) => {
    const { timeFilter } = store.getState().preferences;
    if (!containsTime(resolveTimeRange(timeFilter), focus.createdAt)) {
      store.dispatch(selectTimeFilter('all'));
    }
    showEveryone();
    camera.showStreetsAt(focus);
    onFocus();
  });

  const showOwnSpots = useEffectEvent(() => {
    store.dispatch(selectTimeFilter('all'));
    setOwnSpotsOnly(true);
    frameOwnSpots();
  });

  useEffect(() => {
    if (params?.focus) {
      showSpot(params.focus);
      navigation.setParams({ focus: undefined });
    } else if (params?.ownSpotsOnly) {
      showOwnSpots();
      navigation.setParams({ ownSpotsOnly: undefined });
    }
  }, [navigation, params]);

  return { ownSpotsOnly, showEveryone };
}
