import { maxIndex, minIndex } from 'd3-array';
import {
  buildCapsulePath,
  buildPolylinePath,
  centerLabel,
  roundCoordinate,
  type Shape,
} from '@/src/components/chart/shapes';
import { createValueScale } from '@/src/components/chart/valueScale';
import { addDays, type Candle } from '@/src/domain';
import { formatDate, formatPrice, type Translator } from '@/src/i18n';
import { getChangeColor } from '@/src/theme/colors';

const DAYS_PER_YEAR = 365;
const DOT_RADIUS = 3.5;

interface PriceLineLayout {
  width: number;
  height: number;
  fontSize: number;
}

/** Draws the closes of the year up to the last of `dailyCandles`, with its extremes and dates. */
export function drawPriceLine(
  dailyCandles: readonly Candle[],
  { width, height, fontSize }: PriceLineLayout,
  { language, translate }: Translator,
): Shape[] {
  const lastCandle = dailyCandles.at(-1);
  if (!lastCandle) return [];
  const startDate = addDays(lastCandle.date, -DAYS_PER_YEAR);
  const candles = dailyCandles.filter(({ date }) => date >= startDate);
  const closes = candles.map(({ close }) => close);

  const axisY = height - 2 * fontSize;
  const { getY } = createValueScale(closes, 2 * fontSize, axisY - 2.25 * fontSize);
  const slotWidth = (width - 2 * DOT_RADIUS) / Math.max(1, closes.length - 1);
  const points = closes.map((close, index) => ({
    x: roundCoordinate(DOT_RADIUS + index * slotWidth),
    y: getY(close),
  }));

  function drawExtreme(kind: 'highest' | 'lowest', index: number): Shape[] {
    const { x, y } = points[index];
    const text = translate(`chart.${kind}`, { price: formatPrice(closes[index], language) });
    const direction = kind === 'highest' ? 1 : -1;
    const color = getChangeColor(direction);
    const labelY = y - 1.2 * direction * fontSize;
    return [
      { path: buildCapsulePath({ x, y }, DOT_RADIUS), fill: color },
      centerLabel({ text, x, y: labelY, color, isBold: true }, width, fontSize),
    ];
  }

  return [
    { path: `M0 ${axisY}H${width}`, stroke: 'hairline' },
    { path: buildPolylinePath(points), stroke: 'secondaryText', strokeWidth: 1.75 },
    { text: formatDate(candles[0].date, language), x: 0, y: axisY + fontSize },
    { text: formatDate(lastCandle.date, language), x: width, y: axisY + fontSize, anchor: 'end' },
    ...drawExtreme('highest', maxIndex(closes)),
    ...drawExtreme('lowest', minIndex(closes)),
  ];
}
