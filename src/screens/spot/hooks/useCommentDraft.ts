import { useEffect, useRef } from 'react';
import { v4 as createUuid } from 'uuid';
import { usePostComment } from '../../../api/comments';
import { describeError } from '../../../api/errorMessages';
import { useToast } from '../../../components/Toast';
import { COMMENT_MAX_LENGTH } from '../../../config/limits';
import { clearSentDraft, setCommentDraft } from '../../../store/commentDrafts';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { findLengthError } from '../../../utils/validation';

const EMPTY_DRAFT = { text: '', idempotencyKey: '' };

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
  const showToast = useToast();
  const { text, idempotencyKey } = useAppSelector(
    state => state.commentDrafts[spotId] ?? EMPTY_DRAFT,
  );
  const mutation = usePostComment(spotId);
  const isMountedRef = useRef(false);
  const trimmedText = text.trim();
  const lengthError = findLengthError(text, COMMENT_MAX_LENGTH);
  const hasFailed =
    mutation.isError && mutation.variables.idempotencyKey === idempotencyKey;

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function setText(nextText: string): void {
    const isSameComment = nextText.trim() === trimmedText;
    dispatch(
      setCommentDraft({
        spotId,
        text: nextText,
        idempotencyKey: isSameComment ? idempotencyKey : createUuid(),
      }),
    );
  }

  async function sendComment(): Promise<void> {
    try {
      await mutation.mutateAsync({ text: trimmedText, idempotencyKey });
    } catch (error) {
      // While the spot is open, `errorMessage` reports the failure.
      if (!isMountedRef.current) {
        showToast(`Your comment wasn't sent. ${describeError(error)}`);
      }
      return;
    }
    dispatch(clearSentDraft({ spotId, text, idempotencyKey }));
    onSent();
  }

  return {
    text,
    errorMessage: hasFailed ? describeError(mutation.error) : lengthError,
    canSend: trimmedText !== '' && !lengthError && !mutation.isPending,
    isSending: mutation.isPending,
    setText,
    sendComment,
  };
}
