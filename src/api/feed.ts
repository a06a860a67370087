import { usePagedQuery, type PagedQuery } from './pagination';
import { FEED_KEY } from './queryKeys';
import type { Schemas } from './types';

export function useFeed(): PagedQuery<Schemas['SpotPage']> {
  return usePagedQuery({ queryKey: FEED_KEY, path: '/feed' });
}
