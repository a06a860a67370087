import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { User } from '../../../api/users';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { useFollow } from '../../../hooks/useFollow';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useTheme } from '../../../styles/useTheme';
import { formatCount } from '../../../utils/format';
import type { RootNavigation } from '../../../utils/routes';

export function ProfileCounts({ user }: { user: User }): ReactElement {
  const { tw } = useTheme();
  const hasLargeText = useHasLargeText();
  const navigation = useNavigation<RootNavigation>();
  const { followerCount } = useFollow(user);
  const userId = user.id;

  const entries = [
    {
      label: user.spotCount === 1 ? 'Spot' : 'Spots',
      count: user.spotCount,
      onPress: () => navigation.push('UserSpots', { userId }),
    },
    {
      label: followerCount === 1 ? 'Follower' : 'Followers',
      count: followerCount,
      onPress: () =>
        navigation.push('FollowList', { userId, kind: 'followers' }),
    },
    {
      label: 'Following',
      count: user.followingCount,
      onPress: () =>
        navigation.push('FollowList', { userId, kind: 'following' }),
    },
  ];

  return (
    <View style={tw`flex-1 flex-row flex-wrap justify-around`}>
      {entries.map(({ label, count, onPress }) => (
        <Touchable
          key={label}
          aria-label={`${formatCount(count)} ${label.toLowerCase()}`}
          onPress={onPress}
          style={tw.style(
            'min-w-11 px-1 py-1.5',
            hasLargeText
              ? 'w-full flex-row flex-wrap items-baseline gap-x-2'
              : 'items-center',
          )}
        >
          <AppText variant="heading">{formatCount(count)}</AppText>
          <AppText variant="caption" color="foreground-muted">
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}
