import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { MARKETS } from '@/src/domain';
import { useAppStore, type AppState } from '@/src/store';
import { LaunchScreen } from './LaunchScreen';
import { RecoveryScreen } from './RecoveryScreen';
import { WelcomeScreen } from './WelcomeScreen';

function selectHasRows(state: AppState): boolean {
  return state.watchlist.length > 0 || MARKETS.some((market) => state.codesByMarket[market]);
}

/** Renders `children` once the disclaimer is acknowledged and Home has rows to show. */
export function LaunchGate({ children }: PropsWithChildren): ReactNode {
  const loadStatus = useAppStore((state) => state.loadStatus);
  const loadStoredData = useAppStore((state) => state.loadStoredData);
  const isAcknowledged = useAppStore((state) => state.settings.disclaimerAck);
  const hasRows = useAppStore(selectHasRows);

  useEffect(() => {
    if (loadStatus !== 'loading') SplashScreen.hide();
  }, [loadStatus]);

  if (loadStatus === 'failed') return <RecoveryScreen cause="storage" onRetry={loadStoredData} />;
  if (loadStatus === 'loading') return <LaunchScreen />;
  if (!isAcknowledged) return <WelcomeScreen />;
  return hasRows ? children : <LaunchScreen />;
}
