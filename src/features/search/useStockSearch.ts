import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import {
  buildSearchIndexInSteps,
  HOUR_MS,
  searchStocks,
  type SearchIndex,
  type Stock,
} from '@/src/domain';
import { useDebouncedValue } from '@/src/hooks';
import { runInSlices, useApiClient, useAppStore } from '@/src/store';

const MAX_RESULT_COUNT = 300;
const LIVE_LOOKUP_DEBOUNCE_MS = 400;

/** Returns the index of the known listed stocks; undefined until it is first built. */
function useSearchIndex(): SearchIndex | undefined {
  const stocksByCode = useAppStore((state) => state.stocksByCode);
  const stocks = useMemo(
    () => Object.values(stocksByCode).filter((stock): stock is Stock => stock?.listed === true),
    [stocksByCode],
  );
  return useQuery({
    queryKey: ['searchIndex', stocks.length],
    queryFn: ({ signal }) => runInSlices(buildSearchIndexInSteps(stocks), { signal }),
    placeholderData: keepPreviousData,
    structuralSharing: false,
    gcTime: HOUR_MS,
  }).data;
}

/** Returns the codes that match `query`, best first; null while the search is running. */
export function useStockSearch(query: string): string[] | null {
  const apiClient = useApiClient();
  const addStocks = useAppStore((state) => state.addStocks);
  const index = useSearchIndex();
  const localCodes = useMemo(
    () => (index ? searchStocks(index, query, MAX_RESULT_COUNT) : null),
    [index, query],
  );

  const isLocalMiss = query !== '' && localCodes?.length === 0;
  const debouncedQuery = useDebouncedValue(query, LIVE_LOOKUP_DEBOUNCE_MS);
  const liveLookup = useQuery({
    queryKey: ['liveLookup', query],
    enabled: isLocalMiss && debouncedQuery === query,
    queryFn: async ({ signal }) => {
      const stocks = await apiClient.searchStocks(query, signal);
      addStocks(stocks);
      return stocks.map((stock) => stock.code);
    },
  });

  return isLocalMiss && !liveLookup.isError ? (liveLookup.data ?? null) : localCodes;
}
