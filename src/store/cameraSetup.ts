import { createSlice } from '@reduxjs/toolkit';

/** Belongs to the installation, as the permissions do. */
export const cameraSetupSlice = createSlice({
  name: 'cameraSetup',
  initialState: { hasSeenIntroduction: false },
  reducers: {
    markIntroductionSeen(state) {
      state.hasSeenIntroduction = true;
    },
  },
});

export const { markIntroductionSeen } = cameraSetupSlice.actions;
