import type { AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import type { Candle, Market, Stock, Timeframe } from '@/src/domain';
import { createHttpClient, DIRECTORY_RETRY_POLICY, type BackendConfig } from './httpClient';
import { parseStockList } from './parseStockList';
import {
  batchResponseSchema,
  candleColumnsSchema,
  decodeCandles,
  encodeCandles,
  formatBatchItems,
  sectorsResponseSchema,
  type BatchItem,
  type BatchOutcome,
  type SectorsResponse,
} from './wire';

interface StockListOptions {
  /** Keeps asking, for a bounded time, while the server is loading its stock directory. */
  waitsForDirectory: boolean;
  signal?: AbortSignal;
}

/** Every method rejects when the request fails or the body does not match its wire schema. */
export interface ApiClient {
  fetchStocks(market: Market, options: StockListOptions): Promise<Stock[]>;
  searchStocks(query: string, signal?: AbortSignal): Promise<Stock[]>;
  fetchSectors(signal?: AbortSignal): Promise<SectorsResponse>;
  /** Resolves to the whole history, oldest first. */
  fetchCandles(code: string, timeframe: Timeframe, signal?: AbortSignal): Promise<Candle[]>;
  fetchBatch(items: BatchItem[], signal?: AbortSignal): Promise<BatchOutcome[]>;
}

const candleRowsSchema = z.custom<Candle[]>(
  (rows) => Array.isArray(rows) && !rows.includes(null),
  'Expected an array of candles',
);

/** Validates by column, which costs a fraction of an object schema for each of 8,000 candles. */
function parseCandles(body: unknown): Candle[] {
  return decodeCandles(candleColumnsSchema.parse(encodeCandles(candleRowsSchema.parse(body))));
}

export function createApiClient(backend: BackendConfig): ApiClient {
  const httpClient = createHttpClient(backend);

  async function fetchBody(path: string, config: AxiosRequestConfig): Promise<unknown> {
    return (await httpClient.get<unknown>(path, config)).data;
  }

  return {
    fetchStocks: (market, { waitsForDirectory, signal }) =>
      fetchBody('/stocks', {
        params: { market },
        signal,
        'axios-retry': waitsForDirectory ? DIRECTORY_RETRY_POLICY : undefined,
      }).then(parseStockList),
    searchStocks: (query, signal) =>
      fetchBody('/search', { params: { q: query }, signal }).then(parseStockList),
    fetchSectors: (signal) => fetchBody('/sectors', { signal }).then(sectorsResponseSchema.parse),
    fetchCandles: (code, timeframe, signal) =>
      fetchBody('/candles', { params: { code, tf: timeframe }, signal }).then(parseCandles),
    fetchBatch: (items, signal) =>
      fetchBody('/candles/batch', { params: { stocks: formatBatchItems(items) }, signal }).then(
        batchResponseSchema.parse,
      ),
  };
}
