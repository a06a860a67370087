import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOwnUser } from '../../api/me';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { useTheme } from '../../styles/useTheme';
import { EditProfileForm } from './form/EditProfileForm';

function FormSkeleton(): ReactElement {
  const { tw } = useTheme();
  return (
    <Skeleton>
      <View style={tw`gap-10 px-5 pt-2`}>
        <SkeletonBlock style={tw`self-center w-24 h-24 rounded-[32px]`} />
        <SkeletonBlock style={tw`h-13 rounded-control`} />
        <SkeletonBlock style={tw`h-13 rounded-control`} />
        <SkeletonBlock style={tw`h-24 rounded-control`} />
      </View>
    </Skeleton>
  );
}

export function EditProfileScreen(): ReactElement {
  const query = useOwnUser();
  return (
    <Screen>
      <ScreenHeader title="Edit profile" />
      {query.data ? (
        <EditProfileForm user={query.data} />
      ) : query.isFetching ? (
        <FormSkeleton />
      ) : (
        <ErrorState error={query.error} onRetry={query.refetch} />
      )}
    </Screen>
  );
}
