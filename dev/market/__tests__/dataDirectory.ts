import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

export const STOCK_HEADER = 'code,nameKo,nameEn,market,sector,marketCap,listed';
export const CANDLE_HEADER = 'date,open,high,low,close,volume';

/** Gives each test an empty temporary market data directory. */
export function setUpDataDirectory() {
  const directory = {
    path: '',
    writeStocks: (content) => writeFileSync(path.join(directory.path, 'stocks.csv'), content),
    writeCandles: (code, content) =>
      writeFileSync(path.join(directory.path, 'candles', `${code}.csv.gz`), gzipSync(content)),
  };
  beforeEach(() => {
    directory.path = mkdtempSync(path.join(tmpdir(), 'market-data-'));
    mkdirSync(path.join(directory.path, 'candles'));
  });
  afterEach(() => rmSync(directory.path, { recursive: true }));
  return directory;
}
