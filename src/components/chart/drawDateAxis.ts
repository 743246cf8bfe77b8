import { DAY_MS, type Candle, type Language, type Timeframe } from '@/src/domain';
import { formatDate, formatMonthDay, formatYearMonth } from '@/src/i18n';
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
  formatWithYear(date: string, language: Language): string;
  formatWithoutYear(date: string, language: Language): string;
}

function formatYear(date: string): string {
  return date.slice(0, 4);
}

function formatMonth(date: string, language: Language): string {
  return formatYearMonth(date, language).replace(/ ?\d{4}[년年]? ?/, '');
}

function createWeekInterval(weekCount: number): TickInterval {
  const dayCount = 7 * weekCount;
  return {
    dayCount,
    labelWidth: 6,
    getPeriodIndex: (date) =>
      Math.floor((Date.parse(date) - FIRST_MONDAY_MS) / (dayCount * DAY_MS)),
    formatWithYear: formatDate,
    formatWithoutYear: formatMonthDay,
  };
}

function createMonthInterval(monthCount: number): TickInterval {
  return {
    dayCount: DAYS_PER_MONTH * monthCount,
    labelWidth: 4.2,
    getPeriodIndex: (date) =>
      Math.floor((12 * Number(date.slice(0, 4)) + Number(date.slice(5, 7)) - 1) / monthCount),
    formatWithYear: monthCount < 12 ? formatYearMonth : formatYear,
    formatWithoutYear: formatMonth,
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

/**
 * Labels calendar boundaries, so that a label stays with its candle during a pan. Only the first
 * label of each year includes the year.
 */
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
  let labeledYear = '';
  let previousPeriodIndex: number | undefined;
  for (let index = scale.firstIndex; index <= scale.lastCandleIndex; index++) {
    const { date } = candles[index];
    const periodIndex = interval.getPeriodIndex(date);
    const isPeriodStart = periodIndex !== previousPeriodIndex;
    previousPeriodIndex = periodIndex;
    // The oldest candle keeps its label at the left edge.
    if (!isPeriodStart || (index > 0 && scale.getX(index) < 2 * fontSize)) continue;

    const formatLabel =
      formatYear(date) === labeledYear ? interval.formatWithoutYear : interval.formatWithYear;
    const text = formatLabel(date, language);
    const halfWidth = estimateTextWidth(text, fontSize) / 2;
    const x = Math.max(halfWidth, scale.getX(index));
    if (x - halfWidth < occupiedX) continue;
    occupiedX = x + halfWidth;
    labeledYear = formatYear(date);
    labels.push({ text, x, y: fontSize, anchor: 'middle' });
  }
  return labels;
}
