import { z } from 'zod';
import { getSeoulDateAndTime, type DateAndTime, type QuoteSession } from '@/src/domain';
import {
  AFTER_MARKET_START_TIME,
  REGULAR_END_TIME,
  TRADING_END_TIME,
  TRADING_START_TIME,
} from '../../marketHours';
import type { SourceQuote, StockSnapshot } from '../QuoteSource';

/** Naver sends a number as a string and has several spellings for a missing one. */
export const numberSchema = z
  .union([
    z.enum(['-', '', 'N/A']).transform(() => null),
    z
      .string()
      .regex(/^[+-]?\d[\d,]*(\.\d+)?$/)
      .transform((text) => Number(text.replaceAll(',', ''))),
  ])
  .nullable()
  .default(null);

/** A price or a market cap, for which 0 also means missing. */
export const amountSchema = numberSchema.transform((amount) =>
  amount !== null && amount > 0 ? amount : null,
);

/** The fields that rows of the stock directory and of the polling endpoint have in common. */
export const quoteRowSchema = z.object({
  itemCode: z.string(),
  tradableStatus: z.string().nullish(),
  marketStatus: z.string().nullish(),
  marketSessionType: z.string().nullish(),
  localTradedAt: z.iso.datetime({ offset: true }).nullish(),
  openPriceRaw: amountSchema,
  highPriceRaw: amountSchema,
  lowPriceRaw: amountSchema,
  closePriceRaw: amountSchema,
  accumulatedTradingVolumeRaw: numberSchema,
  compareToPreviousClosePriceRaw: numberSchema,
  fluctuationsRatio: numberSchema,
});

type QuoteRow = z.infer<typeof quoteRowSchema>;

function getSession(row: QuoteRow, updateTime: DateAndTime, now: Date): QuoteSession {
  // CLOSE alone is not final: the market also closes between its regular session and after-market.
  const tradingEnd = new Date(`${updateTime.date}T${TRADING_END_TIME}+09:00`);
  if (row.marketStatus === 'CLOSE' && now >= tradingEnd) return 'FINAL';
  const isAfterMarket = row.marketSessionType
    ? row.marketSessionType === 'afterMarket'
    : updateTime.time >= AFTER_MARKET_START_TIME;
  return isAfterMarket ? 'AFTER_MARKET' : 'REGULAR';
}

/** A row that is updated between the two sessions holds the regular session's last price. */
function getPriceTime(row: QuoteRow, { time }: DateAndTime): string {
  const isBetweenSessions =
    row.marketStatus === 'CLOSE' && time > REGULAR_END_TIME && time < AFTER_MARKET_START_TIME;
  return isBetweenSessions ? REGULAR_END_TIME : time;
}

function buildQuote(row: QuoteRow, now: Date): SourceQuote | null {
  if (row.closePriceRaw === null || !row.localTradedAt) return null;
  const updateTime = getSeoulDateAndTime(new Date(row.localTradedAt));
  // Before the open, a row has today's date with the previous close and a change of 0.
  if (row.marketStatus === 'PREOPEN' || updateTime.time < TRADING_START_TIME) return null;
  return {
    date: updateTime.date,
    time: getPriceTime(row, updateTime),
    session: getSession(row, updateTime, now),
    open: row.openPriceRaw,
    high: row.highPriceRaw,
    low: row.lowPriceRaw,
    close: row.closePriceRaw,
    volume: row.accumulatedTradingVolumeRaw,
    change: row.compareToPreviousClosePriceRaw,
    changePct: row.fluctuationsRatio,
  };
}

function getStatus({ tradableStatus }: QuoteRow): StockSnapshot['status'] {
  if (!tradableStatus) return null;
  return tradableStatus === 'halt' ? 'halted' : 'tradable';
}

export function buildSnapshot(row: QuoteRow, marketCap: number | null, now: Date): StockSnapshot {
  return { code: row.itemCode, marketCap, status: getStatus(row), quote: buildQuote(row, now) };
}
