import path from 'node:path';
import { describeWithReferenceData } from '@/test/referenceData';
import { createDevQuoteSource } from '../createDevQuoteSource';
import { CANDLE_HEADER, setUpDataDirectory, STOCK_HEADER } from './dataDirectory';

const STOCK_LINES = [
  STOCK_HEADER,
  '001230,가람전자,"Garam Co.,Ltd.",KOSPI,기계,9000,true',
  '0004Z0,정지산업,,KOSDAQ,,,true',
  '005550,폐지상사,,KOSDAQ,,,false',
  '006660,무거래 ETF,,ETF,,,true',
];
const CANDLE_LINES = {
  '001230': [
    '2026-11-03,80,80,80,80,1',
    '2026-11-04,100,100,100,100,1',
    '2026-11-05,0,0,0,105,0',
    '2026-11-06,101,112,99,110,7',
  ],
  '0004Z0': ['2026-11-03,50,50,50,50,1', '2026-11-04,40,40,40,40,1', '2026-11-06,0,0,0,40,0'],
  '005550': ['2026-11-02,5,5,5,5,1'],
  '006660': ['2026-11-06,0,0,0,10,0'],
};

const directory = setUpDataDirectory();

beforeEach(() => {
  directory.writeStocks(STOCK_LINES.join('\n'));
  for (const [code, lines] of Object.entries(CANDLE_LINES)) {
    directory.writeCandles(code, [CANDLE_HEADER, ...lines].join('\n'));
  }
});

function openDirectory(endDate?: string) {
  return createDevQuoteSource({
    MARKET_DATA_DIRECTORY: directory.path,
    MARKET_DATA_END_DATE: endDate,
  });
}

test('a row has the close and change of its last two traded candles', async () => {
  const { entries } = await openDirectory().quoteSource.fetchDirectory();
  expect(entries).toMatchObject([
    {
      status: 'tradable',
      quote: { date: '2026-11-06', session: 'FINAL', close: 110, change: 10, changePct: 10 },
    },
    { status: 'halted', quote: { date: '2026-11-04', close: 40, changePct: -20 } },
    { status: 'delisted', quote: { date: '2026-11-02', close: 5, changePct: null } },
    { status: 'tradable', quote: null },
  ]);
});

test('sectors and English names omit stocks that have none', async () => {
  const { quoteSource } = openDirectory();
  expect([...(await quoteSource.fetchSectors())]).toEqual([['001230', '기계']]);
  expect([...(await quoteSource.fetchEnglishNames())]).toEqual([['001230', 'Garam Co.,Ltd.']]);
});

test('a lookup finds listed stocks only', async () => {
  const { quoteSource } = openDirectory();
  expect(await quoteSource.searchStocks('0004z0')).toEqual([
    { code: '0004Z0', nameKo: '정지산업', market: 'KOSDAQ' },
  ]);
  expect(await quoteSource.searchStocks('폐지')).toEqual([]);
  expect(await quoteSource.fetchIsListed('005550')).toBe(false);
});

test('MARKET_DATA_END_DATE hides later candles from history, quotes and trading days', async () => {
  const { quoteSource } = openDirectory(' 2026.11.4 ');
  expect(await quoteSource.fetchHistory({ code: '001230', fromDate: '2026-11-04' })).toMatchObject([
    { date: '2026-11-04' },
  ]);
  expect(await quoteSource.fetchSnapshots(['001230'])).toMatchObject([
    { quote: { close: 100, changePct: 25 } },
  ]);
  expect(await quoteSource.fetchTradingDays()).toEqual(['2026-11-02', '2026-11-03', '2026-11-04']);
});

test('datasetId changes with the files but not with the end date', () => {
  const { datasetId } = openDirectory();
  expect(openDirectory('2026-11-04').datasetId).toBe(datasetId);
  directory.writeCandles('001230', CANDLE_HEADER);
  expect(openDirectory().datasetId).not.toBe(datasetId);
});

test('the sample market is served only when the default directory is absent', () => {
  expect(createDevQuoteSource({}, directory.path).isSample).toBe(false);
  expect(createDevQuoteSource({}, path.join(directory.path, 'absent')).isSample).toBe(true);
});

test('an invalid end date is an error that names the variable and value', () => {
  expect(() => openDirectory('11/06/2026')).toThrow(
    /MARKET_DATA_END_DATE must be .*"11\/06\/2026"/,
  );
});

test('a configured directory that is absent is an error', () => {
  const absentPath = path.join(directory.path, 'absent');
  expect(() => createDevQuoteSource({ MARKET_DATA_DIRECTORY: absentPath })).toThrow(
    `MARKET_DATA_DIRECTORY is ${absentPath}, which does not exist`,
  );
});

test('a stock without a candle file is an error', () => {
  directory.writeStocks([...STOCK_LINES, '007770,누락전자,,KOSPI,,,true'].join('\n'));
  expect(() => openDirectory()).toThrow('007770.csv.gz does not exist');
});

test('a malformed candle file rejects the fetches that read it', async () => {
  directory.writeCandles('001230', `${CANDLE_HEADER}\n2026-11-06,1,1,1,abc,1`);
  const { quoteSource } = openDirectory();
  const expectedError = {
    name: 'SourceError',
    message: expect.stringMatching(/001230.csv.gz, line 2: .*"abc"/),
  };
  await expect(quoteSource.fetchDirectory()).rejects.toMatchObject(expectedError);
  await expect(quoteSource.fetchHistory({ code: '001230', fromDate: null })).rejects.toMatchObject(
    expectedError,
  );
});

describeWithReferenceData('the reference market data', () => {
  test('has 3,883 listed and 26 delisted stocks', async () => {
    const { entries } = await createDevQuoteSource({}).quoteSource.fetchDirectory();
    expect(entries).toHaveLength(3909);
    expect(entries.filter(({ status }) => status === 'delisted')).toHaveLength(26);
  });
});
