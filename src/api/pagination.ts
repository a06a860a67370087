import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { apiClient } from './client';
import type { Page } from './types';

export type PagedQuery<ResponsePage> = UseInfiniteQueryResult<
  InfiniteData<ResponsePage>
>;

interface PagedQueryOptions {
  queryKey: QueryKey;
  path: string;
  params?: Record<string, string>;
  enabled?: boolean;
  /** Shows the previous key's pages until the new key has loaded. */
  keepsPreviousData?: boolean;
}

export function usePagedQuery<ResponsePage extends Page<unknown>>({
  queryKey,
  path,
  params,
  enabled,
  keepsPreviousData,
}: PagedQueryOptions): PagedQuery<ResponsePage> {
  return useInfiniteQuery({
    queryKey,
    enabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    initialPageParam: null as string | null,
    getNextPageParam: (page: ResponsePage) => page.nextCursor,
    queryFn: async ({ pageParam, signal }) => {
      const response = await apiClient.get<ResponsePage>(path, {
        params: { ...params, cursor: pageParam },
        signal,
      });
      return response.data;
    },
  });
}
