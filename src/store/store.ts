import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';
import type { KeyValueStorage } from '../device/system';
import { cameraSetupSlice } from './cameraSetup';
import { commentDraftsSlice } from './commentDrafts';
import { preferencesSlice } from './preferences';
import { pushSetupSlice } from './pushSetup';
import { recentSearchesSlice } from './recentSearches';
import { readStoredValue, writeStoredValue } from './storedValue';
import { uploadQueueSlice } from './uploadQueue';

const rootReducer = combineSlices(
  cameraSetupSlice,
  uploadQueueSlice,
  commentDraftsSlice,
  pushSetupSlice,
  recentSearchesSlice,
  preferencesSlice,
);

export type RootState = ReturnType<typeof rootReducer>;

export interface AppStore extends Store<RootState> {
  /** Resolves once the current state is on disk. Rejects if it cannot be written. */
  persist(): Promise<void>;
}

const initialState = rootReducer(undefined, { type: 'initialize' });
const SLICE_NAMES = Object.keys(initialState) as (keyof RootState)[];

async function readState(storage: KeyValueStorage): Promise<RootState> {
  const entries = await Promise.all(
    SLICE_NAMES.map(async name => [
      name,
      {
        ...initialState[name],
        ...(await readStoredValue<object>(storage, name)),
      },
    ]),
  );
  return Object.fromEntries(entries);
}

/** Creates the store from `storage`, and writes each slice back whenever it changes. */
export async function loadStore(
  storage: KeyValueStorage,
  onWriteError: (error: Error) => void,
): Promise<AppStore> {
  const store = configureStore({
    reducer: rootReducer,
    preloadedState: await readState(storage),
  });
  let storedState = store.getState();
  let latestWrite = Promise.resolve();

  async function writeChangedSlices(): Promise<void> {
    for (const name of SLICE_NAMES) {
      const slice = store.getState()[name];
      if (slice !== storedState[name]) {
        await writeStoredValue(storage, name, slice);
        storedState = { ...storedState, [name]: slice };
      }
    }
  }

  function persist(): Promise<void> {
    // Writes run one after another, so an older state never replaces a newer one.
    latestWrite = latestWrite.then(writeChangedSlices, writeChangedSlices);
    return latestWrite;
  }

  store.subscribe(() => persist().catch(onWriteError));
  return { ...store, persist };
}
