import type { ReactElement } from 'react';
import { View } from 'react-native';
import { buildUserListKey } from '../../../api/queryKeys';
import { useUserSpots } from '../../../api/users';
import { useUserId } from '../../../auth/AuthContext';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import {
  SPOT_GRID_COLUMN_COUNT,
  SpotGridCell,
} from '../../../components/SpotGridCell';
import { useOpenSpot } from '../../../hooks/useOpenSpot';
import { useOpenTab } from '../../../hooks/useOpenTab';
import { useRefreshOnFocus } from '../../../hooks/useRefreshOnFocus';
import { useTheme } from '../../../styles/useTheme';
import type { ProfileListProps } from './profileList';

const SKELETON_CELL_COUNT = 9;

function GridSkeleton(): ReactElement {
  const { tw } = useTheme();
  return (
    <Skeleton>
      <View style={tw`flex-row flex-wrap px-2.5`}>
        {Array.from({ length: SKELETON_CELL_COUNT }, (_, index) => (
          <View key={index} style={tw`w-1/3 p-0.5`}>
            <SkeletonBlock style={tw`aspect-4/5 rounded-cell`} />
          </View>
        ))}
      </View>
    </Skeleton>
  );
}

export function UserSpotGrid({
  userId,
  ...listProps
}: { userId: string } & ProfileListProps): ReactElement {
  const { tw } = useTheme();
  const query = useUserSpots(userId);
  const openSpot = useOpenSpot();
  const openTab = useOpenTab();
  const isViewer = userId === useUserId();
  const hasHeader = Boolean(listProps.ListHeaderComponent);
  useRefreshOnFocus(buildUserListKey(userId, 'spots'));

  return (
    <PagedList
      query={query}
      numColumns={SPOT_GRID_COLUMN_COUNT}
      columnWrapperStyle={tw`px-2.5`}
      renderItem={({ item }) => <SpotGridCell spot={item} onPress={openSpot} />}
      skeleton={<GridSkeleton />}
      empty={
        isViewer ? (
          <EmptyState
            isBelowTallHeader={hasHeader}
            icon="camera-outline"
            title="Your spots will show here."
            action={{
              label: 'Take your first',
              onPress: () => openTab({ screen: 'Camera' }),
            }}
          />
        ) : (
          <EmptyState
            isBelowTallHeader={hasHeader}
            icon="map-marker-outline"
            title="No spots yet."
            description="Their followers see new ones in the feed."
          />
        )
      }
      {...listProps}
    />
  );
}
