import { useQuery, type QueryFunctionContext } from '@tanstack/react-query';
import { useState } from 'react';
import {
  replayCachedSignalHistory,
  replaySignalHistory,
  type Candle,
  type SignalEvent,
} from '@/src/domain';
import { runInSlices, useApiClient, useAppStore } from '@/src/store';

export interface SignalHistory {
  /** Oldest first. */
  events: SignalEvent[];
  /** The daily candles of the period that `events` covers. */
  dailyCandles: Candle[];
  /** True when the whole history could not be fetched. */
  isFromCache: boolean;
}

interface SignalHistoryResult {
  history: SignalHistory | undefined;
  /** The finished share of the replay, from 0 to 1. */
  progress: number;
  hasFailed: boolean;
  retryRequest(): void;
}

export function useSignalHistory(code: string): SignalHistoryResult {
  const apiClient = useApiClient();
  const readCachedCandles = useAppStore((state) => state.readCachedCandles);
  const [progress, setProgress] = useState(0);

  async function replayCache(signal: AbortSignal): Promise<SignalHistory> {
    const candleSet = await readCachedCandles(code);
    if (!candleSet) throw new Error(`No cached candles for code ${code}`);
    const { events, startDate } = await runInSlices(replayCachedSignalHistory(code, candleSet), {
      signal,
    });
    if (!startDate) throw new Error(`Too few cached candles to replay code ${code}`);
    const dailyCandles = candleSet.D.filter((candle) => candle.date >= startDate);
    return { events, dailyCandles, isFromCache: true };
  }

  async function loadHistory({
    client,
    queryKey,
    signal,
  }: QueryFunctionContext): Promise<SignalHistory> {
    const dailyCandles = await apiClient.fetchCandles(code, 'D', signal).catch(() => null);
    if (!dailyCandles) {
      // The cache covers about a month, so a failed refresh keeps a whole history that was loaded.
      const loadedHistory = client.getQueryData<SignalHistory>(queryKey);
      return loadedHistory && !loadedHistory.isFromCache ? loadedHistory : replayCache(signal);
    }
    const events = await runInSlices(replaySignalHistory(code, dailyCandles), {
      signal,
      onProgress: setProgress,
    });
    return { events, dailyCandles, isFromCache: false };
  }

  const query = useQuery({
    queryKey: ['signalHistory', code],
    queryFn: loadHistory,
    structuralSharing: false,
  });
  return { history: query.data, progress, hasFailed: query.isError, retryRequest: query.refetch };
}
