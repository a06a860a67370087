import { memo } from 'react';
import { View } from 'react-native';
import type { Comment } from '../../../api/comments';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Touchable } from '../../../components/Touchable';
import { useTheme } from '../../../styles/useTheme';
import { formatAge } from '../../../utils/format';
import { useSpotNavigation } from '../hooks/useSpotNavigation';
import { CommentMenu } from './CommentMenu';

interface CommentRowProps {
  comment: Comment;
  spotAuthorId: string;
}

export const CommentRow = memo(function Row({
  comment,
  spotAuthorId,
}: CommentRowProps) {
  const { tw } = useTheme();
  const { openProfile } = useSpotNavigation();
  return (
    <View style={tw`flex-row items-start px-2.5 py-1`}>
      <Touchable
        onPress={() => openProfile(comment.authorId)}
        style={tw`w-11 h-11 items-center justify-center`}
      >
        <View role="img" aria-label={`Profile of @${comment.authorHandle}`}>
          <Avatar
            photoUrl={comment.authorPhotoUrl}
            name={comment.authorDisplayName}
            size={32}
          />
        </View>
      </Touchable>
      <View accessible style={tw`flex-1 pl-1 pt-0.5`}>
        <AppText variant="caption" color="foreground-muted">
          <AppText variant="caption" weight="semibold">
            @{comment.authorHandle}
          </AppText>{' '}
          {formatAge(comment.createdAt, 'short')}
        </AppText>
        <AppText>{comment.text}</AppText>
      </View>
      <CommentMenu comment={comment} spotAuthorId={spotAuthorId} />
    </View>
  );
});
