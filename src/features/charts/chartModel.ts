import { max } from 'd3-array';
import { getAxisWidth, type PaneContent } from '@/src/components/chart/drawPane';
import { createCandleSeries } from '@/src/components/chart/series';
import type { Candle, IndicatorId } from '@/src/domain';
import { formatNumber, UNKNOWN_VALUE } from '@/src/i18n';
import {
  createMovingAverageCrossChart,
  createMovingAveragesChart,
  createSma200Chart,
} from './indicators/averageCharts';
import {
  createBollingerChart,
  createIchimokuChart,
  createSupertrendChart,
} from './indicators/bandCharts';
import { createDivergenceChart } from './indicators/divergenceChart';
import {
  mergeGroups,
  type ChartContext,
  type IndicatorChart,
  type LegendItem,
  type SeriesGroup,
} from './indicators/IndicatorChart';
import {
  createMacdChart,
  createMomentumChart,
  createRsiChart,
} from './indicators/oscillatorCharts';
import { createStochasticHeatmapChart } from './indicators/stochasticHeatmapChart';
import { createTrendAngleChart } from './indicators/trendAngleChart';
import { createVolumeChart, createVolumeProfileChart } from './indicators/volumeCharts';

const DEFAULT_SLOT_COUNT = 60;
const LONGEST_VOLUME_LABEL = '5000만주';

const CHART_FACTORIES: Record<IndicatorId, (context: ChartContext) => IndicatorChart> = {
  momentum: createMomentumChart,
  trendAngle: createTrendAngleChart,
  rsi: createRsiChart,
  macd: createMacdChart,
  bollinger: createBollingerChart,
  movingAverages: createMovingAveragesChart,
  movingAverageCross: createMovingAverageCrossChart,
  sma200: createSma200Chart,
  volumeProfile: createVolumeProfileChart,
  ichimoku: createIchimokuChart,
  supertrend: createSupertrendChart,
  divergence: createDivergenceChart,
  volume: createVolumeChart,
  stochasticHeatmap: createStochasticHeatmapChart,
};

export interface PaneModel extends PaneContent, SeriesGroup {
  id: 'price' | IndicatorId;
  title: string;
}

/** Everything about a chart that does not change with its size or its viewport. */
export interface ChartModel {
  /** The price pane, then one pane for each indicator that needs its own. */
  panes: PaneModel[];
  /** The legend items of all panes. */
  legend: LegendItem[];
  futureCount: number;
  slotCount: number;
}

/** Several indicators draw the same average, and two draw the RSI. */
function deduplicateItems(items: LegendItem[]): LegendItem[] {
  return [...new Map(items.map((item) => [item.label, item])).values()];
}

export function buildChartModel(
  indicatorIds: readonly IndicatorId[],
  context: ChartContext,
): ChartModel {
  const { candles, translate } = context;
  const charts = indicatorIds.map((id) => ({ id, ...CHART_FACTORIES[id](context) }));
  const overlays = mergeGroups(...charts.map(({ overlay = {} }) => overlay));
  const panes: PaneModel[] = [
    {
      id: 'price',
      title: translate('chart.price'),
      series: [createCandleSeries(candles), ...overlays.series],
      legend: deduplicateItems(overlays.legend),
      axis: {
        formatValue: formatNumber,
        highlight: { getValue: (index) => candles[index]?.close ?? null, color: 'text' },
      },
    },
    ...charts.flatMap(({ id, pane }) =>
      pane ? [{ ...pane, id, title: translate(`indicator.name.${id}`) }] : [],
    ),
  ];
  return {
    panes,
    legend: deduplicateItems(panes.flatMap(({ legend }) => legend)),
    futureCount: max(charts, ({ futureCount }) => futureCount) ?? 0,
    slotCount: max(charts, ({ slotCount }) => slotCount) ?? DEFAULT_SLOT_COUNT,
  };
}

/** Returns the width of a value axis that fits any volume, and any price of `candles`. */
export function computeAxisWidth(candles: readonly Candle[], fontSize: number): number {
  // A band can lie above the highest price.
  const priceLabel = formatNumber(1.5 * (max(candles, ({ high }) => high) ?? 0));
  return Math.max(getAxisWidth(priceLabel, fontSize), getAxisWidth(LONGEST_VOLUME_LABEL, fontSize));
}

/** Returns the figure of `item` at the candle `index`, or undefined if `item` has no figures. */
export function formatLegendValue(
  { getValue, formatValue = formatNumber }: LegendItem,
  index: number,
): string | undefined {
  if (!getValue) return undefined;
  const value = getValue(index);
  return value === null ? UNKNOWN_VALUE : formatValue(value);
}
