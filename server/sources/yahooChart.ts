import { z } from 'zod';
import { DAY_MS, getSeoulDateAndTime, type Candle } from '@/src/domain';
import type { SourceClient } from './http/sourceClient';
import { orderCandles } from './orderCandles';
import type { HistoryRequest } from './QuoteSource';

const columnSchema = z.array(z.number().nonnegative().nullable()).default([]);

/** `adjclose` is not read: it also deducts dividends, which the exchange's prices do not. */
const quoteSchema = z.object({
  open: columnSchema,
  high: columnSchema,
  low: columnSchema,
  close: columnSchema,
  volume: columnSchema,
});

/** An empty range has neither `timestamp` nor columns. */
const resultSchema = z
  .object({
    timestamp: z.array(z.uint32()).default([]),
    indicators: z.object({ quote: z.tuple([quoteSchema]) }),
  })
  .refine(
    ({ timestamp, indicators }) =>
      Object.values(indicators.quote[0]).every((column) => column.length === timestamp.length),
    'the quote columns and timestamp differ in length',
  );

const bodySchema = z.object({ chart: z.object({ result: z.tuple([resultSchema]) }) });

function formatUnixSeconds(timestampMs: number): string {
  return String(Math.floor(timestampMs / 1000));
}

export async function fetchYahooChart(
  client: SourceClient,
  { code, market, fromDate, priority }: Omit<HistoryRequest, 'provider'>,
  now: Date,
): Promise<Candle[]> {
  const { chart } = await client.fetchJson({
    path: `/v8/finance/chart/${encodeURIComponent(code)}.${market === 'KOSDAQ' ? 'KQ' : 'KS'}`,
    query: {
      period1: formatUnixSeconds(fromDate ? Date.parse(`${fromDate}T00:00+09:00`) : 0),
      period2: formatUnixSeconds(now.getTime() + DAY_MS),
      interval: '1d',
    },
    schemas: { 200: bodySchema },
    priority,
  });
  const [{ timestamp, indicators }] = chart.result;
  const [columns] = indicators.quote;
  const rows = timestamp.map((unixSeconds, index) => ({
    date: getSeoulDateAndTime(new Date(unixSeconds * 1000)).date,
    open: columns.open[index],
    high: columns.high[index],
    low: columns.low[index],
    close: columns.close[index],
    volume: columns.volume[index],
  }));
  return orderCandles(rows.filter((row): row is Candle => !Object.values(row).includes(null)));
}
