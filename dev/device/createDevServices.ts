import { NativeModules, Platform } from 'react-native';
import { createDeviceServices } from '@/src/services/createDeviceServices';
import type { Services } from '@/src/services/Services';
import { browserServices } from './browserServices';
import { devAdProvider, devBilling, devClock, overridePermission } from './standIns';

const IS_BROWSER = Platform.OS === 'web';

/** The API runs on the machine that served the bundle, so a phone needs no configuration. */
function getApiUrl(): string {
  const bundleUrl = IS_BROWSER ? location.href : NativeModules.SourceCode.getConstants().scriptURL;
  return `http://${new URL(bundleUrl).hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`;
}

export function createDevServices(): Services {
  const services = { ...createDeviceServices(), ...(IS_BROWSER && browserServices) };
  return {
    ...services,
    backend: { baseURL: getApiUrl() },
    clock: devClock,
    billing: devBilling,
    ads: devAdProvider,
    notifier: overridePermission(services.notifier),
  };
}
