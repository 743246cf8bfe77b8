import type { Candle } from '@/src/domain';
import { getChangeColor, type ColorName } from '@/src/theme/colors';
import {
  buildPolylinePath,
  roundCoordinate,
  type PathShape,
  type Point,
  type Shape,
} from './shapes';
import type { TimeScale } from './viewport';

const BODY_WIDTH_RATIO = 0.7;
const MARKER_GAP = 5;
const MARKER_SIZE = 10;

/** Returns null where the value does not exist. */
export type ValueReader = (index: number) => number | null;

/** The scales of one pane in one frame. */
export interface Frame extends TimeScale {
  height: number;
  fontSize: number;
  getY(value: number): number;
}

/** A series draws its visible range as one path for each colour. */
export interface Series {
  /** Returns the values that the pane's y-range has to include. */
  listExtremes?(scale: TimeScale): number[];
  drawShapes(frame: Frame): Shape[];
}

function findExtremes(getValue: ValueReader, { firstIndex, lastIndex }: TimeScale): number[] {
  let min = Infinity;
  let max = -Infinity;
  for (let index = firstIndex; index <= lastIndex; index++) {
    const value = getValue(index);
    if (value === null) continue;
    if (value < min) min = value;
    if (value > max) max = value;
  }
  return min <= max ? [min, max] : [];
}

/** Joins subpaths into one path for each colour. */
export class PathGroup {
  private readonly paths: Partial<Record<ColorName, string>> = {};

  addPath(color: ColorName, path: string): void {
    this.paths[color] = (this.paths[color] ?? '') + path;
  }

  listShapes(paint: 'fill' | 'stroke', style?: Partial<PathShape>): PathShape[] {
    return Object.entries(this.paths).map(([color, path]) => ({ ...style, path, [paint]: color }));
  }
}

export function createCandleSeries(candles: readonly Candle[]): Series {
  return {
    listExtremes: (scale) => [
      ...findExtremes((index) => candles[index]?.low ?? null, scale),
      ...findExtremes((index) => candles[index]?.high ?? null, scale),
    ],
    drawShapes({ firstIndex, lastIndex, slotWidth, getX, getY }) {
      const wicks = new PathGroup();
      const bodies = new PathGroup();
      for (let index = firstIndex; index <= lastIndex && index < candles.length; index++) {
        const { open, high, low, close } = candles[index];
        const color = getChangeColor(close - open);
        const x = getX(index);
        const top = getY(Math.max(open, close));
        const bottom = getY(Math.min(open, close));
        wicks.addPath(color, `M${x} ${getY(high)}V${getY(low)}`);
        // The extra dp keeps an unchanged candle visible.
        bodies.addPath(color, `M${x} ${top - 0.5}V${bottom + 0.5}`);
      }
      return [
        ...wicks.listShapes('stroke', { strokeWidth: Math.min(1, slotWidth / 3) }),
        ...bodies.listShapes('stroke', { strokeWidth: slotWidth * BODY_WIDTH_RATIO }),
      ];
    },
  };
}

/** The line has a gap wherever `getValue` returns null. */
export function createLineSeries(
  getValue: ValueReader,
  stroke: ColorName,
  strokeWidth = 1.5,
): Series {
  return {
    listExtremes: (scale) => findExtremes(getValue, scale),
    drawShapes({ firstIndex, lastIndex, getX, getY }) {
      let path = '';
      let isConnected = false;
      for (let index = firstIndex; index <= lastIndex; index++) {
        const value = getValue(index);
        if (value !== null) {
          // A subpath starts with a short dash, so that an isolated value is visible.
          path += isConnected
            ? `L${getX(index)} ${getY(value)}`
            : `M${getX(index) - 2} ${getY(value)}h2`;
        }
        isConnected = value !== null;
      }
      return [{ path, stroke, strokeWidth }];
    },
  };
}

/** Bars that start at 0. `getDirection` chooses the rise or the fall colour. */
export function createBarSeries(getValue: ValueReader, getDirection: ValueReader): Series {
  return {
    listExtremes: (scale) => [0, ...findExtremes(getValue, scale)],
    drawShapes({ firstIndex, lastIndex, slotWidth, getX, getY }) {
      const bars = new PathGroup();
      const baseY = getY(0);
      for (let index = firstIndex; index <= lastIndex; index++) {
        const value = getValue(index);
        if (value === null) continue;
        bars.addPath(
          getChangeColor(getDirection(index) ?? 0),
          `M${getX(index)} ${baseY}V${getY(value)}`,
        );
      }
      return bars.listShapes('stroke', { strokeWidth: slotWidth * BODY_WIDTH_RATIO, opacity: 0.6 });
    },
  };
}

interface BandStyle {
  /** The colours where the first line is above, and below, the second. */
  colors: [ColorName, ColorName];
  opacity: number;
}

/** Fills the area between two lines that have no gaps. */
export function createBandSeries(
  getFirst: ValueReader,
  getSecond: ValueReader,
  { colors, opacity }: BandStyle,
): Series {
  return {
    drawShapes({ firstIndex, lastIndex, getX, getY }) {
      const areas = new PathGroup();
      let firstEdge: Point[] = [];
      let secondEdge: Point[] = [];
      let gap = 0;
      function closeArea(): void {
        areas.addPath(
          colors[gap < 0 ? 1 : 0],
          buildPolylinePath(firstEdge.concat(secondEdge.reverse())),
        );
      }

      for (let index = firstIndex; index <= lastIndex; index++) {
        const first = getFirst(index);
        const second = getSecond(index);
        if (first === null || second === null) continue;
        const point = { x: getX(index), y: getY(first) };
        const nextGap = first - second;
        const hasCrossed = gap < 0 ? nextGap >= 0 : nextGap < 0;
        if (hasCrossed && firstEdge.length > 0) {
          const share = gap / (gap - nextGap);
          const previousY = firstEdge[firstEdge.length - 1].y;
          const y = roundCoordinate(previousY + share * (point.y - previousY));
          const intersection = { x: getX(index - 1 + share), y };
          firstEdge.push(intersection);
          closeArea();
          firstEdge = [intersection];
          secondEdge = [];
        }
        firstEdge.push(point);
        secondEdge.push({ x: point.x, y: getY(second) });
        gap = nextGap;
      }
      closeArea();
      return areas.listShapes('fill', { opacity });
    },
  };
}

/** Triangles that point at `getValue`: from below where `getDirection` is 1, from above where -1. */
export function createMarkerSeries(getValue: ValueReader, getDirection: ValueReader): Series {
  return {
    drawShapes({ firstIndex, lastIndex, getX, getY }) {
      const markers = new PathGroup();
      for (let index = firstIndex; index <= lastIndex; index++) {
        const direction = getDirection(index);
        const value = getValue(index);
        if (!direction || value === null) continue;
        const tip = `M${getX(index)} ${getY(value) + direction * MARKER_GAP}`;
        markers.addPath(
          getChangeColor(direction),
          `${tip}l${MARKER_SIZE * 0.6} ${direction * MARKER_SIZE}h${-MARKER_SIZE * 1.2}Z`,
        );
      }
      return markers.listShapes('fill', { stroke: 'card' });
    },
  };
}
