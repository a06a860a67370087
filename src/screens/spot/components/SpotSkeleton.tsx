import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { useTheme } from '../../../styles/useTheme';

export function SpotSkeleton(): ReactElement {
  const { tw } = useTheme();
  return (
    <Skeleton>
      <View style={tw`gap-2.5 px-4`}>
        <View style={tw`flex-row items-center gap-2.5`}>
          <SkeletonBlock style={tw`w-10 h-10 rounded-full`} />
          <View style={tw`gap-1.5`}>
            <SkeletonBlock style={tw`w-28 h-3.5`} />
            <SkeletonBlock style={tw`w-20 h-3`} />
          </View>
        </View>
        <SkeletonBlock style={tw`aspect-square rounded-media`} />
        <SkeletonBlock style={tw`w-3/4 h-4 my-1`} />
        <View style={tw`flex-row gap-2`}>
          <SkeletonBlock style={tw`w-16 h-11 rounded-full`} />
          <SkeletonBlock style={tw`w-16 h-11 rounded-full`} />
          <SkeletonBlock style={tw`w-16 h-11 rounded-full`} />
        </View>
      </View>
    </Skeleton>
  );
}
