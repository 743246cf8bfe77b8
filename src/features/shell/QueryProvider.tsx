import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useAppStore } from '@/src/store';

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The API client retries, some queries read the cache offline, and candles are too large to keep.
      queries: { retry: false, networkMode: 'always', staleTime: Infinity, gcTime: 0 },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Holds the data that a screen loads for itself, and loads it again after every refresh. */
export function QueryProvider({ children }: PropsWithChildren): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const isRefreshing = useAppStore((state) => state.refreshProgress !== null);
  useEffect(() => {
    if (!isRefreshing) void queryClient.invalidateQueries();
  }, [isRefreshing, queryClient]);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
