import type { Market } from '@/src/domain';
import { fetchMasterNames } from './krxMaster';
import { fetchSuggestions } from './naver/autocomplete';
import { fetchDayChart, fetchTradingDays } from './naver/dayChart';
import { fetchDirectory } from './naver/directory';
import { fetchEtfCategories } from './naver/etfCategories';
import { fetchStockSectors } from './naver/industries';
import { fetchStockEndType } from './naver/integration';
import { getMarket, type Exchange } from './naver/market';
import { fetchSnapshots } from './naver/polling';
import type { QuoteSource, StockIdentity } from './QuoteSource';
import { createSourceClients, type LiveSourceOptions, type SourceClients } from './sourceClients';
import { SourceError } from './SourceError';
import { fetchYahooChart } from './yahooChart';

async function fetchSectors(clients: SourceClients): Promise<Map<string, string>> {
  const stockSectors = await fetchStockSectors(clients.naverStocks);
  try {
    return new Map([...stockSectors, ...(await fetchEtfCategories(clients.naverFinance))]);
  } catch (error) {
    // The ETF list is on a host that Naver is retiring; the stocks' sectors must not depend on it.
    if (error instanceof SourceError) return stockSectors;
    throw error;
  }
}

async function fetchMarket(
  clients: SourceClients,
  code: string,
  exchange: Exchange,
): Promise<Market | null> {
  // Only a KOSPI code can be an ETF or an ETN.
  if (exchange !== 'KOSPI') return exchange;
  return getMarket(exchange, await fetchStockEndType(clients.naverStocks, code, 'search'));
}

async function searchStocks(
  clients: SourceClients,
  query: string,
  knownMarkets: Map<string, Market>,
): Promise<StockIdentity[]> {
  const stocks: StockIdentity[] = [];
  for (const { code, nameKo, exchange } of await fetchSuggestions(clients.naverSearch, query)) {
    const market = knownMarkets.get(code) ?? (await fetchMarket(clients, code, exchange));
    if (market) stocks.push({ code, nameKo, market });
  }
  return stocks;
}

/** The request queues belong to the returned object, so a process must create only one. */
export function createLiveQuoteSource(options: LiveSourceOptions): QuoteSource {
  const { clock } = options;
  const clients = createSourceClients(options);
  return {
    fetchDirectory: () => fetchDirectory(clients.naverStocks, clock.getTime()),
    fetchSectors: () => fetchSectors(clients),
    fetchEnglishNames: async () =>
      new Map([
        ...(await fetchMasterNames(clients.krx, 'stock')),
        ...(await fetchMasterNames(clients.krx, 'etf')),
      ]),
    fetchSnapshots: (codes) => fetchSnapshots(clients.naverPolling, codes, clock.getTime()),
    fetchHistory: (request) =>
      request.provider === 'primary'
        ? fetchDayChart(clients.naverChart, request, clock.getTime())
        : fetchYahooChart(clients.yahoo, request, clock.getTime()),
    fetchTradingDays: () => fetchTradingDays(clients.naverChart, clock.getTime()),
    fetchIsListed: async (code) =>
      (await fetchStockEndType(clients.naverStocks, code, 'job')) !== null,
    searchStocks: (query, knownMarkets) => searchStocks(clients, query, knownMarkets),
  };
}
