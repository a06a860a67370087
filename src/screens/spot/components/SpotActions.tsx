import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { describeError } from '../../../api/errorMessages';
import { useReaction } from '../../../api/reactions';
import type { Spot } from '../../../api/spotDetail';
import { useToast } from '../../../components/Toast';
import { useDevice } from '../../../device/DeviceContext';
import { useTheme } from '../../../styles/useTheme';
import { formatCompactQuantity, formatCount } from '../../../utils/format';
import { ActionPill } from './ActionPill';

/** In a narrower window or beside longer counts, Share is an icon and the counts fill the rest of the row. */
const SHARE_LABEL_MIN_WIDTH = 375;
const SHARE_LABEL_MAX_COUNT_LENGTH = 6;

interface SpotActionsProps {
  spot: Spot;
  onCommentsPress(): void;
}

export function SpotActions({
  spot,
  onCommentsPress,
}: SpotActionsProps): ReactElement {
  const { tw } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const { share } = useDevice();
  const showToast = useToast();
  const { likeCount, dislikeCount, viewerReaction, toggleReaction } =
    useReaction(spot, error => showToast(describeError(error)));
  const isLiked = viewerReaction === 'like';
  const isDisliked = viewerReaction === 'dislike';
  const counts = [likeCount, dislikeCount, spot.commentCount];
  const hasShareLabel =
    width / fontScale >= SHARE_LABEL_MIN_WIDTH &&
    counts.join('').length <= SHARE_LABEL_MAX_COUNT_LENGTH;
  const countStyle = !hasShareLabel && tw`grow gap-1 px-1`;

  function shareSpot(): void {
    share
      .shareUrl(spot.shareUrl)
      .catch(() => showToast("Couldn't open the share sheet."));
  }

  return (
    <View style={tw`flex-row flex-wrap gap-2`}>
      <ActionPill
        aria-label={`${isLiked ? 'Remove like' : 'Like'}, ${formatCompactQuantity(likeCount, 'like')}`}
        icon={isLiked ? 'thumb-up' : 'thumb-up-outline'}
        text={formatCount(likeCount)}
        isActive={isLiked}
        onPress={() => toggleReaction('like')}
        style={countStyle}
      />
      <ActionPill
        aria-label={`${isDisliked ? 'Remove dislike' : 'Dislike'}, ${formatCompactQuantity(dislikeCount, 'dislike')}`}
        icon={isDisliked ? 'thumb-down' : 'thumb-down-outline'}
        text={formatCount(dislikeCount)}
        isActive={isDisliked}
        onPress={() => toggleReaction('dislike')}
        style={countStyle}
      />
      <ActionPill
        aria-label={`Comment, ${formatCompactQuantity(spot.commentCount, 'comment')}`}
        icon="comment-outline"
        text={formatCount(spot.commentCount)}
        onPress={() => onCommentsPress()}
        style={countStyle}
      />
      <ActionPill
        aria-label="Share"
        icon="share-variant-outline"
        text={hasShareLabel ? 'Share' : undefined}
        onPress={shareSpot}
        style={tw`ml-auto`}
      />
    </View>
  );
}
