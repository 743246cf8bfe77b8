import path from 'node:path';
import type { Candle, Stock } from '@/src/domain';
import { readRowsInReverse } from './csvFile';
import {
  allowEmpty,
  booleanField,
  codeField,
  dateField,
  marketField,
  numberField,
  textField,
} from './fieldTypes';

export const DEFAULT_MARKET_DATA_DIRECTORY = path.resolve(__dirname, '../../../shared/market-data');

const STOCK_COLUMNS = ['code', 'nameKo', 'nameEn', 'market', 'sector', 'marketCap', 'listed'];
const CANDLE_COLUMNS = ['date', 'open', 'high', 'low', 'close', 'volume'];

export type StockRow = Omit<Stock, 'halted' | 'quote'>;

export function readStockFile(dataDirectory: string): StockRow[] {
  const filePath = path.join(dataDirectory, 'stocks.csv');
  const laterCodes = new Set<string>();
  const rows = readRowsInReverse(filePath, STOCK_COLUMNS, (readField) => {
    const code = readField('code', codeField);
    if (laterCodes.has(code)) throw new Error(`code ${code} is repeated on a later line`);
    laterCodes.add(code);
    return {
      code,
      nameKo: readField('nameKo', textField),
      nameEn: readField('nameEn', allowEmpty(textField)),
      market: readField('market', marketField),
      sector: readField('sector', allowEmpty(textField)),
      marketCap: readField('marketCap', allowEmpty(numberField)),
      listed: readField('listed', booleanField),
    };
  });
  const stocks = [...rows].reverse();
  if (stocks.length === 0) throw new Error(`${filePath} has no stock rows`);
  return stocks;
}

export function getCandleFilePath(dataDirectory: string, code: string): string {
  return path.join(dataDirectory, 'candles', `${code}.csv.gz`);
}

/** Yields the daily candles of `code`, parsing each only when it is requested. */
export function readCandlesNewestFirst(dataDirectory: string, code: string): Iterable<Candle> {
  let nextDate: string | null = null;
  return readRowsInReverse(getCandleFilePath(dataDirectory, code), CANDLE_COLUMNS, (readField) => {
    const date = readField('date', dateField);
    if (nextDate !== null && date >= nextDate) {
      throw new Error(`dates must be in ascending order, but ${date} is followed by ${nextDate}`);
    }
    nextDate = date;
    return {
      date,
      open: readField('open', numberField),
      high: readField('high', numberField),
      low: readField('low', numberField),
      close: readField('close', numberField),
      volume: readField('volume', numberField),
    };
  });
}

/** Returns the daily candles of `code` as they are in the file: not normalized. */
export function readCandleFile(dataDirectory: string, code: string): Candle[] {
  return [...readCandlesNewestFirst(dataDirectory, code)].reverse();
}
