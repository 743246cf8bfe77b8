import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { ErrorState, Screen } from '@/src/components';
import type { Market } from '@/src/domain';
import { AlertBanner } from '@/src/features/alerts';
import { StockList, StockListSkeleton } from '@/src/features/stocks';
import { useTranslator } from '@/src/i18n';
import { useAppStore } from '@/src/store';
import { HomeHeader } from './HomeHeader';

const NO_CODES: string[] = [];

export function MarketScreen({ market }: { market: Market }): ReactNode {
  const { translate } = useTranslator();
  const codes = useAppStore((state) => state.codesByMarket[market] ?? NO_CODES);
  const isOffline = useAppStore((state) => state.isOffline);
  const refreshData = useAppStore((state) => state.refreshData);
  const setVisibleMarket = useAppStore((state) => state.setVisibleMarket);
  useFocusEffect(useCallback(() => setVisibleMarket(market), [market, setVisibleMarket]));
  return (
    <Screen hasTabBar>
      <HomeHeader title={translate(`home.tab.${market}`)} codes={codes} />
      <StockList
        codes={codes}
        ListHeaderComponent={AlertBanner}
        ListEmptyComponent={isOffline ? <ErrorState onRetry={refreshData} /> : StockListSkeleton}
      />
    </Screen>
  );
}
