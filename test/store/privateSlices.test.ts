import { setCommentDraft } from '../../src/store/commentDrafts';
import { setPushToken } from '../../src/store/pushSetup';
import { addRecentSearch } from '../../src/store/recentSearches';
import { signedOut } from '../../src/store/signedOut';
import { loadStore } from '../../src/store/store';
import { createFakeStorage } from '../fakes/storage';

async function reduceActions(actions) {
  const store = await loadStore(createFakeStorage(), jest.fn());
  actions.forEach(store.dispatch);
  return store.getState();
}

test('a repeated search moves to the front', async () => {
  const state = await reduceActions(
    ['ana', 'theo', 'Ana'].map(addRecentSearch),
  );

  expect(state.recentSearches.searchTexts).toEqual(['Ana', 'theo']);
});

test('only the ten newest searches are kept', async () => {
  const texts = Array.from({ length: 11 }, (_, index) => `text ${index}`);

  const state = await reduceActions(texts.map(addRecentSearch));

  expect(state.recentSearches.searchTexts).toEqual(texts.slice(1).reverse());
});

test('sign-out clears searches and drafts, and keeps the push token', async () => {
  const state = await reduceActions([
    addRecentSearch('ana'),
    setCommentDraft({
      spotId: 'spot-1',
      text: 'Half a thought',
      idempotencyKey: 'key',
    }),
    setPushToken('token'),
    signedOut(),
  ]);

  expect(state.recentSearches.searchTexts).toEqual([]);
  expect(state.commentDrafts).toEqual({});
  expect(state.pushSetup.pushToken).toBe('token');
});
