import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { AppText, ErrorState, ProgressBar, Screen, ScreenHeader } from '@/src/components';
import { selectStockName } from '@/src/features/stocks';
import { useTranslator } from '@/src/i18n';
import { useAppStore } from '@/src/store';
import { SignalList } from './SignalList';
import { useSignalHistory } from './useSignalHistory';

function SignalHistoryLoader({ code }: { code: string }): ReactNode {
  const { translate } = useTranslator();
  const { history, progress, hasFailed, retryRequest } = useSignalHistory(code);
  if (history) return <SignalList history={history} />;
  if (hasFailed) return <ErrorState onRetry={retryRequest} />;
  return (
    <View padding="xxl" gap="md">
      <ProgressBar label={translate('signals.computing')} progress={progress} />
      <AppText color="secondaryText" textAlign="center">
        {translate('signals.computing')}
      </AppText>
    </View>
  );
}

export function SignalHistoryScreen({ code }: { code: string }): ReactNode {
  const { translate } = useTranslator();
  const name = useAppStore((state) => selectStockName(state, code));
  return (
    <Screen>
      <ScreenHeader title={`${name} · ${translate('feature.name.HISTORY')}`} />
      <SignalHistoryLoader code={code} />
    </Screen>
  );
}
