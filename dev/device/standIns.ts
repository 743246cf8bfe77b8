import { DAY_MS } from '@/src/domain';
import { houseAdProvider } from '@/src/services/houseAds';
import type {
  AdProvider,
  Billing,
  Clock,
  Notifier,
  PermissionState,
  StoreEntitlement,
} from '@/src/services/Services';
import { devSettingsStore } from './devSettings';

const PLAN = { productId: 'pyojeong.monthly', price: '₩4,900' };

export const devClock: Clock = {
  getTime: () => new Date(Date.now() + devSettingsStore.getState().clockOffsetMs),
};

export function startSubscription(): void {
  const expiryTime = new Date(devClock.getTime().getTime() + 30 * DAY_MS);
  devSettingsStore.setState({ subscriptionExpiresAt: expiryTime.toISOString() });
}

function assertStoreAvailable(): void {
  if (!devSettingsStore.getState().isStoreAvailable) throw new Error('isStoreAvailable is false');
}

async function getEntitlement(): Promise<StoreEntitlement> {
  assertStoreAvailable();
  const expiresAt = devSettingsStore.getState().subscriptionExpiresAt;
  const active = expiresAt !== null && devClock.getTime() < new Date(expiresAt);
  return { active, productId: PLAN.productId, expiresAt };
}

export const devBilling: Billing = {
  async getPlan() {
    assertStoreAvailable();
    return PLAN;
  },
  async purchase() {
    assertStoreAvailable();
    startSubscription();
    return getEntitlement();
  },
  restore: getEntitlement,
  getEntitlement,
};

export const devAdProvider: AdProvider = {
  async showRewarded() {
    const { adMode } = devSettingsStore.getState();
    return adMode === 'houseAd' ? houseAdProvider.showRewarded() : adMode;
  },
};

function getChosenPermission(): PermissionState | null {
  const { permissionMode } = devSettingsStore.getState();
  return permissionMode === 'device' ? null : permissionMode;
}

export function overridePermission(notifier: Notifier): Notifier {
  return {
    ...notifier,
    requestPermission: async () => getChosenPermission() ?? notifier.requestPermission(),
    permissionState: async () => getChosenPermission() ?? notifier.permissionState(),
  };
}
