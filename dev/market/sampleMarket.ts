import { addDays, getWeekdayIndex, MARKETS, type Market } from '@/src/domain';
import type { MarketDataset } from './MarketDataset';
import type { StockRow } from './marketFiles';
import { createRandom, shuffleItems, type Random } from './random';
import { listCompanyNames, listEtfNames } from './sampleNames';
import { generateSampleCandles, type SampleSeries } from './sampleSeries';
import { SPECIAL_LISTINGS, type SampleListing } from './specialListings';

const MARKET_SEED = 1;
const MARKET_PROFILES: Record<Market, { stockCount: number; maxMarketCap: number }> = {
  KOSPI: { stockCount: 938, maxMarketCap: 300e12 },
  KOSDAQ: { stockCount: 1831, maxMarketCap: 25e12 },
  ETF: { stockCount: 1114, maxMarketCap: 20e12 },
};
/** Market caps fall with rank by a power law. */
const MARKET_CAP_EXPONENT = 1.2;
/** Sample codes begin with 8, which keeps them apart from the codes of real stocks. */
const FIRST_CODE = 800_100;

const FIRST_TRADING_DAY = '2005-01-03';
const LAST_LISTING_DATE = '2025-06-30';
const LARGE_STOCK_COUNT = 50;
const LARGE_STOCK_MAX_AGE_DAYS = 20 * 365;
const SMALL_STOCK_MAX_AGE_DAYS = 5 * 365;

function generateSeries(seed: number, rank: number, getRandom: Random): SampleSeries {
  const maxAgeDays =
    rank <= LARGE_STOCK_COUNT ? LARGE_STOCK_MAX_AGE_DAYS : SMALL_STOCK_MAX_AGE_DAYS;
  return {
    seed,
    listingDate: addDays(LAST_LISTING_DATE, -Math.floor(getRandom(0, maxAgeDays))),
    basePrice: Math.round(10 ** getRandom(3.2, 5.5)),
  };
}

function generateListings(): SampleListing[] {
  const getRandom = createRandom(MARKET_SEED);
  const companyNames = shuffleItems(listCompanyNames(), getRandom);
  const etfNames = shuffleItems(listEtfNames(), getRandom);
  const listings = [...SPECIAL_LISTINGS];
  for (const market of MARKETS) {
    const { stockCount, maxMarketCap } = MARKET_PROFILES[market];
    const specialCount = SPECIAL_LISTINGS.filter((listing) => listing.market === market).length;
    const unusedNames = market === 'ETF' ? etfNames : companyNames;
    unusedNames.splice(0, stockCount - specialCount).forEach((name, index) => {
      const rank = index + 1;
      const codeNumber = FIRST_CODE + 10 * listings.length;
      listings.push({
        code: String(codeNumber),
        ...name,
        market,
        marketCap: Math.round(maxMarketCap / rank ** MARKET_CAP_EXPONENT),
        series: generateSeries(codeNumber, rank, getRandom),
      });
    });
  }
  return listings;
}

function listTradingDays(endDate: string): string[] {
  const dates: string[] = [];
  for (let date = FIRST_TRADING_DAY; date <= endDate; date = addDays(date, 1)) {
    if (getWeekdayIndex(date) < 5) dates.push(date);
  }
  return dates;
}

function toStockRow({ series, ...stock }: SampleListing): StockRow {
  return { ...stock, listed: true };
}

/** Returns the same fictional stocks on every call, as many as the real market has. */
export function generateSampleStocks(): StockRow[] {
  return generateListings().map(toStockRow);
}

/** Returns the sample market with a candle on every weekday up to `endDate`. */
export function createSampleDataset(endDate: string): MarketDataset {
  const listings = generateListings();
  const seriesByCode = Object.fromEntries(listings.map(({ code, series }) => [code, series]));
  const tradingDays = listTradingDays(endDate);
  return {
    fingerprint: listings,
    stocks: listings.map(toStockRow),
    readCandlesNewestFirst: (code) =>
      generateSampleCandles(seriesByCode[code], tradingDays).reverse(),
  };
}
