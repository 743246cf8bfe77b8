import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAppStore } from '@/src/store';

/** Loads the stored data, then refreshes at launch and on each return from the background. */
export function useRefreshOnOpen(): void {
  const isLoaded = useAppStore((state) => state.loadStatus === 'loaded');
  const loadStoredData = useAppStore((state) => state.loadStoredData);
  const refreshData = useAppStore((state) => state.refreshData);

  useEffect(() => void loadStoredData(), [loadStoredData]);

  useEffect(() => {
    if (!isLoaded) return;
    void refreshData();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void refreshData();
    });
    return () => subscription.remove();
  }, [isLoaded, refreshData]);
}
