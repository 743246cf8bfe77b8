import { createStore } from 'zustand/vanilla';
import type { Services } from '@/src/services/Services';
import type { AppState, AppStore } from './AppState';
import { createLifecycleSlice } from './lifecycle/createLifecycleSlice';
import { createMarketModule } from './market/marketModule';
import { createFearAlerts } from './user/fearAlerts';
import { createUserModule } from './user/userModule';
import { createUserRecords } from './user/userRecords';
import { createSubscriptionModule } from './wallet/subscriptionModule';
import { createWalletModule } from './wallet/walletModule';

export function createAppStore(services: Services): AppStore {
  return createStore<AppState>((setState, getState) => {
    const context = { services, getState, setState };
    const userRecords = createUserRecords(context);
    const alerts = createFearAlerts(context, userRecords);
    const market = createMarketModule(context, alerts.processStages);
    const user = createUserModule(context, userRecords, { alerts, market });
    const wallet = createWalletModule(context);
    const subscription = createSubscriptionModule(context);
    return {
      ...market.slice,
      ...user.slice,
      ...wallet.slice,
      ...subscription.slice,
      ...createLifecycleSlice(context, { alerts, market, user, wallet, subscription }),
    };
  });
}
