import { statSync } from 'node:fs';
import type { MarketDataset } from './MarketDataset';
import { getCandleFilePath, readCandlesNewestFirst, readStockFile } from './marketFiles';

/** Throws when `stocks.csv` is malformed or names a stock that has no candle file. */
export function openFileDataset(dataDirectory: string): MarketDataset {
  const stocks = readStockFile(dataDirectory);
  const candleFileVersions = stocks.map(({ code }) => {
    const filePath = getCandleFilePath(dataDirectory, code);
    const stats = statSync(filePath, { throwIfNoEntry: false });
    if (!stats) throw new Error(`${filePath} does not exist, but stocks.csv has code ${code}`);
    return [stats.size, stats.mtimeMs];
  });
  return {
    fingerprint: [dataDirectory, stocks, candleFileVersions],
    stocks,
    readCandlesNewestFirst: (code) => readCandlesNewestFirst(dataDirectory, code),
  };
}
