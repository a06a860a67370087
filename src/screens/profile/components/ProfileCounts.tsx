import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { User } from '../../../api/users';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { useFollow } from '../../../hooks/useFollow';
import { useTheme } from '../../../styles/useTheme';
import { formatCount, formatQuantity } from '../../../utils/format';
import type { RootNavigation } from '../../../utils/routes';

export function ProfileCounts({ user }: { user: User }): ReactElement {
  const { tw } = useTheme();
  const navigation = useNavigation<RootNavigation>();
  const { followerCount } = useFollow(user);
  const userId = user.id;

  const entries = [
    {
      label: 'Spots',
      count: user.spotCount,
      description: formatQuantity(user.spotCount, 'spot'),
      onPress: () => navigation.push('UserSpots', { userId }),
    },
    {
      label: 'Followers',
      count: followerCount,
      description: formatQuantity(followerCount, 'follower'),
      onPress: () =>
        navigation.push('FollowList', { userId, kind: 'followers' }),
    },
    {
      label: 'Following',
      count: user.followingCount,
      description: `${user.followingCount.toLocaleString('en-US')} following`,
      onPress: () =>
        navigation.push('FollowList', { userId, kind: 'following' }),
    },
  ];

  return (
    <View style={tw`flex-1 flex-row flex-wrap justify-around`}>
      {entries.map(({ label, count, description, onPress }) => (
        <Touchable
          key={label}
          aria-label={description}
          onPress={onPress}
          style={tw`min-w-11 items-center px-1 py-1.5`}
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
