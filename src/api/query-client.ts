import { QueryClient } from '@tanstack/react-query';

import { ApiError } from './errors';

const MAX_RETRY_COUNT = 2;

/** A refusal (4xx) would be repeated, and a request with no answer is retried on reconnect. */
function shouldRetry(failureCount: number, error: Error): boolean {
  const isServerFault = error instanceof ApiError && error.status !== null && error.status >= 500;
  return isServerFault && failureCount < MAX_RETRY_COUNT;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // `always` makes a request fail with code `offline` rather than pause without a result.
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: shouldRetry },
      mutations: { networkMode: 'always' },
    },
  });
}
