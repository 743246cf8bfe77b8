import { z } from 'zod';
import { addDays, getSeoulDateAndTime, type Candle } from '@/src/domain';
import { TRADING_START_TIME } from '../../marketHours';
import type { SourceClient } from '../http/sourceClient';
import { orderCandles } from '../orderCandles';
import type { HistoryRequest } from '../QuoteSource';
import { REFERENCE_STOCK } from '../referenceStock';
import { SourceError } from '../SourceError';

/** Naver's earlier bars are not adjusted for splits. */
const FIRST_ADJUSTED_DATE = '1990-03-02';
const TRADING_DAY_LOOKBACK_DAYS = 90;

const barSchema = z.object({
  localDate: z
    .string()
    .transform((text) => text.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3'))
    .pipe(z.iso.date()),
  openPrice: z.number().nonnegative(),
  highPrice: z.number().nonnegative(),
  lowPrice: z.number().nonnegative(),
  closePrice: z.number().nonnegative(),
  accumulatedTradingVolume: z.number().nonnegative(),
});

const bodySchema = z.array(barSchema);

export async function fetchDayChart(
  client: SourceClient,
  { code, fromDate, priority }: Pick<HistoryRequest, 'code' | 'fromDate' | 'priority'>,
  now: Date,
): Promise<Candle[]> {
  const bars = await client.fetchJson({
    path: `/chart/domestic/item/${encodeURIComponent(code)}/day`,
    query: {
      startDateTime: `${(fromDate ?? FIRST_ADJUSTED_DATE).replaceAll('-', '')}000000`,
      endDateTime: `${getSeoulDateAndTime(now).date.replaceAll('-', '')}235959`,
    },
    schemas: { 200: bodySchema },
    priority,
  });
  return orderCandles(
    bars.map((bar) => ({
      date: bar.localDate,
      open: bar.openPrice,
      high: bar.highPrice,
      low: bar.lowPrice,
      close: bar.closePrice,
      volume: bar.accumulatedTradingVolume,
    })),
  );
}

export async function fetchTradingDays(client: SourceClient, now: Date): Promise<string[]> {
  const { date: today, time } = getSeoulDateAndTime(now);
  const fromDate = addDays(today, -TRADING_DAY_LOOKBACK_DAYS);
  const candles = await fetchDayChart(
    client,
    { code: REFERENCE_STOCK.code, fromDate, priority: 'job' },
    now,
  );
  const dates = candles
    .map(({ date }) => date)
    .filter((date) => date < today || time >= TRADING_START_TIME);
  if (dates.length === 0) {
    throw new SourceError(client.name, 200, `${REFERENCE_STOCK.code} has no bar since ${fromDate}`);
  }
  return dates;
}
