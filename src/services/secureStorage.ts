import * as SecureStore from 'expo-secure-store';
import type { KeyValueStorage } from './Services';

/** The default, `WHEN_UNLOCKED`, fails the background refresh on a locked iPhone. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const secureStorage: KeyValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
};
