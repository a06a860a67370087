import { v4 as createUuid } from 'uuid';
import { usePostComment } from '../../../api/comments';
import { describeError } from '../../../api/errorMessages';
import { COMMENT_MAX_LENGTH } from '../../../config/limits';
import { clearSentDraft, setCommentDraft } from '../../../store/commentDrafts';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { findLengthError } from '../../../utils/validation';

interface CommentDraft {
  text: string;
  errorMessage: string | undefined;
  canSend: boolean;
  isSending: boolean;
  setText(text: string): void;
  sendComment(): void;
}

export function useCommentDraft(
  spotId: string,
  onSent: () => void,
): CommentDraft {
  const dispatch = useAppDispatch();
  const text = useAppSelector(state => state.commentDrafts[spotId] ?? '');
  const mutation = usePostComment(spotId);
  const trimmedText = text.trim();
  const lengthError = findLengthError(text, COMMENT_MAX_LENGTH);
  const failedRequest =
    mutation.isError && mutation.variables.text === trimmedText
      ? mutation.variables
      : null;

  async function sendComment(): Promise<void> {
    try {
      // A retry reuses its key, since the failed request may have reached the server.
      await mutation.mutateAsync(
        failedRequest ?? { text: trimmedText, idempotencyKey: createUuid() },
      );
    } catch {
      // `errorMessage` reports the failure.
      return;
    }
    dispatch(clearSentDraft({ spotId, text }));
    onSent();
  }

  return {
    text,
    errorMessage: failedRequest ? describeError(mutation.error) : lengthError,
    canSend: trimmedText !== '' && !lengthError && !mutation.isPending,
    isSending: mutation.isPending,
    setText: value => dispatch(setCommentDraft({ spotId, text: value })),
    sendComment,
  };
}
