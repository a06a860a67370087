import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Schemas } from '../api/types';

export interface PendingUpload {
  idempotencyKey: string;
  userId: string;
  mediaType: Schemas['MediaType'];
  lat: number;
  lng: number;
  accuracyM: number;
  caption: string;
  capturedAt: string;
  /** Relative to the captures directory. */
  fileName: string;
  isCompressed: boolean;
  /** Set once the file is uploaded. */
  mediaId: string | null;
  /** Set while the spot waits for the server's transcode. */
  spotId: string | null;
  /** Only `failed` waits for the user. */
  state: 'queued' | 'compressing' | 'uploading' | 'failed';
  /** Failed attempts since the capture was queued or retried by the user. */
  attempts: number;
  /** Consecutive responses with status 500. */
  serverErrorCount: number;
  /** Uploads of the file that the stall timer cancelled. */
  stallCount: number;
  /** Why the latest attempt failed. */
  errorCode: string | null;
}

/** A discarded capture that the server has not been told about. */
export type Cancellation = Pick<PendingUpload, 'idempotencyKey' | 'userId'>;

interface UploadQueueState {
  /** Oldest first, for every account. Signing out keeps them. */
  uploads: PendingUpload[];
  cancellations: Cancellation[];
  /** The accounts that confirmed that a spot's location is public. */
  consentingUserIds: string[];
}

const initialState: UploadQueueState = {
  uploads: [],
  cancellations: [],
  consentingUserIds: [],
};

export const uploadQueueSlice = createSlice({
  name: 'uploadQueue',
  initialState,
  reducers: {
    addUpload(state, action: PayloadAction<PendingUpload>) {
      state.uploads.push(action.payload);
    },
    updateUpload(
      state,
      action: PayloadAction<{ key: string; changes: Partial<PendingUpload> }>,
    ) {
      const { key, changes } = action.payload;
      const upload = state.uploads.find(item => item.idempotencyKey === key);
      if (upload) {
        Object.assign(upload, changes);
      }
    },
    removeUpload(state, action: PayloadAction<string>) {
      state.uploads = state.uploads.filter(
        upload => upload.idempotencyKey !== action.payload,
      );
    },
    addCancellation(state, action: PayloadAction<Cancellation>) {
      state.cancellations.push(action.payload);
    },
    removeCancellation(state, action: PayloadAction<string>) {
      state.cancellations = state.cancellations.filter(
        ({ idempotencyKey }) => idempotencyKey !== action.payload,
      );
    },
    addLocationConsent(state, action: PayloadAction<string>) {
      state.consentingUserIds.push(action.payload);
    },
    /** Leaves the uploads, which are removed together with their files. */
    removeAccountRecords(state, action: PayloadAction<string>) {
      state.cancellations = state.cancellations.filter(
        ({ userId }) => userId !== action.payload,
      );
      state.consentingUserIds = state.consentingUserIds.filter(
        userId => userId !== action.payload,
      );
    },
  },
  selectors: {
    selectAllUploads: state => state.uploads,
    selectNextCancellation: (state, userId: string) =>
      state.cancellations.find(cancellation => cancellation.userId === userId),
    selectHasLocationConsent: (state, userId: string) =>
      state.consentingUserIds.includes(userId),
  },
});

export const {
  addCancellation,
  addLocationConsent,
  addUpload,
  removeAccountRecords,
  removeCancellation,
  removeUpload,
  updateUpload,
} = uploadQueueSlice.actions;

export const {
  selectAllUploads,
  selectHasLocationConsent,
  selectNextCancellation,
} = uploadQueueSlice.selectors;
