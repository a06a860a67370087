import { QueryClient } from '@tanstack/react-query';
import {
  addPostedSpot,
  removeSpotFromCache,
  updateCachedSpot,
} from '../../src/api/spotCache';
import { buildSpot } from '../support/builders';

const SPOT = buildSpot();
const OTHER_SPOT = buildSpot({ id: 'other' });
const GRID_KEY = ['users', SPOT.authorId, 'spots'];

function buildPages(...pages) {
  return {
    pages: pages.map(items => ({ items, nextCursor: null })),
    pageParams: pages.map(() => null),
  };
}

let queryClient;

beforeEach(() => {
  queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity } },
  });
});

test('a spot that is posted twice is first in the grid, once', () => {
  queryClient.setQueryData(GRID_KEY, buildPages([OTHER_SPOT]));

  addPostedSpot(queryClient, SPOT);
  addPostedSpot(queryClient, SPOT);

  expect(queryClient.getQueryData(GRID_KEY)).toEqual(
    buildPages([SPOT, OTHER_SPOT]),
  );
});

test('a removed spot leaves the feed, the grid and the pins', () => {
  const pinsKey = ['pins', 'last', false];
  queryClient.setQueryData(['feed'], buildPages([OTHER_SPOT], [SPOT]));
  queryClient.setQueryData(GRID_KEY, buildPages([SPOT]));
  queryClient.setQueryData(pinsKey, { items: [SPOT], isCapped: false });

  removeSpotFromCache(queryClient, SPOT.id);

  expect(queryClient.getQueryData(['feed'])).toEqual(
    buildPages([OTHER_SPOT], []),
  );
  expect(queryClient.getQueryData(GRID_KEY)).toEqual(buildPages([]));
  expect(queryClient.getQueryData(pinsKey).items).toEqual([]);
});

test("a removed spot invalidates its author's spot count", () => {
  const authorKey = ['users', SPOT.authorId];
  queryClient.setQueryData(authorKey, { spotCount: 1 });

  removeSpotFromCache(queryClient, SPOT.id);

  expect(queryClient.getQueryState(authorKey).isInvalidated).toBe(true);
});

test('a change survives a fetch that started before it', async () => {
  const pendingFetch = queryClient.fetchQuery({
    queryKey: ['feed'],
    queryFn: async () => buildPages([SPOT]),
  });

  updateCachedSpot(queryClient, SPOT.id, { likeCount: 1 });
  await pendingFetch;

  expect(queryClient.getQueryData(['feed'])).toEqual(
    buildPages([{ ...SPOT, likeCount: 1 }]),
  );
});

test('a change leaves an invalidated list invalidated', () => {
  queryClient.setQueryData(['feed'], buildPages([SPOT]));
  queryClient.invalidateQueries();

  updateCachedSpot(queryClient, SPOT.id, { likeCount: 1 });

  expect(queryClient.getQueryState(['feed']).isInvalidated).toBe(true);
});
