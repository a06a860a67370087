import { useCallback, useState, type ReactElement } from 'react';
import type { ViewToken } from 'react-native';
import { useFeed } from '../../../api/feed';
import { FEED_KEY } from '../../../api/queryKeys';
import type { Spot } from '../../../api/spotDetail';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { useOpenSpot } from '../../../hooks/useOpenSpot';
import { useOpenTab } from '../../../hooks/useOpenTab';
import { useRefreshOnFocus } from '../../../hooks/useRefreshOnFocus';
import { SpotCard } from '../../spot/components/SpotCard';
import { SpotSkeleton } from '../../spot/components/SpotSkeleton';
import type { ProfileListProps } from './profileList';

/** Relative to the viewport, because a card with large text can be more than twice its height. */
const VIEWABILITY = { viewAreaCoveragePercentThreshold: 30 };

/** Each mounted card loads its full photo, so few are mounted beyond the screen. */
const RENDER_WINDOW = { initialNumToRender: 3, windowSize: 5 };

export function Feed(listProps: ProfileListProps): ReactElement {
  const query = useFeed();
  const openSpot = useOpenSpot();
  const openTab = useOpenTab();
  const [playingSpotId, setPlayingSpotId] = useState<string>();
  useRefreshOnFocus(FEED_KEY);

  const selectPlayingSpot = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<Spot>[] }) =>
      setPlayingSpotId(
        viewableItems.find(({ item }) => item.mediaType === 'video')?.key,
      ),
    [],
  );

  return (
    <PagedList
      query={query}
      renderItem={({ item }) => (
        <SpotCard
          spot={item}
          isInView={item.id === playingSpotId}
          onOpen={openSpot}
        />
      )}
      viewabilityConfig={VIEWABILITY}
      onViewableItemsChanged={selectPlayingSpot}
      skeleton={<SpotSkeleton />}
      empty={
        <EmptyState
          isBelowTallHeader
          icon="account-multiple-outline"
          title="Follow people to see their spots."
          action={{
            label: 'Find people',
            onPress: () => openTab({ screen: 'Search' }),
          }}
        />
      }
      {...RENDER_WINDOW}
      {...listProps}
    />
  );
}
