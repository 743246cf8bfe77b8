import { DAY_MS, type Candle, type Language, type Timeframe } from '@/src/domain';
import { formatMonthDay, formatYearMonth } from '@/src/i18n';
import { estimateTextWidth, type TextShape } from './shapes';
import type { TimeScale } from './viewport';

const DAYS_PER_MONTH = 30.4;
const DAYS_PER_CANDLE: Record<Timeframe, number> = { D: 1.45, W: 7, M: DAYS_PER_MONTH };
const FIRST_MONDAY_MS = Date.parse('1970-01-05');

/** The first candle of each period gets a label. */
interface TickInterval {
  dayCount: number;
  /** The space that a label needs, in ems. */
  labelWidth: number;
  getPeriodIndex(date: string): number;
  formatLabel(date: string, language: Language): string;
}

function createWeekInterval(weekCount: number): TickInterval {
  const dayCount = 7 * weekCount;
  return {
    dayCount,
    labelWidth: 5.5,
    getPeriodIndex: (date) =>
      Math.floor((Date.parse(date) - FIRST_MONDAY_MS) / (dayCount * DAY_MS)),
    formatLabel: formatMonthDay,
  };
}

function createMonthInterval(monthCount: number): TickInterval {
  const isYearly = monthCount >= 12;
  return {
    dayCount: DAYS_PER_MONTH * monthCount,
    labelWidth: isYearly ? 3.5 : 6,
    getPeriodIndex: (date) =>
      Math.floor((12 * Number(date.slice(0, 4)) + Number(date.slice(5, 7)) - 1) / monthCount),
    formatLabel: isYearly ? (date) => date.slice(0, 4) : formatYearMonth,
  };
}

const TICK_INTERVALS = [
  ...[1, 2].map(createWeekInterval),
  ...[1, 2, 3, 4, 6, 12, 24, 60].map(createMonthInterval),
];

export interface DateAxisLayout {
  candles: readonly Candle[];
  timeframe: Timeframe;
  scale: TimeScale;
  fontSize: number;
}

/** Labels calendar boundaries, so that a label stays with its candle during a pan. */
export function drawDateAxis(
  { candles, timeframe, scale, fontSize }: DateAxisLayout,
  language: Language,
): TextShape[] {
  const dayWidth = scale.slotWidth / DAYS_PER_CANDLE[timeframe];
  const interval = TICK_INTERVALS.find(
    ({ dayCount, labelWidth }) => dayCount * dayWidth >= labelWidth * fontSize,
  );
  if (!interval) return [];

  const labels: TextShape[] = [];
  let occupiedX = 0;
  let previousPeriodIndex: number | undefined;
  for (let index = scale.firstIndex; index <= scale.lastCandleIndex; index++) {
    const { date } = candles[index];
    const periodIndex = interval.getPeriodIndex(date);
    if (periodIndex === previousPeriodIndex) continue;
    previousPeriodIndex = periodIndex;
    const text = interval.formatLabel(date, language);
    const x = scale.getX(index);
    const halfWidth = estimateTextWidth(text, fontSize) / 2;
    // Holidays and trading halts shorten a period.
    if (x - halfWidth < occupiedX) continue;
    occupiedX = x + halfWidth;
    labels.push({ text, x, y: fontSize, anchor: 'middle' });
  }
  return labels;
}
