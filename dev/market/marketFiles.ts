import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { parse } from 'csv-parse/sync';
import type { Candle, Market, Stock } from '@/src/domain';

export const DEFAULT_MARKET_DATA_DIRECTORY = path.resolve(__dirname, '../../../shared/market-data');

export type StockRow = Omit<Stock, 'halted' | 'quote'>;

function parseCsv(content: Buffer): Record<string, string>[] {
  return parse(content, { columns: true, bom: true, trim: true, skip_empty_lines: true });
}

export function readStockFile(dataDirectory: string): StockRow[] {
  return parseCsv(readFileSync(path.join(dataDirectory, 'stocks.csv'))).map((row) => ({
    code: row.code,
    nameKo: row.nameKo,
    nameEn: row.nameEn || null,
    market: row.market as Market,
    sector: row.sector || null,
    marketCap: row.marketCap ? Number(row.marketCap) : null,
    listed: row.listed === 'true',
  }));
}

/** Returns the daily candles of `code` as they are in the file: not normalized. */
export function readCandleFile(dataDirectory: string, code: string): Candle[] {
  const content = gunzipSync(readFileSync(path.join(dataDirectory, 'candles', `${code}.csv.gz`)));
  return parseCsv(content).map((row) => ({
    date: row.date,
    open: Number(row.open),
    high: Number(row.high),
    low: Number(row.low),
    close: Number(row.close),
    volume: Number(row.volume),
  }));
}
