import { INDICATOR_IDS, TIMEFRAMES, type IndicatorId, type Timeframe } from '@/src/domain';

const DEFAULT_INDICATOR_IDS: IndicatorId[] = ['movingAverages', 'volume', 'rsi'];

export interface ChartSelection {
  timeframe: Timeframe;
  /** In the order of their panes. */
  indicatorIds: IndicatorId[];
}

function findOption<Option extends string>(
  options: readonly Option[],
  param: unknown,
): Option | undefined {
  return options.find((option) => option.toLowerCase() === String(param).trim().toLowerCase());
}

/** Reads the route's search parameters. A missing or unknown value gives the default. */
export function parseChartParams(params: Record<string, unknown>): ChartSelection {
  const indicatorId = findOption(INDICATOR_IDS, params.indicator);
  return {
    timeframe: findOption(TIMEFRAMES, params.timeframe) ?? 'D',
    indicatorIds: indicatorId
      ? [...new Set<IndicatorId>([indicatorId, 'volume'])]
      : DEFAULT_INDICATOR_IDS,
  };
}
