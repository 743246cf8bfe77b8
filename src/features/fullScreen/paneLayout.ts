import { clampNumber } from '@/src/components/chart/shapes';

/** The split is the price pane's percent of the height that the panes share. */
export const SPLIT_PERCENT = { min: 10, initial: 60, max: 90, step: 10 };
export const DIVIDER_HEIGHT = 16;
const MIN_INDICATOR_PANE_HEIGHT = 76;

export function clampSplit(percent: number): number {
  return clampNumber(percent, SPLIT_PERCENT.min, SPLIT_PERCENT.max);
}

/** Returns the split after a drag of `translationY` dp in a chart that is `chartHeight` high. */
export function moveSplit(startPercent: number, translationY: number, chartHeight: number): number {
  return clampSplit(startPercent + (100 * translationY) / (chartHeight - DIVIDER_HEIGHT));
}

export function findPaneIndex(y: number, paneHeight: number, paneCount: number): number {
  return clampNumber(Math.floor(y / paneHeight), 0, paneCount - 1);
}

interface PaneHeights {
  topHeight: number;
  /** The height of each indicator pane. Panes that do not fit below the divider scroll. */
  lowerHeight: number;
}

export function computePaneHeights(
  chartHeight: number,
  splitPercent: number,
  lowerPaneCount: number,
): PaneHeights {
  if (lowerPaneCount === 0) return { topHeight: chartHeight, lowerHeight: 0 };
  const sharedHeight = chartHeight - DIVIDER_HEIGHT;
  const topHeight = Math.round((sharedHeight * splitPercent) / 100);
  const lowerHeight = Math.floor((sharedHeight - topHeight) / lowerPaneCount);
  // Two panes fit below the initial split, even in landscape.
  const minHeight = Math.min(MIN_INDICATOR_PANE_HEIGHT, Math.floor(sharedHeight / 5));
  return { topHeight, lowerHeight: Math.max(minHeight, lowerHeight) };
}
