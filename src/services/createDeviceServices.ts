import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { backgroundScheduler } from './backgroundScheduler';
import { createDeviceConnectivity } from './deviceConnectivity';
import { getDeviceLanguage } from './deviceLanguage';
import { deviceSpeech } from './deviceSpeech';
import { houseAdProvider } from './houseAds';
import { createLocalNotifier } from './localNotifier';
import { secureStorage } from './secureStorage';
import type { Services } from './Services';
import { unavailableBilling } from './unavailableBilling';

export function createDeviceServices(): Services {
  return {
    // app.config.ts fails the build when the variable is missing.
    backend: { baseURL: process.env.EXPO_PUBLIC_API_URL },
    storage: AsyncStorage,
    secureStorage,
    clock: { getTime: () => new Date() },
    notifier: createLocalNotifier(),
    billing: unavailableBilling,
    ads: houseAdProvider,
    speech: deviceSpeech,
    haptics: { signalSuccess: () => void notificationAsync(NotificationFeedbackType.Success) },
    connectivity: createDeviceConnectivity(),
    backgroundScheduler,
    getDeviceLanguage,
    createUuid: randomUUID,
  };
}
