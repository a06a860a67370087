import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import type { Spot } from '../../../api/spotDetail';
import { AppText } from '../../../components/AppText';
import { useTheme } from '../../../styles/useTheme';
import { formatAge, formatDayAndTime } from '../../../utils/format';
import { SpotActions } from './SpotActions';
import { SpotAuthorRow } from './SpotAuthorRow';
import { SpotMedia } from './SpotMedia';
import { SpotPlaceRow } from './SpotPlaceRow';

const NOTABLE_POSTING_DELAY_MS = 60 * 60_000;

interface SpotSummaryProps extends Pick<ViewProps, 'onLayout'> {
  spot: Spot;
  isMediaInView: boolean;
  onMediaLayout: ViewProps['onLayout'];
  onCommentsPress(): void;
  onRemoved(): void;
}

function describeSpotTime({ capturedAt, createdAt }: Spot): string {
  const age = formatAge(createdAt, 'long');
  const postingDelayMs = Date.parse(createdAt) - Date.parse(capturedAt);
  return postingDelayMs > NOTABLE_POSTING_DELAY_MS
    ? `${age} · Taken ${formatDayAndTime(new Date(capturedAt))}`
    : age;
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
        subtitle={describeSpotTime(spot)}
        onRemoved={onRemoved}
      />
      <View onLayout={onMediaLayout}>
        <SpotMedia spot={spot} isInView={isMediaInView} />
      </View>
      {spot.caption !== '' && (
        <AppText style={tw`mt-1`}>{spot.caption}</AppText>
      )}
      <SpotPlaceRow spot={spot} />
      <SpotActions spot={spot} onCommentsPress={onCommentsPress} />
    </View>
  );
}
