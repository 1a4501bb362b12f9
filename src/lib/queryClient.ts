import { QueryClient } from '@tanstack/react-query';

import { isNetworkError, isTimeoutError } from './api/errors';

function shouldRetryQuery(failureCount: number, error: unknown): boolean {
  return failureCount === 0 && isNetworkError(error) && !isTimeoutError(error);
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A garbage-collected query would also leave the offline cache.
      queries: { gcTime: Infinity, retry: shouldRetryQuery, retryDelay: 500 },
      // By default an offline write pauses and fires later. Ours fail at once and say why.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
