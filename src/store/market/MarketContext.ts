import type { ApiClient } from '@/src/api';
import type { CandleSet, CurrentStage } from '@/src/domain';
import type { StoreContext } from '../AppState';
import type { CacheStorage } from '../persistence/cacheStorage';
import type { MarketSlice } from './MarketSlice';

/** `candlesByCode` is omitted for the first stage of a newly starred stock. */
export type StageListener = (
  stages: CurrentStage[],
  candlesByCode?: Map<string, CandleSet>,
) => Promise<void>;

/** What the parts of a market session share. Once it is destroyed, their writes are ignored. */
export interface MarketContext extends Pick<StoreContext, 'getState' | 'setState'> {
  apiClient: ApiClient;
  cache: CacheStorage;
  /** Aborted when the session is destroyed. */
  signal: AbortSignal;
  reportFailure(cause: NonNullable<MarketSlice['refreshFailure']>['cause']): void;
}
