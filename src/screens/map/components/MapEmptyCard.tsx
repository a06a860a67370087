import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useOpenTab } from '../../../hooks/useOpenTab';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectTimeFilter } from '../../../store/preferences';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useTheme } from '../../../styles/useTheme';

const MESSAGE = 'No spots here in this time range.';

interface MapEmptyCardProps {
  isWholeWorld: boolean;
  onZoomOut(): void;
}

export function MapEmptyCard({
  isWholeWorld,
  onZoomOut,
}: MapEmptyCardProps): ReactElement {
  const { tw } = useTheme();
  const hasLargeText = useHasLargeText();
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();
  const isFiltered = useAppSelector(
    state => state.preferences.timeFilter.name !== 'all',
  );
  useAnnouncement(MESSAGE);

  function chooseAction(): { label: string; onPress(): void } {
    if (isFiltered) {
      return {
        label: 'Show all time',
        onPress: () => dispatch(selectTimeFilter('all')),
      };
    }
    return isWholeWorld
      ? { label: 'Post a spot', onPress: () => openTab({ screen: 'Camera' }) }
      : { label: 'Zoom out', onPress: () => onZoomOut() };
  }

  return (
    <View style={tw`shrink max-w-full rounded-media map-control`}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={tw`items-center gap-3 px-6 py-5`}
      >
        {!hasLargeText && (
          <View
            style={tw`w-11 h-11 items-center justify-center rounded-full bg-accent-surface`}
          >
            <Icon name="map-marker-off-outline" color="accent-foreground" />
          </View>
        )}
        <AppText weight="semibold" style={tw`text-center`}>
          {MESSAGE}
        </AppText>
        <Button variant="secondary" size="pill" {...chooseAction()} />
      </ScrollView>
    </View>
  );
}
