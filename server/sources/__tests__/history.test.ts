import { normalizeCandles } from '@/src/domain';
import { buildCandle, buildHistoryRequest, CANDLES, setUpSourceFixture } from './sourceFixture';

const fixture = setUpSourceFixture();

function fetchHistory(fields) {
  return fixture.source.fetchHistory(buildHistoryRequest(fields));
}

describe.each(['primary', 'fallback'])('the %s provider', (provider) => {
  test.each(['0126Z0', '00088K'])('serves the whole history of %s', async (code) => {
    fixture.upstream.market.addStock({ code, candles: CANDLES });
    expect(await fetchHistory({ code, provider })).toEqual(CANDLES);
  });

  test('includes fromDate', async () => {
    expect(await fetchHistory({ provider, fromDate: '2027-01-06' })).toEqual(CANDLES.slice(1));
  });
});

describe('the Naver day chart', () => {
  test('passes on a halted day, which normalizing drops', async () => {
    const haltedCandle = { date: '2027-01-06', open: 0, high: 0, low: 0, close: 1000, volume: 0 };
    fixture.upstream.market.findStock('005930').candles = [CANDLES[0], haltedCandle];
    const candles = await fetchHistory({});
    expect(candles).toEqual([CANDLES[0], haltedCandle]);
    expect(normalizeCandles(candles)).toEqual([CANDLES[0]]);
  });

  test('passes on a price gap, an open of 0 and a close above the high', async () => {
    const candles = [
      buildCandle('2027-01-05', 293),
      { ...buildCandle('2027-01-06', 4530), open: 0 },
      { ...buildCandle('2027-01-07', 4600), high: 4595 },
    ];
    fixture.upstream.market.findStock('005930').candles = candles;
    expect(await fetchHistory({})).toEqual(candles);
  });

  test('is requested from the first adjusted bar to the Seoul date', async () => {
    fixture.now = new Date('2027-01-08T00:30+09:00');
    await fetchHistory({});
    expect(fixture.upstream.requests[0].parameters).toEqual({
      startDateTime: '19900302000000',
      endDateTime: '20270108235959',
    });
  });

  test('passes on [], which only the caller can judge against its stored series', async () => {
    expect(await fetchHistory({ code: '999990' })).toEqual([]);
  });

  test.each([
    ['closePrice', '-'],
    ['closePrice', null],
    ['accumulatedTradingVolume', ''],
    ['localDate', '20270230'],
  ])('rejects a %s of %j', async (field, value) => {
    const bar = {
      localDate: '20270107',
      openPrice: 1,
      highPrice: 1,
      lowPrice: 1,
      closePrice: 1,
      accumulatedTradingVolume: 1,
    };
    fixture.upstream.injectFault('dayChart', { body: [{ ...bar, [field]: value }] });
    await expect(fetchHistory({})).rejects.toThrow(`body.0.${field}`);
  });
});

describe('the Yahoo chart', () => {
  function fetchYahooResult(result) {
    fixture.upstream.injectFault('yahooChart', { body: { chart: { result: [result] } } });
    return fetchHistory({ provider: 'fallback' });
  }

  function buildResult(seoulTimes, closes) {
    return {
      timestamp: seoulTimes.map((time) => Date.parse(`${time}+09:00`) / 1000),
      indicators: {
        quote: [{ open: closes, high: closes, low: closes, close: closes, volume: closes }],
        adjclose: [{ adjclose: closes.map(() => 1) }],
      },
    };
  }

  test.each([
    ['KOSPI', 'KS'],
    ['ETF', 'KS'],
    ['KOSDAQ', 'KQ'],
  ])('is requested for %s with the suffix %s', async (market, suffix) => {
    await fetchHistory({ provider: 'fallback', market });
    expect(fixture.upstream.requests[0].path).toBe(`/yahoo/v8/finance/chart/005930.${suffix}`);
  });

  test('gives Korean dates and ignores adjclose', async () => {
    const result = buildResult(
      ['2027-01-05T00:00', '2027-01-06T09:00', '2027-01-07T15:30'],
      [100, 200, 300],
    );
    expect(await fetchYahooResult(result)).toMatchObject([
      { date: '2027-01-05', close: 100 },
      { date: '2027-01-06', close: 200 },
      { date: '2027-01-07', close: 300 },
    ]);
  });

  test('keeps the last non-null row of a repeated date', async () => {
    const result = buildResult(
      ['2027-01-07T09:00', '2027-01-07T15:30', '2027-01-07T15:31'],
      [100, 200, null],
    );
    expect(await fetchYahooResult(result)).toMatchObject([{ date: '2027-01-07', close: 200 }]);
  });

  test('gives no candles for an empty range', async () => {
    expect(await fetchYahooResult({ indicators: { quote: [{}] } })).toEqual([]);
  });

  test('rejects columns that are shorter than the timestamps', async () => {
    const result = buildResult(['2027-01-06T09:00', '2027-01-07T09:00'], [100]);
    await expect(fetchYahooResult(result)).rejects.toThrow('differ in length');
  });

  test('rejects for a stock that Yahoo lacks, which stays listed', async () => {
    fixture.upstream.market.findStock('005930').yahooCandles = null;
    await expect(fetchHistory({ provider: 'fallback' })).rejects.toThrow(
      'Yahoo failed with HTTP 404',
    );
    expect(await fixture.source.fetchIsListed('005930')).toBe(true);
  });
});

describe('fetchTradingDays', () => {
  test.each([
    ['08:50', ['2027-01-05', '2027-01-06']],
    ['09:05', ['2027-01-05', '2027-01-06', '2027-01-07']],
  ])('at %s gives %j', async (time, expected) => {
    fixture.now = new Date(`2027-01-07T${time}+09:00`);
    expect(await fixture.source.fetchTradingDays()).toEqual(expected);
  });

  test('rejects a chart of []', async () => {
    fixture.upstream.injectFault('dayChart', { body: [] });
    await expect(fixture.source.fetchTradingDays()).rejects.toThrow('005930 has no bar');
  });
});
