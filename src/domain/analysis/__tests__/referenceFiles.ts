import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import { DEFAULT_MARKET_DATA_DIRECTORY, readCandleFile } from '@/dev/market/marketFiles';
import { REFERENCE_DIRECTORY } from '@/test/referenceData';
import { normalizeCandles } from '../../candles';

export function readExpectedRows(fileName: string): Record<string, string>[] {
  return parse(readFileSync(path.join(REFERENCE_DIRECTORY, 'expected', fileName)), {
    columns: true,
  });
}

export function readDailyCandles(code: string) {
  return normalizeCandles(readCandleFile(DEFAULT_MARKET_DATA_DIRECTORY, code));
}

/** Matches a number that rounds to `field` at `decimalCount` decimals, or null for an empty field. */
export function matchRounded(field: string, decimalCount: number) {
  // A precision just under `decimalCount` accepts both roundings of an exact half.
  return field === '' ? null : expect.closeTo(Number(field), decimalCount - 0.01);
}
