import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../styles/useTheme';
import { Skeleton, SkeletonBlock } from './Skeleton';

interface RowsSkeletonProps {
  rowCount?: number;
  avatarSize?: number;
}

/** Rows of an avatar and two lines: people, comments and notifications. */
export function RowsSkeleton({
  rowCount = 6,
  avatarSize = 48,
}: RowsSkeletonProps): ReactElement {
  const { tw } = useTheme();
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={tw`flex-row items-center gap-3 px-5 py-2.5`}>
          <SkeletonBlock
            style={[
              tw`rounded-full`,
              { width: avatarSize, height: avatarSize },
            ]}
          />
          <View style={tw`flex-1 gap-2`}>
            <SkeletonBlock
              style={tw.style('h-3.5', index % 2 ? 'w-1/2' : 'w-2/3')}
            />
            <SkeletonBlock style={tw`w-1/3 h-3`} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}
