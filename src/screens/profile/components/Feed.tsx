import { useMemo, type ReactElement } from 'react';
import { listItems } from '../../../api/cacheUpdates';
import { useFeed } from '../../../api/feed';
import { FEED_KEY } from '../../../api/queryKeys';
import type { Spot } from '../../../api/spotDetail';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useOpenSpot } from '../../../hooks/useOpenSpot';
import { useOpenTab } from '../../../hooks/useOpenTab';
import { useRefreshOnFocus } from '../../../hooks/useRefreshOnFocus';
import { useVisibleIds } from '../../../hooks/useVisibleIds';
import { SpotCard } from '../../spot/components/SpotCard';
import { SpotSkeleton } from '../../spot/components/SpotSkeleton';
import type { ProfileListProps } from './profileList';

/** Relative to the viewport, because a card with large text can be more than twice its height. */
const VIEWABILITY = { viewAreaCoveragePercentThreshold: 30 };

/**
 * The cards that a fling passes load neither a photo nor a video. The list's own `minimumViewTime`
 * reports no items if the data changes meanwhile, which would restart the video.
 */
const SETTLE_DELAY_MS = 150;

/** A card is about one screen high, so the defaults would mount twenty. */
const RENDER_WINDOW = { initialNumToRender: 3, windowSize: 9 };

export function Feed(listProps: ProfileListProps): ReactElement {
  const query = useFeed();
  const spots = useMemo(() => listItems(query.data), [query.data]);
  const { visibleIds, onViewableItemsChanged } = useVisibleIds();
  const settledIds = useDebouncedValue(visibleIds, SETTLE_DELAY_MS);
  const openSpot = useOpenSpot();
  const openTab = useOpenTab();
  useRefreshOnFocus(FEED_KEY);

  const isVisible = (spot: Spot): boolean => settledIds.includes(spot.id);
  const playingSpot = spots.find(
    spot => spot.mediaType === 'video' && isVisible(spot),
  );

  /** On a small screen, the profile header leaves too little of the first card to count as visible. */
  function isNearViewport(index: number): boolean {
    return index === 0 || spots.slice(index - 1, index + 2).some(isVisible);
  }

  return (
    <PagedList
      query={query}
      renderItem={({ item, index }) => (
        <SpotCard
          spot={item}
          isPlaying={item === playingSpot}
          isThumbnailOnly={!isNearViewport(index)}
          onOpen={openSpot}
        />
      )}
      viewabilityConfig={VIEWABILITY}
      onViewableItemsChanged={onViewableItemsChanged}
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
