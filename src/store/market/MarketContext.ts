import type { ApiClient } from '@/src/api';
import type { Stage } from '@/src/domain';
import type { StoreContext } from '../AppState';
import type { CacheStorage } from '../persistence/cacheStorage';
import type { MarketSlice } from './MarketSlice';

/** A stage computed from candles that were fetched since the last refresh began. */
export interface CurrentStage {
  code: string;
  stockName: string;
  stage: Stage;
  /** True when the last candle is unfinished. */
  isIntraday: boolean;
}

export type StageListener = (stages: CurrentStage[]) => Promise<void>;

/** What the parts of a market session share. Once it is destroyed, their writes are ignored. */
export interface MarketContext extends Pick<StoreContext, 'getState' | 'setState'> {
  apiClient: ApiClient;
  cache: CacheStorage;
  /** Aborted when the session is destroyed. */
  signal: AbortSignal;
  reportFailure(cause: NonNullable<MarketSlice['refreshFailure']>['cause']): void;
}
