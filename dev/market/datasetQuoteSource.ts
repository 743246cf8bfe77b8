import type { QuoteSource } from '@/server/sources/QuoteSource';
import { SourceError } from '@/server/sources/SourceError';
import type { MarketDataset } from './MarketDataset';
import { scanDataset, type DatasetSummary } from './scanDataset';

const SOURCE_NAME = 'Market data';
const MAX_SEARCH_RESULT_COUNT = 10;

export function createDatasetQuoteSource(dataset: MarketDataset): QuoteSource {
  const stocksByCode = new Map(dataset.stocks.map((stock) => [stock.code, stock]));
  let summaryPromise: Promise<DatasetSummary> | null = null;

  function loadSummary(): Promise<DatasetSummary> {
    summaryPromise ??= scanDataset(dataset).catch((error: Error) => {
      summaryPromise = null;
      throw new SourceError(SOURCE_NAME, null, error.message);
    });
    return summaryPromise;
  }

  function getValuesByCode(field: 'sector' | 'nameEn'): Map<string, string> {
    return new Map(
      dataset.stocks.flatMap(({ code, [field]: value }) => (value ? [[code, value]] : [])),
    );
  }

  return {
    fetchDirectory: async () => ({ entries: (await loadSummary()).entries, isComplete: true }),
    fetchSectors: async () => getValuesByCode('sector'),
    fetchEnglishNames: async () => getValuesByCode('nameEn'),
    fetchTradingDays: async () => (await loadSummary()).tradingDays,
    fetchIsListed: async (code) => stocksByCode.get(code)?.listed ?? false,

    async fetchSnapshots(codes) {
      const requestedCodes = new Set(codes);
      return (await loadSummary()).entries.filter(({ code }) => requestedCodes.has(code));
    },

    async fetchHistory({ code, fromDate }) {
      if (!stocksByCode.has(code)) throw new SourceError(SOURCE_NAME, null, `unknown code ${code}`);
      try {
        const candles = [];
        for (const candle of dataset.readCandlesNewestFirst(code)) {
          if (fromDate !== null && candle.date < fromDate) break;
          candles.push(candle);
        }
        return candles.reverse();
      } catch (error) {
        throw new SourceError(SOURCE_NAME, null, (error as Error).message);
      }
    },

    async searchStocks(query) {
      const text = query.trim().toUpperCase();
      return dataset.stocks
        .filter(
          ({ code, nameKo, listed }) =>
            listed && (code === text || nameKo.toUpperCase().includes(text)),
        )
        .slice(0, MAX_SEARCH_RESULT_COUNT)
        .map(({ code, nameKo, market }) => ({ code, nameKo, market }));
    },
  };
}
