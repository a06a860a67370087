import { QueryClient } from '@tanstack/react-query';
import { ApiError } from './errors';

const MAX_AUTOMATIC_RETRIES = 2;

function shouldRetry(failureCount: number, error: Error): boolean {
  const isServerFailure =
    error instanceof ApiError && error.status !== null && error.status >= 500;
  return isServerFailure && failureCount < MAX_AUTOMATIC_RETRIES;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // With `always`, an offline call fails and can be shown, instead of pausing silently.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: shouldRetry,
        staleTime: 15_000,
        gcTime: 30 * 60_000,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
