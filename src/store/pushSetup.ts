import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface PushSetup {
  /** Identifies the installation, so it outlives sign-out. The server drops its copy then. */
  pushToken: string | null;
  /** Android reports a denied permission as requestable, so the answer is remembered here. */
  isPermissionOfferAnswered: boolean;
}

const initialState: PushSetup = {
  pushToken: null,
  isPermissionOfferAnswered: false,
};

export const pushSetupSlice = createSlice({
  name: 'pushSetup',
  initialState,
  reducers: {
    setPushToken(state, action: PayloadAction<string>) {
      state.pushToken = action.payload;
    },
    answerPermissionOffer(state) {
      state.isPermissionOfferAnswered = true;
    },
  },
});

export const { answerPermissionOffer, setPushToken } = pushSetupSlice.actions;
