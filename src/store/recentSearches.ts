import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from './signedOut';

const MAX_RECENT_SEARCHES = 10;

/** Newest first. Only the typed text is stored, so no entry shows a changed or blocked account. */
const initialState = { searchTexts: [] as string[] };

function excludeText(searchTexts: string[], excludedText: string): string[] {
  return searchTexts.filter(
    text => text.toLowerCase() !== excludedText.toLowerCase(),
  );
}

export const recentSearchesSlice = createSlice({
  name: 'recentSearches',
  initialState,
  reducers: {
    addRecentSearch(state, { payload }: PayloadAction<string>) {
      state.searchTexts = [
        payload,
        ...excludeText(state.searchTexts, payload),
      ].slice(0, MAX_RECENT_SEARCHES);
    },
    removeRecentSearch(state, { payload }: PayloadAction<string>) {
      state.searchTexts = excludeText(state.searchTexts, payload);
    },
    clearRecentSearches: () => initialState,
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const { addRecentSearch, clearRecentSearches, removeRecentSearch } =
  recentSearchesSlice.actions;
