import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from './signedOut';

interface CommentDraft {
  spotId: string;
  text: string;
}

/** Unsent comment text by spot id, so that closing a spot loses nothing. */
const initialState: Record<string, string> = {};

export const commentDraftsSlice = createSlice({
  name: 'commentDrafts',
  initialState,
  reducers: {
    setCommentDraft(drafts, { payload }: PayloadAction<CommentDraft>) {
      if (payload.text) {
        drafts[payload.spotId] = payload.text;
      } else {
        delete drafts[payload.spotId];
      }
    },
    /** Keeps a draft that was edited while `text` was being sent. */
    clearSentDraft(drafts, { payload }: PayloadAction<CommentDraft>) {
      if (drafts[payload.spotId] === payload.text) {
        delete drafts[payload.spotId];
      }
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const { clearSentDraft, setCommentDraft } = commentDraftsSlice.actions;
