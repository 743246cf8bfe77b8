import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';
import { hasOlderHistory, type Candle, type CandleSet, type Timeframe } from '@/src/domain';
import { useApiClient } from '@/src/store';
import { prependHistory } from './olderHistory';

export interface CandleHistory {
  candles: Candle[];
  isLoading: boolean;
  hasFailed: boolean;
  /** Starts to load the older candles, if there are any. Further calls have no effect. */
  requestHistory(): void;
  retryRequest(): void;
}

/** Returns the candles of `candleSet`, and the whole history once it was requested. */
export function useCandleHistory(
  code: string,
  candleSet: CandleSet,
  timeframe: Timeframe,
): CandleHistory {
  const apiClient = useApiClient();
  const [isRequested, setIsRequested] = useState(false);
  const isTrimmed = useMemo(() => hasOlderHistory(candleSet, timeframe), [candleSet, timeframe]);
  const recentCandles = candleSet[timeframe];
  const {
    data: history,
    isLoading,
    isLoadingError,
    refetch,
  } = useQuery({
    // A price adjustment changes the first recent candle, and so discards the outdated history.
    queryKey: ['candleHistory', code, timeframe, recentCandles[0]],
    queryFn: ({ signal }) => apiClient.fetchCandles(code, timeframe, signal),
    enabled: isRequested && isTrimmed,
    structuralSharing: false,
  });
  return {
    candles: useMemo(
      () => (history ? prependHistory(recentCandles, history) : recentCandles),
      [recentCandles, history],
    ),
    isLoading,
    hasFailed: isLoadingError,
    requestHistory: useCallback(() => setIsRequested(true), []),
    retryRequest: refetch,
  };
}
