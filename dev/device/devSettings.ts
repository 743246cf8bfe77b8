import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** `houseAd` and `device` leave the production behaviour in place. */
export const AD_MODES = ['houseAd', 'completed', 'closedEarly', 'failed'] as const;
export const PERMISSION_MODES = ['device', 'granted', 'denied'] as const;

export interface DevSettings {
  adMode: (typeof AD_MODES)[number];
  permissionMode: (typeof PERMISSION_MODES)[number];
  isStoreAvailable: boolean;
  /** ISO timestamp; null without a subscription. */
  subscriptionExpiresAt: string | null;
  clockOffsetMs: number;
}

/** The developer menu's choices, which survive a reload. */
export const devSettingsStore = createStore<DevSettings>()(
  persist(
    (): DevSettings => ({
      adMode: 'houseAd',
      permissionMode: 'device',
      isStoreAvailable: true,
      subscriptionExpiresAt: null,
      clockOffsetMs: 0,
    }),
    { name: 'dev.settings', storage: createJSONStorage(() => AsyncStorage) },
  ),
);
