import { View } from '@tamagui/core';
import { sort } from 'd3-array';
import { useMemo, type ReactNode } from 'react';
import { EmptyState, Screen, ScreenHeader } from '@/src/components';
import type { Stock } from '@/src/domain';
import { ListQuoteTime, OfflineBanner, StockList } from '@/src/features/stocks';
import { getSectorName, useTranslator } from '@/src/i18n';
import { useAppStore } from '@/src/store';

export function SectorScreen({ sector }: { sector: string }): ReactNode {
  const { language, translate } = useTranslator();
  const stocksByCode = useAppStore((state) => state.stocksByCode);
  const codes = useMemo(() => {
    const members = Object.values(stocksByCode).filter(
      (stock): stock is Stock => stock?.sector === sector && stock.listed && stock.market !== 'ETF',
    );
    return sort(members, (stock) => -(stock.marketCap ?? 0)).map((stock) => stock.code);
  }, [sector, stocksByCode]);
  return (
    <Screen>
      <ScreenHeader title={getSectorName(sector, language)} />
      <View paddingHorizontal="lg" paddingBottom="sm">
        <ListQuoteTime codes={codes} />
      </View>
      <OfflineBanner />
      <StockList
        codes={codes}
        ListEmptyComponent={
          <EmptyState
            title={translate('heatmap.emptyTitle')}
            body={translate('heatmap.emptyBody')}
          />
        }
      />
    </Screen>
  );
}
