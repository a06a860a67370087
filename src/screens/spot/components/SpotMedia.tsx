import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Spot } from '../../../api/spotDetail';
import { StatusPill } from '../../../components/StatusPill';
import { useTheme } from '../../../styles/useTheme';
import { MediaImage } from './MediaImage';
import { SpotPhoto } from './SpotPhoto';
import { SpotVideo } from './SpotVideo';

const MIN_ASPECT_RATIO = 4 / 5;
const MAX_ASPECT_RATIO = 16 / 9;

export interface SpotMediaProps {
  spot: Spot;
  /** Applies to a video. A screen passes true for at most one. */
  isPlaying: boolean;
  /** Applies to a photo. */
  isThumbnailOnly?: boolean;
}

/** Reserves the media's space, and shows the thumbnail until the full file arrives. */
export function SpotMedia({
  spot,
  isPlaying,
  isThumbnailOnly = false,
}: SpotMediaProps): ReactElement {
  const { tw } = useTheme();
  const [hasFailed, setHasFailed] = useState(false);
  const aspectRatio = Math.min(
    MAX_ASPECT_RATIO,
    Math.max(MIN_ASPECT_RATIO, spot.width / spot.height),
  );

  function renderFullMedia(): ReactElement {
    const onError = (): void => setHasFailed(true);
    if (hasFailed) {
      return (
        <StatusPill
          text={`Couldn't load the ${spot.mediaType}`}
          onRetry={() => setHasFailed(false)}
        />
      );
    }
    return spot.mediaType === 'video' ? (
      <SpotVideo spot={spot} isPlaying={isPlaying} onError={onError} />
    ) : (
      <SpotPhoto
        spot={spot}
        isThumbnailOnly={isThumbnailOnly}
        onError={onError}
      />
    );
  }

  return (
    <View
      testID="spot-media"
      style={[
        tw`justify-center overflow-hidden rounded-media bg-surface-secondary`,
        { aspectRatio },
      ]}
    >
      <MediaImage uri={spot.thumbUrl} />
      {renderFullMedia()}
    </View>
  );
}
