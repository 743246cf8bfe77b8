export { runInSlices, type ApiClient } from '@/src/api';
export { AppProvider, useApiClient, useAppStore, useServices } from './AppProvider';
export type { AppState, AppStore } from './AppState';
export { createAppStore } from './createAppStore';
export type * from './lifecycle/LifecycleSlice';
export type * from './market/MarketSlice';
export type * from './user/UserSlice';
export type * from './wallet/WalletSlice';
