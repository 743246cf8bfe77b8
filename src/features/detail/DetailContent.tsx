import { View } from '@tamagui/core';
import { memo, type ReactNode } from 'react';
import { ScreenContent, Section } from '@/src/components';
import type { Analysis, CandleSet, Stock } from '@/src/domain';
import { AdBanner } from '@/src/features/ads';
import { PriceLineChart } from '@/src/features/charts';
import { DisclaimerFooter } from '@/src/features/stocks';
import { FeatureEntry } from '@/src/features/wallet';
import { formatDate, useTranslator } from '@/src/i18n';
import { useAppStore } from '@/src/store';
import { CautionNotices } from './CautionNotices';
import { DrawdownSection } from './DrawdownSection';
import { IndicatorsSection } from './IndicatorsSection';
import { NoStageCard } from './NoStageCard';
import { ReasonsSection } from './ReasonsSection';
import { StageCard } from './StageCard';
import { PastStagesRow, TimeframesSection } from './StageSections';
import { StockFacts, StockPrice } from './StockSummary';

interface DetailContentProps {
  stock: Stock | undefined;
  analysis: Analysis;
  candleSet: CandleSet;
}

/** Memoized, so that each subtitle of the voice commentary does not render it again. */
export const DetailContent = memo(function DetailContent({
  stock,
  analysis,
  candleSet,
}: DetailContentProps): ReactNode {
  const { language, translate } = useTranslator();
  const { code, combined, asOf } = analysis;
  const latestTradingDay = useAppStore((state) => state.latestTradingDay) ?? asOf;
  // "A day ago" and "the past year" count back from `asOf`, which for a halted stock can be years old.
  const asOfCaption =
    asOf < latestTradingDay
      ? translate('quote.asOf', { date: formatDate(asOf, language) })
      : undefined;
  return (
    <ScreenContent>
      <View gap="md">
        {stock && <StockPrice stock={stock} />}
        <CautionNotices analysis={analysis} />
        {combined === null ? (
          <NoStageCard
            candleSet={candleSet}
            latestTradingDay={latestTradingDay}
            isDelisted={stock?.listed === false}
          />
        ) : (
          <StageCard score={combined} />
        )}
      </View>
      <ReasonsSection analysis={analysis} />
      <TimeframesSection analysis={analysis} />
      <Section title={translate('detail.pastTitle')} caption={asOfCaption}>
        <PastStagesRow code={code} candleSet={candleSet} />
      </Section>
      <Section title={translate('detail.priceLineTitle')} caption={asOfCaption}>
        <PriceLineChart dailyCandles={candleSet.D} />
      </Section>
      <DrawdownSection analysis={analysis} historyStartDate={candleSet.M[0].date} />
      <Section title={translate('detail.toolsTitle')}>
        <View>
          <FeatureEntry feature="FULLSCREEN" href={`/stock/${code}/chart`} />
          <FeatureEntry feature="3D" href={`/stock/${code}/3d`} />
          <FeatureEntry feature="HISTORY" href={`/stock/${code}/signals`} />
        </View>
      </Section>
      <IndicatorsSection analysis={analysis} candleSet={candleSet} />
      <AdBanner />
      <View gap="sm">
        {stock && <StockFacts stock={stock} />}
        <DisclaimerFooter />
      </View>
    </ScreenContent>
  );
});
