import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import type { Spot } from '../../../api/spotDetail';
import { AppText } from '../../../components/AppText';
import { useTheme } from '../../../styles/useTheme';
import { formatAge } from '../../../utils/format';
import { SpotActions } from './SpotActions';
import { SpotAuthorRow } from './SpotAuthorRow';
import { SpotMedia } from './SpotMedia';
import { SpotPlaceRow } from './SpotPlaceRow';

interface SpotSummaryProps extends Pick<ViewProps, 'onLayout'> {
  spot: Spot;
  isMediaInView: boolean;
  onMediaLayout: ViewProps['onLayout'];
  onCommentsPress(): void;
  onRemoved(): void;
}

/** Everything above the comments. */
export function SpotSummary({
  spot,
  isMediaInView,
  onMediaLayout,
  onCommentsPress,
  onRemoved,
  onLayout,
}: SpotSummaryProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View onLayout={onLayout} style={tw`gap-2 px-4 pb-2`}>
      <SpotAuthorRow
        spot={spot}
        subtitle={formatAge(spot.createdAt, 'long')}
        onRemoved={onRemoved}
      />
      <View onLayout={onMediaLayout}>
        <SpotMedia spot={spot} isPlaying={isMediaInView} />
      </View>
      {spot.caption !== '' && (
        <AppText style={tw`mt-1`}>{spot.caption}</AppText>
      )}
      <SpotPlaceRow spot={spot} />
      <SpotActions spot={spot} onCommentsPress={onCommentsPress} />
    </View>
  );
}
