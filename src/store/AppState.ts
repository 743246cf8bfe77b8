import type { StoreApi } from 'zustand/vanilla';
import type { Services } from '@/src/services/Services';
import type { LifecycleSlice } from './lifecycle/LifecycleSlice';
import type { MarketSlice } from './market/MarketSlice';
import type { UserSlice } from './user/UserSlice';
import type { WalletSlice } from './wallet/WalletSlice';

export type AppState = LifecycleSlice & MarketSlice & UserSlice & WalletSlice;
export type AppStore = StoreApi<AppState>;

/** What every part of the store is built from. */
export interface StoreContext {
  services: Services;
  getState(): AppState;
  setState(changes: Partial<AppState>): void;
}
