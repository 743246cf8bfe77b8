import { addDays, getSeoulDateAndTime } from '@/src/domain';
import { fetchMasterNames } from './krxMaster';
import { fetchSuggestions } from './naver/autocomplete';
import { fetchDayChart } from './naver/dayChart';
import { fetchExchangeDirectory } from './naver/directory';
import { fetchEtfCategories } from './naver/etfCategories';
import { fetchIndustries, fetchIndustryCodes } from './naver/industries';
import { fetchStockEndType } from './naver/integration';
import type { Exchange } from './naver/market';
import { fetchSnapshots } from './naver/polling';
import type { StockSnapshot } from './QuoteSource';
import { REFERENCE_STOCK } from './referenceStock';
import { createSourceClients, type LiveSourceOptions, type SourceClients } from './sourceClients';
import { fetchYahooChart } from './yahooChart';

const DELISTED_CODE = '005390';
const HISTORY_DAY_COUNT = 30;
const NAME_COLUMN_WIDTH = 26;

/** Resolves to the number of usable rows that an endpoint returned. */
type EndpointCheck = () => Promise<number>;

/** Counts by market cap, because a snapshot has no quote before the open. */
function countSnapshots(snapshots: StockSnapshot[]): number {
  return snapshots.filter(({ marketCap }) => marketCap !== null).length;
}

function createChecks(clients: SourceClients, now: Date): Record<string, EndpointCheck> {
  const { naverStocks, naverChart, naverPolling, naverFinance, naverSearch, yahoo, krx } = clients;
  const fromDate = addDays(getSeoulDateAndTime(now).date, -HISTORY_DAY_COUNT);
  const history = { ...REFERENCE_STOCK, fromDate, priority: 'job' } as const;
  const checkDirectory = async (exchange: Exchange): Promise<number> =>
    countSnapshots((await fetchExchangeDirectory(naverStocks, exchange, now)).entries);
  const checkType = async (code: string, expectedType: string | null): Promise<number> =>
    (await fetchStockEndType(naverStocks, code, 'job')) === expectedType ? 1 : 0;

  return {
    'Naver KOSPI directory': () => checkDirectory('KOSPI'),
    'Naver KOSDAQ directory': () => checkDirectory('KOSDAQ'),
    'Naver industries': async () => (await fetchIndustries(naverStocks)).length,
    'Naver industry members': async () => {
      const [industry] = await fetchIndustries(naverStocks);
      return industry ? (await fetchIndustryCodes(naverStocks, industry)).length : 0;
    },
    'Naver ETF categories': async () => (await fetchEtfCategories(naverFinance)).size,
    'Naver day chart': async () => (await fetchDayChart(naverChart, history, now)).length,
    'Naver polling': async () =>
      countSnapshots(await fetchSnapshots(naverPolling, [REFERENCE_STOCK.code], now)),
    'Naver listed code': () => checkType(REFERENCE_STOCK.code, 'stock'),
    'Naver delisted code': () => checkType(DELISTED_CODE, null),
    'Naver name lookup': async () =>
      (await fetchSuggestions(naverSearch, REFERENCE_STOCK.nameKo)).length,
    'Yahoo chart': async () => (await fetchYahooChart(yahoo, history, now)).length,
    'KRX stock master': async () => (await fetchMasterNames(krx, 'stock')).size,
    'KRX ETF master': async () => (await fetchMasterNames(krx, 'etf')).size,
  };
}

/** Calls each endpoint through its adapter, writes one line for it, and counts the failures. */
export async function checkEndpoints(
  options: LiveSourceOptions,
  writeLine: (line: string) => void,
): Promise<number> {
  const checks = createChecks(createSourceClients(options), options.clock.getTime());
  let failureCount = 0;
  for (const [name, runCheck] of Object.entries(checks)) {
    const label = name.padEnd(NAME_COLUMN_WIDTH);
    try {
      const rowCount = await runCheck();
      if (rowCount === 0) throw new Error('the response lacks the expected rows');
      writeLine(`OK    ${label}rows: ${rowCount}`);
    } catch (error) {
      failureCount++;
      writeLine(`FAIL  ${label}${(error as Error).message}`);
    }
  }
  return failureCount;
}
