import type { PaneContent } from '@/src/components/chart/drawPane';
import { createLineSeries, type Series, type ValueReader } from '@/src/components/chart/series';
import type { Candle, Timeframe } from '@/src/domain';
import { formatNumber, type Translator } from '@/src/i18n';
import type { ColorName } from '@/src/theme';

export interface ChartContext extends Translator {
  candles: readonly Candle[];
  timeframe: Timeframe;
}

/** Names a series, a figure, or both. */
export interface LegendItem {
  label: string;
  swatch?: { symbol: 'line' | 'area' | 'up' | 'down'; color: ColorName };
  getValue?: ValueReader;
  /** The default is a whole number. */
  formatValue?(value: number): string;
}

export interface SeriesGroup {
  series: Series[];
  legend: LegendItem[];
}

/** How one indicator is drawn. Every value is read from the indicator that casts the vote. */
export interface IndicatorChart {
  /** Drawn on the price pane. */
  overlay?: SeriesGroup;
  /** Drawn below the price pane. */
  pane?: SeriesGroup & PaneContent;
  /** The number of slots drawn after the latest candle. */
  futureCount?: number;
  /** The number of slots that a mini chart needs to show the cause of the latest vote. */
  slotCount?: number;
}

export function mergeGroups(...groups: Partial<SeriesGroup>[]): SeriesGroup {
  return {
    series: groups.flatMap(({ series = [] }) => series),
    legend: groups.flatMap(({ legend = [] }) => legend),
  };
}

export interface LineOptions extends Pick<LegendItem, 'label' | 'formatValue'> {
  color: ColorName;
  getValue: ValueReader;
  strokeWidth?: number;
}

/** Returns a line with its legend item. */
export function createLineGroup({ color, strokeWidth, ...item }: LineOptions): SeriesGroup {
  return {
    series: [createLineSeries(item.getValue, color, strokeWidth)],
    legend: [{ ...item, swatch: { symbol: 'line', color } }],
  };
}

export function formatPercent(percent: number): string {
  return `${formatNumber(percent)}%`;
}
