import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { MapStyle } from '../device/map';
import type { MapCamera } from '../utils/geo';
import type { DayRange, TimeFilter, TimeFilterName } from '../utils/timeFilter';
import { signedOut } from './signedOut';

export interface Preferences {
  mapStyle: MapStyle;
  timeFilter: TimeFilter;
  /** Where the map last came to rest. */
  camera: MapCamera | null;
}

const initialState: Preferences = {
  mapStyle: 'street',
  timeFilter: { name: 'all', customRange: null },
  camera: null,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    setMapStyle(state, action: PayloadAction<MapStyle>) {
      state.mapStyle = action.payload;
    },
    selectTimeFilter(
      state,
      action: PayloadAction<Exclude<TimeFilterName, 'custom'>>,
    ) {
      state.timeFilter.name = action.payload;
    },
    applyCustomRange(state, action: PayloadAction<DayRange>) {
      state.timeFilter = { name: 'custom', customRange: action.payload };
    },
    setCamera(state, action: PayloadAction<MapCamera>) {
      state.camera = action.payload;
    },
  },
  extraReducers: builder =>
    // The camera often shows where the user lives.
    builder.addCase(signedOut, ({ mapStyle }) => ({
      ...initialState,
      mapStyle,
    })),
});

export const { applyCustomRange, selectTimeFilter, setCamera, setMapStyle } =
  preferencesSlice.actions;
