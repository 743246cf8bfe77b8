import '@expo/metro-runtime'; // expo-router requires this to be the first import.
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ComponentType, ReactNode } from 'react';
import { AppearanceProvider } from './features/shell';
import type { Services } from './services/Services';
import { AppProvider, createAppStore } from './store';

const routes = require.context('../app');

interface AppOptions {
  /** Rendered above every screen, inside the store, theme and language providers. */
  Overlay?: ComponentType;
}

export function registerApp(services: Services, { Overlay }: AppOptions = {}): void {
  const store = createAppStore(services);

  services.backgroundScheduler.registerTask(store.getState().refreshData);

  // LaunchGate hides the splash screen.
  void SplashScreen.preventAutoHideAsync();

  registerRootComponent(function App(): ReactNode {
    return (
      <AppProvider services={services} store={store}>
        <AppearanceProvider>
          <ExpoRoot context={routes} />
          {Overlay && <Overlay />}
        </AppearanceProvider>
      </AppProvider>
    );
  });
}
