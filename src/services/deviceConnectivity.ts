import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from './Services';

export function createDeviceConnectivity(): Connectivity {
  // NetInfo's reachability probe calls a Google address. The app's own requests show whether the
  // backend is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while the state is unknown.
    addListener: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
