import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ToastProvider } from '@/src/components';
import { LaunchGate, RecoveryScreen } from '@/src/features/launch';
import { FailureToasts } from './FailureToasts';
import { QueryProvider } from './QueryProvider';
import { RootStack } from './RootStack';
import { useRefreshOnOpen } from './useRefreshOnOpen';

export function RootLayout(): ReactNode {
  useRefreshOnOpen();
  return (
    <GestureHandlerRootView>
      <QueryProvider>
        <ToastProvider>
          <LaunchGate>
            <RootStack />
          </LaunchGate>
          <FailureToasts />
        </ToastProvider>
      </QueryProvider>
    </GestureHandlerRootView>
  );
}

export function RootErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return <RecoveryScreen cause="render" onRetry={retry} />;
}
