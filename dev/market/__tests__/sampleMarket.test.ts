import {
  analyzeStock,
  buildCandleSet,
  normalizeCandles,
  STAGES,
  STOCK_CODE_PATTERN,
} from '@/src/domain';
import { createSampleDataset, generateSampleStocks } from '../sampleMarket';

const stocks = generateSampleStocks();
const dataset = createSampleDataset('2027-01-06');

function getStage(code) {
  const candles = normalizeCandles([...dataset.readCandlesNewestFirst(code)].reverse());
  return analyzeStock(code, buildCandleSet(candles)).stage;
}

test.each([
  ['KOSPI', 938],
  ['KOSDAQ', 1831],
  ['ETF', 1114],
])('%s has %i stocks', (market, expectedCount) => {
  expect(stocks.filter((stock) => stock.market === market)).toHaveLength(expectedCount);
});

test.each(['code', 'nameKo', 'nameEn'])('every %s is unique', (field) => {
  expect(new Set(stocks.map((stock) => stock[field])).size).toBe(stocks.length);
});

test('every code is valid', () => {
  expect(stocks.filter(({ code }) => !STOCK_CODE_PATTERN.test(code))).toEqual([]);
});

test('a later end date only appends candles', () => {
  const laterDataset = createSampleDataset('2027-01-13');
  expect(laterDataset.fingerprint).toEqual(dataset.fingerprint);
  for (const { code } of stocks.slice(0, 12)) {
    expect([...laterDataset.readCandlesNewestFirst(code)].slice(5)).toEqual([
      ...dataset.readCandlesNewestFirst(code),
    ]);
  }
});

test('all six stages occur, and so does a history too short for one', () => {
  const stages = new Set(stocks.slice(0, 500).map(({ code }) => getStage(code)));
  expect(stages).toEqual(new Set([...STAGES, null]));
});

test('the halted stock keeps its last close and has no trades', () => {
  const candles = [...dataset.readCandlesNewestFirst('800010')];
  const lastTrade = candles.find(({ volume }) => volume > 0);
  expect(lastTrade.date).toBe('2026-08-31');
  expect(candles[0]).toMatchObject({ date: '2027-01-06', close: lastTrade.close, volume: 0 });
});
