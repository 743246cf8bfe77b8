import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { AppText, ChangeText, Row } from '@/src/components';
import type { Stock } from '@/src/domain';
import { QuoteTime } from '@/src/features/stocks';
import { formatMarketCap, formatPrice, getSectorName, useTranslator } from '@/src/i18n';

export function StockPrice({ stock }: { stock: Stock }): ReactNode {
  const { language } = useTranslator();
  const { quote, nameEn } = stock;
  return (
    <View>
      {language !== 'ko' && nameEn !== null && <AppText color="secondaryText">{nameEn}</AppText>}
      {quote && (
        <>
          <Row columnGap="sm" flexWrap="wrap" alignItems="baseline">
            <AppText variant="heading" weight="bold">
              {formatPrice(quote.close, language)}
            </AppText>
            {quote.changePct !== null && <ChangeText weight="semibold" percent={quote.changePct} />}
          </Row>
          <QuoteTime quote={quote} />
        </>
      )}
    </View>
  );
}

export function StockFacts({ stock }: { stock: Stock }): ReactNode {
  const { language, translate } = useTranslator();
  const facts = [stock.code, translate(`home.tab.${stock.market}`)];
  if (stock.sector) facts.push(getSectorName(stock.sector, language));
  if (stock.marketCap) {
    facts.push(
      translate('detail.marketCap', { amount: formatMarketCap(stock.marketCap, language) }),
    );
  }
  return (
    <>
      <AppText variant="caption" weight="semibold" color="secondaryText">
        {facts.join(' · ')}
      </AppText>
      <AppText variant="caption" color="secondaryText">
        {translate('detail.priceBasis')}
      </AppText>
    </>
  );
}
