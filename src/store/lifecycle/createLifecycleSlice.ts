import type { StoreContext } from '../AppState';
import { deduplicateCalls } from '../deduplicateCalls';
import type { MarketModule } from '../market/marketModule';
import type { FearAlerts } from '../user/fearAlerts';
import type { UserModule } from '../user/userModule';
import type { SubscriptionModule } from '../wallet/subscriptionModule';
import type { WalletModule } from '../wallet/walletModule';
import type { LifecycleSlice } from './LifecycleSlice';

/** An older refresh was suspended with the app, so its responses can be hours old. */
const MAX_SHARED_REFRESH_AGE_MS = 30_000;

interface Modules {
  alerts: FearAlerts;
  market: MarketModule;
  user: UserModule;
  wallet: WalletModule;
  subscription: SubscriptionModule;
}

export function createLifecycleSlice(
  { services, getState, setState }: StoreContext,
  { alerts, market, user, wallet, subscription }: Modules,
): LifecycleSlice {
  let marketRefresh = Promise.resolve();
  let marketRefreshStartTime = 0;
  let hasConnectivityListener = false;

  function handleConnectivityChange(isConnected: boolean): void {
    if (!isConnected) setState({ isOffline: true });
    // A refresh that started at once would share the requests sent on the lost connection.
    else if (getState().isOffline) void marketRefresh.then(refreshData);
  }

  const loadStoredData = deduplicateCalls(async () => {
    if (!hasConnectivityListener) services.connectivity.addListener(handleConnectivityChange);
    hasConnectivityListener = true;
    if (getState().loadStatus === 'failed') setState({ loadStatus: 'loading' });
    const results = await Promise.allSettled([
      user.loadRecords(),
      wallet.loadRecords(),
      subscription.loadRecord(),
      market.getSession().loadCache(),
    ]);
    const isLoaded = results.every((result) => result.status === 'fulfilled');
    setState({ loadStatus: isLoaded ? 'loaded' : 'failed' });
  });

  async function refreshMarket(): Promise<void> {
    const currentTime = services.clock.getTime().getTime();
    if (currentTime - marketRefreshStartTime > MAX_SHARED_REFRESH_AGE_MS) await marketRefresh;
    marketRefreshStartTime = currentTime;
    marketRefresh = market.getSession().refreshMarket();
    await marketRefresh;
  }

  async function refreshData(): Promise<void> {
    setState({ refreshProgress: getState().refreshProgress ?? 0 });
    await loadStoredData();
    await Promise.all([
      refreshMarket(),
      subscription.refreshEntitlement(),
      alerts.refreshPermission(),
    ]);
  }

  const resetLocalData = deduplicateCalls(async () => {
    const result = await user.resetRecords();
    if (result === 'saved') await market.resetSession();
    return result;
  });

  return {
    loadStatus: 'loading',
    hasQuarantinedRecord: false,
    loadStoredData,
    refreshData,
    resetLocalData,
  };
}
