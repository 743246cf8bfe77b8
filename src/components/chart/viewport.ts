import { range } from 'd3-array';
import { clampNumber, roundCoordinate } from './shapes';

const MIN_SLOT_COUNT = 15;
export const MAX_SLOT_COUNT = 250;

/** The visible part of a series. It counts from the latest candle, so older history never moves it. */
export interface Viewport {
  /** The number of candles beyond the right edge. A negative number leaves empty slots there. */
  endOffset: number;
  /** The width of the plot, in candles. */
  slotCount: number;
}

export interface ViewportBounds {
  candleCount: number;
  /** The number of slots that an indicator draws after the latest candle. */
  futureCount: number;
  plotWidth: number;
}

export interface TimeScale {
  /** The inclusive range of the slots that are at least partly visible, including future ones. */
  firstIndex: number;
  lastIndex: number;
  /** The last candle whose center is visible; -1 without candles. */
  lastCandleIndex: number;
  plotWidth: number;
  slotWidth: number;
  getX(index: number): number;
  /** The x of each slot from `firstIndex` to `lastIndex` and a space, formatted once for all paths. */
  xPrefixes: string[];
  /** Returns the index of the visible candle nearest to `x`. */
  findCandleIndex(x: number): number;
}

/** Returns a viewport that `clampViewport` aligns with the end of any series. */
export function createLatestViewport(slotCount: number): Viewport {
  return { endOffset: -Infinity, slotCount };
}

function clampViewport(viewport: Viewport, { candleCount, futureCount }: ViewportBounds): Viewport {
  const maxSlotCount = Math.min(MAX_SLOT_COUNT, candleCount + futureCount + 1);
  const slotCount = clampNumber(viewport.slotCount, MIN_SLOT_COUNT, maxSlotCount);
  // One slot separates the series from the axis, and candles always fill half of the plot.
  const minOffset = -Math.min(futureCount + 1, slotCount / 2);
  return {
    endOffset: clampNumber(viewport.endOffset, minOffset, candleCount - slotCount),
    slotCount,
  };
}

/** A positive `distance`, in dp, is a drag to the right and reveals older candles. */
export function panViewport(
  viewport: Viewport,
  bounds: ViewportBounds,
  distance: number,
): Viewport {
  const { endOffset, slotCount } = clampViewport(viewport, bounds);
  const offsetChange = (distance / bounds.plotWidth) * slotCount;
  return clampViewport({ endOffset: endOffset + offsetChange, slotCount }, bounds);
}

/** Magnifies by `scale`, keeping the candle at `focalX` where it is. */
export function zoomViewport(
  viewport: Viewport,
  bounds: ViewportBounds,
  scale: number,
  focalX: number,
): Viewport {
  const previous = clampViewport(viewport, bounds);
  const { slotCount } = clampViewport(
    { ...previous, slotCount: previous.slotCount / scale },
    bounds,
  );
  const rightShare = 1 - clampNumber(focalX / bounds.plotWidth, 0, 1);
  const endOffset = previous.endOffset + rightShare * (previous.slotCount - slotCount);
  return clampViewport({ endOffset, slotCount }, bounds);
}

export function createTimeScale(viewport: Viewport, bounds: ViewportBounds): TimeScale {
  const { candleCount, plotWidth } = bounds;
  const { endOffset, slotCount } = clampViewport(viewport, bounds);
  const slotWidth = plotWidth / slotCount;
  const rightEdge = candleCount - endOffset - 0.5;
  const leftEdge = rightEdge - slotCount;
  const lastCandleIndex = Math.min(candleCount - 1, Math.floor(rightEdge));
  const firstIndex = Math.max(0, Math.floor(leftEdge));
  const lastIndex = Math.ceil(rightEdge);
  const getX = (index: number): number => roundCoordinate((index - leftEdge) * slotWidth);
  return {
    firstIndex,
    lastIndex,
    lastCandleIndex,
    plotWidth,
    slotWidth,
    getX,
    xPrefixes: range(firstIndex, lastIndex + 1).map((index) => `${getX(index)} `),
    findCandleIndex: (x) =>
      clampNumber(
        Math.round(leftEdge + x / slotWidth),
        Math.max(0, Math.ceil(leftEdge)),
        lastCandleIndex,
      ),
  };
}
