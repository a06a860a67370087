import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { User } from '../../../api/users';
import { useUserId } from '../../../auth/AuthContext';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { FollowButton } from '../../../components/FollowButton';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { useTheme } from '../../../styles/useTheme';
import { OwnProfileActions } from './OwnProfileActions';
import { ProfileCounts } from './ProfileCounts';

export function ProfileHeader({ user }: { user: User }): ReactElement {
  const { tw } = useTheme();
  const isViewer = user.id === useUserId();
  return (
    <View style={tw`gap-3 px-5 pt-1 pb-3.5`}>
      <View style={tw`flex-row items-center gap-3`}>
        <Avatar
          photoUrl={user.photoUrl}
          name={user.displayName}
          size={76}
          shape="square"
        />
        <ProfileCounts user={user} />
      </View>
      <View style={tw`gap-0.5`}>
        <AppText variant="subheading">{user.displayName}</AppText>
        {user.bio !== '' && (
          <AppText color="foreground-muted">{user.bio}</AppText>
        )}
      </View>
      {isViewer ? (
        <OwnProfileActions />
      ) : (
        <FollowButton user={user} size="medium" followingLabel="Unfollow" />
      )}
    </View>
  );
}

export function ProfileHeaderSkeleton(): ReactElement {
  const { tw } = useTheme();
  return (
    <Skeleton>
      <View style={tw`gap-3 px-5 pt-1 pb-3.5`}>
        <View style={tw`flex-row items-center justify-between pr-3`}>
          <SkeletonBlock style={tw`w-19 h-19 rounded-[26px]`} />
          <SkeletonBlock style={tw`w-14 h-10`} />
          <SkeletonBlock style={tw`w-14 h-10`} />
          <SkeletonBlock style={tw`w-14 h-10`} />
        </View>
        <SkeletonBlock style={tw`w-1/3 h-4.5`} />
        <SkeletonBlock style={tw`w-2/3 h-4`} />
        <SkeletonBlock style={tw`h-11 rounded-control`} />
      </View>
    </Skeleton>
  );
}
