import {
  replaceEqualDeep,
  type InfiniteData,
  type QueryClient,
  type QueryFilters,
} from '@tanstack/react-query';
import type { Page } from './types';

/**
 * Applies `update` to every matching query that has data. A fetch in progress may return
 * or revert to older data, so `update` runs again after it and must be idempotent.
 */
export function updateCachedData<Data>(
  queryClient: QueryClient,
  filters: QueryFilters,
  update: (data: Data) => Data,
): void {
  for (const query of queryClient.getQueryCache().findAll(filters)) {
    const applyUpdate = (): void => {
      const data = query.state.data as Data | null | undefined;
      if (data) {
        // Unlike `setQueryData`, this leaves a stale or failed query stale or failed.
        query.setState({ data: replaceEqualDeep(data, update(data)) });
      }
    };
    applyUpdate();
    if (query.state.fetchStatus === 'fetching') {
      query.promise?.then(applyUpdate, applyUpdate);
    }
  }
}

/** Like `updateCachedData`, for the items of each page of a paged query. */
export function updateCachedItems<Item>(
  queryClient: QueryClient,
  filters: QueryFilters,
  update: (items: Item[]) => Item[],
): void {
  updateCachedData<InfiniteData<Page<Item>>>(queryClient, filters, data => ({
    ...data,
    pages: data.pages.map(page => ({ ...page, items: update(page.items) })),
  }));
}

export function listItems<Item>(
  data: InfiniteData<Page<Item>> | undefined,
): Item[] {
  return data?.pages.flatMap(page => page.items) ?? [];
}

export function findCachedItem<Item extends { id: string }>(
  queryClient: QueryClient,
  filters: QueryFilters,
  itemId: string,
): Item | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<Item>>>(filters)
    .flatMap(([, data]) => listItems(data))
    .find(item => item.id === itemId);
}

/** Puts `newItem` first, unless a page already holds it. */
export function prependCachedItem<Item extends { id: string }>(
  queryClient: QueryClient,
  filters: QueryFilters,
  newItem: Item,
): void {
  updateCachedData<InfiniteData<Page<Item>>>(queryClient, filters, data =>
    listItems(data).some(item => item.id === newItem.id)
      ? data
      : {
          ...data,
          pages: data.pages.map((page, index) =>
            index === 0 ? { ...page, items: [newItem, ...page.items] } : page,
          ),
        },
  );
}
