import { useEffect, useState } from 'react';
import type { PagedQuery } from '../api/pagination';

/**
 * Returns a list's `onEndReached`. A list reports its end once, and a refetch ignores or cancels
 * a request for the next page, so the request is repeated until that page arrives or fails.
 */
export function useNextPageLoader(query: PagedQuery<unknown>): () => void {
  const { fetchNextPage, hasNextPage, isFetching, isFetchNextPageError } =
    query;
  const pageCount = query.data?.pages.length ?? 0;
  const [requiredPageCount, setRequiredPageCount] = useState(0);

  const shouldFetch =
    pageCount + 1 === requiredPageCount &&
    hasNextPage &&
    !isFetching &&
    !isFetchNextPageError;
  useEffect(() => {
    if (shouldFetch) {
      fetchNextPage({ cancelRefetch: false });
    }
  }, [fetchNextPage, shouldFetch]);

  return () => setRequiredPageCount(pageCount + 1);
}
