import { listWeekdays } from '@/dev/market/generateCandles';
import type { Candle } from '@/src/domain';
import type { Upstream } from '@/test/upstream';

/** The last day of every initial history, and the trading week after it. */
export const FRIDAY = '2026-11-06';
export const MONDAY = '2026-11-09';
export const TUESDAY = '2026-11-10';
export const WEDNESDAY = '2026-11-11';
export const THURSDAY = '2026-11-12';

export const HISTORY_LENGTH = 40;
const BASE_PRICE = 10_000;

export function getSeoulInstant(date: string, time: string): Date {
  return new Date(`${date}T${time}:00+09:00`);
}

export function createCandle(date: string, close: number, fields: Partial<Candle> = {}): Candle {
  return { date, open: close, high: close, low: close, close, volume: 1000, ...fields };
}

export function createHaltedCandle(date: string, close: number): Candle {
  return { date, open: 0, high: 0, low: 0, close, volume: 0 };
}

export function createHistory(close = BASE_PRICE, candleCount = HISTORY_LENGTH): Candle[] {
  return listWeekdays(candleCount, FRIDAY).map((date) => createCandle(date, close));
}

/** Adds the stock that gives the trading days, and one that makes KOSDAQ's directory complete. */
export function addRequiredStocks(market: Upstream['market']): void {
  market.addStock({
    code: '005930',
    nameKo: '삼성전자',
    marketCap: 1.7e15,
    candles: createHistory(),
  });
  market.addStock({ code: '247540', market: 'KOSDAQ', marketCap: 1e13, candles: createHistory() });
}

/** Sets the market's time. A stock without a candle for `date` gets one at its last close. */
export function advanceMarket(market: Upstream['market'], date: string, time: string): void {
  market.status = time < '20:00' ? 'OPEN' : 'CLOSE';
  market.quoteTime = time < '20:00' ? time : '20:00';
  for (const { candles, status } of market.getListedStocks()) {
    const lastCandle = candles.at(-1);
    if (!lastCandle || lastCandle.date >= date) continue;
    candles.push((status === 'halted' ? createHaltedCandle : createCandle)(date, lastCandle.close));
  }
}
