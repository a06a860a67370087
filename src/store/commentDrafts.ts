import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from './signedOut';

interface StoredDraft {
  text: string;
  /** Every attempt to send `text` uses this key, since a failed request may have reached the server. */
  idempotencyKey: string;
}

type DraftAction = PayloadAction<StoredDraft & { spotId: string }>;

/** Unsent comments by spot id, so that closing a spot loses nothing. */
const initialState: Record<string, StoredDraft> = {};

export const commentDraftsSlice = createSlice({
  name: 'commentDrafts',
  initialState,
  reducers: {
    setCommentDraft(drafts, { payload: { spotId, ...draft } }: DraftAction) {
      if (draft.text) {
        drafts[spotId] = draft;
      } else {
        delete drafts[spotId];
      }
    },
    /** Keeps a draft that was edited during the request, which changed its key. */
    clearSentDraft(drafts, { payload }: DraftAction) {
      if (drafts[payload.spotId]?.idempotencyKey === payload.idempotencyKey) {
        delete drafts[payload.spotId];
      }
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const { clearSentDraft, setCommentDraft } = commentDraftsSlice.actions;
