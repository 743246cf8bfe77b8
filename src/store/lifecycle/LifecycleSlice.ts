import type { SaveResult } from '../user/UserSlice';

export interface LifecycleSlice {
  /** `failed` means that a record could not be read; `loadStoredData` can be called again. */
  loadStatus: 'loading' | 'loaded' | 'failed';
  /** True when loading found an invalid record and moved it to a backup key. */
  hasQuarantinedRecord: boolean;

  /** Reads records, stock lists and badges, but no candles, and pays the welcome grant if due. */
  loadStoredData(): Promise<void>;
  /**
   * Refreshes the watchlist, the visible rows, the stock lists, the entitlement and the
   * notification permission, and sends Fear alerts. It never rejects.
   */
  refreshData(): Promise<void>;
  /** Clears everything except the ledger, the entitlement and paid passes. */
  resetLocalData(): Promise<SaveResult>;
}
