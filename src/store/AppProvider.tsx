import { createContext, use, useMemo, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { createApiClient, type ApiClient } from '@/src/api';
import type { Services } from '@/src/services/Services';
import type { AppState, AppStore } from './AppState';

interface AppContextValue {
  services: Services;
  store: AppStore;
  apiClient: ApiClient;
}

interface AppProviderProps {
  services: Services;
  store: AppStore;
  children: ReactNode;
}

const AppContext = createContext<AppContextValue | null>(null);

export function AppProvider({ services, store, children }: AppProviderProps): ReactElement {
  const value = useMemo(
    () => ({ services, store, apiClient: createApiClient(services.backend) }),
    [services, store],
  );
  return <AppContext value={value}>{children}</AppContext>;
}

function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (!value) throw new Error('The component has no AppProvider ancestor');
  return value;
}

/** A selector that builds an object or an array must be wrapped in zustand's `useShallow`. */
export function useAppStore<Selection>(selector: (state: AppState) => Selection): Selection {
  return useStore(useAppContext().store, selector);
}

export function useServices(): Services {
  return useAppContext().services;
}

export function useApiClient(): ApiClient {
  return useAppContext().apiClient;
}
