import type { Series } from '@/src/components/chart/series';
import { buildCapsulePath, buildPolylinePath, clampNumber } from '@/src/components/chart/shapes';
import { createIndicator, type IndicatorOf } from '@/src/domain';
import { formatSignedNumber } from '@/src/i18n';
import type { ChartContext, IndicatorChart } from './IndicatorChart';
import { createOscillatorPane } from './oscillatorCharts';

const COLOR = 'chartOrange';

function formatAngle(degrees: number): string {
  return `${formatSignedNumber(degrees)}°`;
}

/**
 * The regression line that ends at the last visible candle, with a sector down to the horizontal.
 * The label is the angle of the vote, which unlike the drawn angle does not depend on the axes.
 */
function createProtractorSeries(indicator: IndicatorOf<'trendAngle'>): Series {
  return {
    listExtremes({ lastCandleIndex }) {
      const line = indicator.getRegressionLine(lastCandleIndex);
      return line ? [line.startPrice, line.endPrice] : [];
    },
    drawShapes({ lastCandleIndex, height, fontSize, getX, getY }) {
      const line = indicator.getRegressionLine(lastCandleIndex);
      const degrees = indicator.getValue(lastCandleIndex);
      if (!line || degrees === null) return [];
      const start = { x: getX(line.startIndex), y: getY(line.startPrice) };
      const end = { x: getX(line.endIndex), y: getY(line.endPrice) };
      const radius = 0.6 * (end.x - start.x);
      const radians = Math.atan2(end.y - start.y, end.x - start.x);
      const arcEnd = `${start.x + radius * Math.cos(radians)} ${start.y + radius * Math.sin(radians)}`;
      const origin = buildPolylinePath([start]);
      const labelCenter = {
        x: Math.max(2 * fontSize, start.x - 2.25 * fontSize),
        y: clampNumber(start.y, fontSize, height - fontSize),
      };
      return [
        {
          path: `${origin}h${radius}A${radius} ${radius} 0 0 ${radians > 0 ? 1 : 0} ${arcEnd}Z`,
          fill: COLOR,
          opacity: 0.25,
        },
        { path: `${origin}H${end.x}`, stroke: COLOR, isDashed: true },
        { path: buildPolylinePath([start, end]), stroke: COLOR, strokeWidth: 2.5 },
        {
          path: buildCapsulePath(
            { x: labelCenter.x - fontSize, y: labelCenter.y },
            0.8 * fontSize,
            2 * fontSize,
          ),
          fill: COLOR,
        },
        {
          ...labelCenter,
          text: formatAngle(degrees),
          color: 'card',
          anchor: 'middle',
          isBold: true,
        },
      ];
    },
  };
}

export function createTrendAngleChart({ candles, translate }: ChartContext): IndicatorChart {
  const indicator = createIndicator('trendAngle', candles);
  return {
    overlay: {
      series: [createProtractorSeries(indicator)],
      legend: [
        { label: translate('chart.legend.trendLine'), swatch: { symbol: 'line', color: COLOR } },
      ],
    },
    pane: createOscillatorPane(indicator, {
      label: translate('chart.legend.trendAngle'),
      color: 'chartTeal',
      formatValue: formatAngle,
    }),
    slotCount: 2 * indicator.period,
  };
}
