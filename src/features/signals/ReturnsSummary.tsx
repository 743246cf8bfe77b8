import { View } from '@tamagui/core';
import { useMemo, type ReactNode } from 'react';
import { AppText, Card, ChangeText, Row } from '@/src/components';
import {
  summarizeReturns,
  type Candle,
  type ReturnStatistics,
  type SignalEvent,
  type Stage,
} from '@/src/domain';
import { formatNumber, UNKNOWN_VALUE, useTranslator } from '@/src/i18n';
import { COMPACT_FONT_SCALE_LIMIT } from '@/src/theme';

function MedianCell({ median, sampleSize }: ReturnStatistics): ReactNode {
  const { translate } = useTranslator();
  return (
    <View flex={1} alignItems="flex-end">
      {median === null ? (
        <AppText color="secondaryText">{UNKNOWN_VALUE}</AppText>
      ) : (
        <ChangeText
          weight="bold"
          percent={median}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        />
      )}
      <AppText
        variant="micro"
        color="secondaryText"
        textAlign="right"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      >
        {translate('signals.sampleSize', { sampleSize: formatNumber(sampleSize) })}
      </AppText>
    </View>
  );
}

interface ReturnsSummaryProps {
  /** The stage that `events` entered; null for all stages. */
  stage: Stage | null;
  events: SignalEvent[];
  dailyCandles: Candle[];
}

export function ReturnsSummary({ stage, events, dailyCandles }: ReturnsSummaryProps): ReactNode {
  const { translate } = useTranslator();
  const summaries = useMemo(() => summarizeReturns(events, dailyCandles), [events, dailyCandles]);
  return (
    <Card>
      <AppText role="heading" variant="section" weight="bold">
        {stage
          ? translate('signals.summaryTitle', { stage: translate(`stage.name.${stage}`) })
          : translate('signals.summaryTitleAll')}
      </AppText>
      <Row alignItems="flex-end" gap="sm">
        <View flex={1} />
        {(['signals.signalMedian', 'signals.allDaysMedian'] as const).map((titleKey) => (
          <AppText
            key={titleKey}
            variant="caption"
            color="secondaryText"
            flex={1}
            textAlign="right"
          >
            {translate(titleKey)}
          </AppText>
        ))}
      </Row>
      {summaries.map(({ horizon, signals, allDays }) => (
        <Row key={horizon} accessible gap="sm">
          <AppText flex={1}>{translate('signals.horizon', { dayCount: horizon })}</AppText>
          <MedianCell {...signals} />
          <MedianCell {...allDays} />
        </Row>
      ))}
      <AppText variant="caption" color="secondaryText">
        {translate('signals.limit')}
      </AppText>
    </Card>
  );
}
