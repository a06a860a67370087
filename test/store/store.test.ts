import { preferencesSlice } from '../../src/store/preferences';
import { loadStore } from '../../src/store/store';
import { createFakeStorage } from '../fakes/storage';

const selectSatellite = preferencesSlice.actions.setMapStyle('satellite');

async function readMapStyle(storage) {
  const store = await loadStore(storage, jest.fn());
  return store.getState().preferences.mapStyle;
}

test('a change survives a restart', async () => {
  const storage = createFakeStorage();
  const store = await loadStore(storage, jest.fn());

  store.dispatch(selectSatellite);
  await store.persist();

  expect(await readMapStyle(storage)).toBe('satellite');
});

test('a failed write is repeated by the next one', async () => {
  const storage = createFakeStorage();
  const store = await loadStore(storage, jest.fn());
  storage.setItem.mockRejectedValueOnce(new Error('disk is full'));

  store.dispatch(selectSatellite);
  await store.persist();

  expect(await readMapStyle(storage)).toBe('satellite');
});

test('persist rejects while the state cannot be written', async () => {
  const storage = createFakeStorage();
  const store = await loadStore(storage, jest.fn());
  storage.setItem.mockRejectedValue(new Error('disk is full'));

  store.dispatch(selectSatellite);

  await expect(store.persist()).rejects.toThrow('disk is full');
});

test('data in an unknown format is refused instead of overwritten', async () => {
  const storage = createFakeStorage();
  await storage.setItem('preferences', '{"version":99,"value":{}}');

  await expect(loadStore(storage, jest.fn())).rejects.toThrow(
    'format version 99',
  );
});
