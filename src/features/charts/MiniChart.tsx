import { View } from '@tamagui/core';
import { useMemo, type ReactNode } from 'react';
import { Row } from '@/src/components';
import { ChartPane, DateAxis, useChartFontSize, useLayoutSize } from '@/src/components/chart';
import { createLatestViewport, createTimeScale } from '@/src/components/chart/viewport';
import type { Candle, IndicatorId, Timeframe } from '@/src/domain';
import { useTranslator } from '@/src/i18n';
import { buildChartModel, computeAxisWidth, formatLegendValue, type PaneModel } from './chartModel';
import { LegendEntry } from './LegendEntry';

const PANE_HEIGHTS = { single: 220, priceWithOverlay: 170, price: 110, indicator: 130 };

function getPaneHeight({ id, series }: PaneModel, paneCount: number): number {
  if (paneCount === 1) return PANE_HEIGHTS.single;
  if (id !== 'price') return PANE_HEIGHTS.indicator;
  return series.length > 1 ? PANE_HEIGHTS.priceWithOverlay : PANE_HEIGHTS.price;
}

interface MiniChartProps {
  indicatorId: IndicatorId;
  timeframe: Timeframe;
  candles: readonly Candle[];
}

/** The latest candles with one indicator. The legend has the figures of the latest candle. */
export function MiniChart({ indicatorId, timeframe, candles }: MiniChartProps): ReactNode {
  const translator = useTranslator();
  const { translate } = translator;
  const fontSize = useChartFontSize();
  const { width, onLayout } = useLayoutSize();
  const { panes, legend, futureCount, slotCount } = useMemo(
    () => buildChartModel([indicatorId], { ...translator, candles, timeframe }),
    [indicatorId, translator, candles, timeframe],
  );

  const axisWidth = computeAxisWidth(candles.slice(-slotCount), fontSize);
  const bounds = { candleCount: candles.length, futureCount, plotWidth: width - axisWidth };
  const layout = {
    scale: createTimeScale(createLatestViewport(slotCount), bounds),
    axisWidth,
    fontSize,
  };
  const entries = legend.map((item) => ({
    ...item,
    value: formatLegendValue(item, candles.length - 1),
  }));
  const title = translate('chart.title', {
    name: translate(`indicator.name.${indicatorId}`),
    timeframe: translate(`timeframe.name.${timeframe}`),
  });
  const figures = entries
    .filter(({ value }) => value)
    .map(({ label, value }) => `${label} ${value}`);

  return (
    <View
      accessible
      role="img"
      aria-label={[title, ...figures].join(', ')}
      overflow="hidden"
      onLayout={onLayout}
    >
      {panes.map((pane) => (
        <View key={pane.id} borderBottomWidth={1} borderColor="hairline">
          <ChartPane content={pane} height={getPaneHeight(pane, panes.length)} {...layout} />
        </View>
      ))}
      <DateAxis candles={candles} timeframe={timeframe} {...layout} />
      <Row flexWrap="wrap" columnGap="md" rowGap="xs" paddingTop="sm">
        {entries.map((entry) => (
          <LegendEntry key={entry.label} {...entry} />
        ))}
      </Row>
    </View>
  );
}
