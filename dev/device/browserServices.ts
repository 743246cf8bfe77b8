import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Services } from '@/src/services/Services';

const SECURE_KEY_PREFIX = 'dev.secure.';

/** Stand-ins for the device services that a browser lacks. */
export const browserServices: Partial<Services> = {
  secureStorage: {
    getItem: (key) => AsyncStorage.getItem(SECURE_KEY_PREFIX + key),
    setItem: (key, value) => AsyncStorage.setItem(SECURE_KEY_PREFIX + key, value),
  },
  // Denied, so that a Fear alert shows as the in-app banner.
  notifier: {
    requestPermission: async () => 'denied',
    permissionState: async () => 'denied',
    schedule: async (code, stage) => console.info(`Fear alert: code ${code}, stage ${stage}`),
    addTapListener: () => () => {},
  },
  backgroundScheduler: { registerTask() {} },
};
