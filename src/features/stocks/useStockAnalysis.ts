import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { analyzeStock, type Analysis, type CandleSet } from '@/src/domain';
import { useAppStore } from '@/src/store';

export type StockAnalysisResult =
  | { status: 'loading' | 'neverTraded' }
  | { status: 'failed'; retryRequest(): void }
  | { status: 'ready'; candleSet: CandleSet; analysis: Analysis };

/** Analyses the cached candles at once, and the current ones when they arrive. */
export function useStockAnalysis(code: string): StockAnalysisResult {
  const readCachedCandles = useAppStore((state) => state.readCachedCandles);
  const fetchCurrentCandles = useAppStore((state) => state.fetchCurrentCandles);
  const currentQuery = useQuery({
    queryKey: ['currentCandles', code],
    queryFn: () => fetchCurrentCandles(code),
  });
  const cachedQuery = useQuery({
    queryKey: ['cachedCandles', code],
    queryFn: () => readCachedCandles(code),
    enabled: currentQuery.data === undefined,
  });

  const candleSet = currentQuery.data ?? cachedQuery.data;
  const analysis = useMemo(() => candleSet && analyzeStock(code, candleSet), [code, candleSet]);

  if (candleSet)
    return analysis ? { status: 'ready', candleSet, analysis } : { status: 'neverTraded' };
  return currentQuery.isError && !cachedQuery.isPending
    ? { status: 'failed', retryRequest: currentQuery.refetch }
    : { status: 'loading' };
}
