import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { View, type FlatList } from 'react-native';
import { OWN_USER_KEY, useOwnUser } from '../../api/me';
import type { Spot } from '../../api/spotDetail';
import { useUserId } from '../../auth/AuthContext';
import { AppText } from '../../components/AppText';
import { ErrorState } from '../../components/ErrorState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScrollableState } from '../../components/ScrollableState';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { useTheme } from '../../styles/useTheme';
import { Feed } from './components/Feed';
import {
  ProfileHeader,
  ProfileHeaderSkeleton,
} from './components/ProfileHeader';
import { UserSpotGrid } from './components/UserSpotGrid';
import type { ProfileListProps } from './components/profileList';

const SECTIONS = ['Spots', 'Feed'] as const;

function TitleRow({ handle }: { handle: string | undefined }): ReactElement {
  const { tw } = useTheme();
  const navigation = useNavigation();
  return (
    <View style={tw`flex-row items-center -mr-2.5`}>
      <AppText
        role="heading"
        variant="heading"
        numberOfLines={1}
        style={tw`flex-1`}
      >
        {handle ? `@${handle}` : 'Profile'}
      </AppText>
      <IconButton
        icon="cog-outline"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

export function OwnProfileScreen(): ReactElement {
  const { tw } = useTheme();
  const userId = useUserId();
  const userQuery = useOwnUser();
  const { data: user, error, isFetching, refetch } = userQuery;
  const listRef = useRef<FlatList<Spot>>(null);
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('Spots');
  const [headerHeight, setHeaderHeight] = useState(Infinity);
  const [isHeaderScrolledAway, setIsHeaderScrolledAway] = useState(false);
  useScrollToTop(listRef);
  useRefreshOnFocus(OWN_USER_KEY);

  const sectionControl = (
    <SegmentedControl
      labels={SECTIONS}
      selectedLabel={section}
      onSelect={nextSection => {
        listRef.current?.scrollToOffset({ offset: 0, animated: false });
        setIsHeaderScrolledAway(false);
        setSection(nextSection);
      }}
    />
  );

  const listProps: ProfileListProps = {
    ref: listRef,
    headerQuery: userQuery,
    onScroll: event =>
      setIsHeaderScrolledAway(event.nativeEvent.contentOffset.y > headerHeight),
    ListHeaderComponent: (
      <>
        <View
          onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}
        >
          {user ? <ProfileHeader user={user} /> : <ProfileHeaderSkeleton />}
        </View>
        <View
          style={tw.style('px-5 pb-4', isHeaderScrolledAway && 'opacity-0')}
        >
          {sectionControl}
        </View>
      </>
    ),
  };

  function renderSection(): ReactElement {
    if (!user && error && !isFetching) {
      return (
        <ScrollableState>
          <ErrorState error={error} onRetry={refetch} />
        </ScrollableState>
      );
    }
    return section === 'Spots' ? (
      <UserSpotGrid userId={userId} {...listProps} />
    ) : (
      <Feed {...listProps} />
    );
  }

  return (
    <Screen>
      {/* The section control replaces the title once it would scroll out of view. */}
      <View style={tw`justify-center min-h-14 px-5`}>
        {isHeaderScrolledAway ? (
          sectionControl
        ) : (
          <TitleRow handle={user?.handle} />
        )}
      </View>
      {renderSection()}
    </Screen>
  );
}
