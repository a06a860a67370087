import type { ReactElement } from 'react';
import { View } from 'react-native';
import { OwnUserScreen } from '../../components/OwnUserScreen';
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
  return (
    <OwnUserScreen
      title="Edit profile"
      skeleton={<FormSkeleton />}
      renderContent={user => <EditProfileForm user={user} />}
    />
  );
}
