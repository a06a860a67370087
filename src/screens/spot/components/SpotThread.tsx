import type { UseQueryResult } from '@tanstack/react-query';
import { useRef, useState, type ReactElement } from 'react';
import { View, type FlatList, type TextInput } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useComments, type Comment } from '../../../api/comments';
import type { Spot } from '../../../api/spotDetail';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PagedList } from '../../../components/PagedList';
import { RowsSkeleton } from '../../../components/RowsSkeleton';
import { useTheme } from '../../../styles/useTheme';
import { CommentComposer } from './CommentComposer';
import { CommentRow } from './CommentRow';
import { SpotSummary } from './SpotSummary';

/** The part of the summary that stays in view above the comments: the action row. */
const ACTION_ROW_HEIGHT = 64;

interface SpotThreadProps {
  spot: Spot;
  spotQuery: UseQueryResult;
  onRemoved(): void;
}

/** A spot, its comments and the comment field. The parent keeps it above the keyboard. */
export function SpotThread({
  spot,
  spotQuery,
  onRemoved,
}: SpotThreadProps): ReactElement {
  const { tw } = useTheme();
  const isMotionReduced = useReducedMotion();
  const commentsQuery = useComments(spot.id);
  const listRef = useRef<FlatList<Comment>>(null);
  const inputRef = useRef<TextInput>(null);
  const [summaryHeight, setSummaryHeight] = useState(0);
  const [mediaBottom, setMediaBottom] = useState(Infinity);
  const [isMediaInView, setIsMediaInView] = useState(true);

  function scrollToComments(): void {
    listRef.current?.scrollToOffset({
      offset: summaryHeight - ACTION_ROW_HEIGHT,
      animated: !isMotionReduced,
    });
  }

  return (
    <>
      <PagedList
        ref={listRef}
        query={commentsQuery}
        headerQuery={spotQuery}
        onScroll={({ nativeEvent }) =>
          setIsMediaInView(nativeEvent.contentOffset.y < mediaBottom)
        }
        ListHeaderComponent={
          <SpotSummary
            spot={spot}
            isMediaInView={isMediaInView}
            onMediaLayout={({ nativeEvent: { layout } }) =>
              setMediaBottom(layout.y + layout.height)
            }
            onCommentsPress={() => {
              scrollToComments();
              inputRef.current?.focus();
            }}
            onRemoved={onRemoved}
            onLayout={event =>
              setSummaryHeight(event.nativeEvent.layout.height)
            }
          />
        }
        renderItem={({ item }) => (
          <CommentRow comment={item} spotAuthorId={spot.authorId} />
        )}
        skeleton={<RowsSkeleton rowCount={2} avatarSize={32} />}
        empty={
          <View
            style={tw`flex-row items-center justify-center gap-2 px-4 py-3`}
          >
            <Icon name="comment-outline" size={20} color="foreground-muted" />
            <AppText color="foreground-muted" style={tw`shrink`}>
              {/* The count includes comments that are hidden from the viewer. */}
              {spot.commentCount > 0
                ? 'No comments to show.'
                : 'No comments yet. Be the first.'}
            </AppText>
          </View>
        }
        style={tw`flex-1`}
        contentContainerStyle={tw`pb-2`}
      />
      <CommentComposer
        spotId={spot.id}
        inputRef={inputRef}
        onSent={scrollToComments}
      />
    </>
  );
}
