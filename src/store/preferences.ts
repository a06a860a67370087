import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { MapStyle } from '../device/map';

export interface Preferences {
  mapStyle: MapStyle;
}

const initialState: Preferences = { mapStyle: 'street' };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    setMapStyle(state, action: PayloadAction<MapStyle>) {
      state.mapStyle = action.payload;
    },
  },
});
