import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { ChartCanvas, useChartFontSize, useLayoutSize } from '@/src/components/chart';
import type { Candle } from '@/src/domain';
import { useTranslator } from '@/src/i18n';
import { drawPriceLine } from './drawPriceLine';

const CHART_HEIGHT = 200;

export function PriceLineChart({ dailyCandles }: { dailyCandles: readonly Candle[] }): ReactNode {
  const translator = useTranslator();
  const { width, onLayout } = useLayoutSize();
  const layout = { width, height: CHART_HEIGHT, fontSize: useChartFontSize() };
  const shapes = drawPriceLine(dailyCandles, layout, translator);
  const labels = shapes.flatMap((shape) => ('text' in shape ? [shape.text] : []));
  return (
    <View
      accessible
      role="img"
      aria-label={[translator.translate('chart.priceLine'), ...labels].join(', ')}
      overflow="hidden"
      onLayout={onLayout}
    >
      <ChartCanvas shapes={shapes} {...layout} />
    </View>
  );
}
