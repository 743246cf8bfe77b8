import type { Candle, Stock } from '@/src/domain';

/** The daily price limit is 30%, so an open beyond this ratio or its inverse is not a price move. */
const MIN_OPEN_RATIO = 0.6;
const FIRST_REPAIR_DATE = '2001-01-01';
/** The stored close includes the after-market; the exchange's base price does not. */
const CONFIRMATION_TOLERANCE = 0.1;
/** Keeps a rescaled value short in JSON. */
const SIGNIFICANT_DIGIT_COUNT = 7;

/** A split or similar event on `date` that the source did not apply to earlier candles. */
export interface MissedAdjustment {
  date: string;
  /** The open of `date` divided by the previous close. */
  ratio: number;
}

/** A gap is real if the exchange's change leads from the previous close into the day's range. */
function isGapConfirmed(previousClose: number, candle: Candle, changePct?: number): boolean {
  if (changePct === undefined) return false;
  const impliedPrice = previousClose * (1 + changePct / 100);
  return (
    impliedPrice >= candle.low * (1 - CONFIRMATION_TOLERANCE) &&
    impliedPrice <= candle.high * (1 + CONFIRMATION_TOLERANCE)
  );
}

/** `candles` are normalized; `changePctByDate` holds the exchange's known percent changes. */
export function findMissedAdjustments(
  stock: Pick<Stock, 'market' | 'listed'>,
  candles: Candle[],
  changePctByDate: Map<string, number>,
): MissedAdjustment[] {
  if (stock.market === 'ETF' || !stock.listed) return [];
  const adjustments: MissedAdjustment[] = [];
  for (let index = 1; index < candles.length; index++) {
    const candle = candles[index];
    const previousClose = candles[index - 1].close;
    const ratio = candle.open / previousClose;
    if (
      (ratio < MIN_OPEN_RATIO || ratio > 1 / MIN_OPEN_RATIO) &&
      candle.date >= FIRST_REPAIR_DATE &&
      !isGapConfirmed(previousClose, candle, changePctByDate.get(candle.date))
    ) {
      adjustments.push({ date: candle.date, ratio });
    }
  }
  return adjustments;
}

function roundValue(value: number): number {
  return Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT));
}

/** Multiplies the prices before each adjustment by its ratio, and divides the volumes by it. */
export function applyAdjustments(candles: Candle[], adjustments: MissedAdjustment[]): Candle[] {
  return candles.map((candle) => {
    const factor = adjustments.reduce(
      (product, { date, ratio }) => (candle.date < date ? product * ratio : product),
      1,
    );
    if (factor === 1) return candle;
    return {
      date: candle.date,
      open: roundValue(candle.open * factor),
      high: roundValue(candle.high * factor),
      low: roundValue(candle.low * factor),
      close: roundValue(candle.close * factor),
      volume: roundValue(candle.volume / factor),
    };
  });
}
