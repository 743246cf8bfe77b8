import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { generateCandles } from '@/dev/market/generateCandles';

const STOCK_COUNT = 90;
const MARKETS = ['KOSPI', 'KOSDAQ', 'ETF'];
const SECTORS = ['반도체와반도체장비', '자동차', '은행', '제약'];

function formatCsv(rows) {
  return [Object.keys(rows[0]), ...rows.map(Object.values)]
    .map((cells) => cells.join(','))
    .join('\n');
}

/** Writes a small fictional market in the format of `MARKET_DATA_DIRECTORY`. */
export function writeMarketFiles(dataDirectory) {
  const stocks = Array.from({ length: STOCK_COUNT }, (_, index) => ({
    code: String(900000 + 10 * index),
    nameKo: `가상기업${index + 1}`,
    nameEn: `Fictional ${index + 1}`,
    market: MARKETS[index % MARKETS.length],
    sector: SECTORS[index % SECTORS.length],
    marketCap: (STOCK_COUNT - index) * 1e11,
    listed: true,
  }));
  writeFileSync(path.join(dataDirectory, 'stocks.csv'), formatCsv(stocks));
  mkdirSync(path.join(dataDirectory, 'candles'));
  stocks.forEach(({ code }, seed) => {
    const candles = generateCandles({
      seed,
      candleCount: 900,
      endDate: '2026-11-06',
      basePrice: 1_500_000,
    });
    writeFileSync(
      path.join(dataDirectory, 'candles', `${code}.csv.gz`),
      gzipSync(formatCsv(candles)),
    );
  });
}
