import { readFileSync } from 'node:fs';
import path from 'node:path';
import { describeWithReferenceData, REFERENCE_DIRECTORY } from '@/test/referenceData';
import { buildHistoryRequest, setUpSourceFixture } from './sourceFixture';

describeWithReferenceData('recorded responses', () => {
  const fixture = setUpSourceFixture();

  function serveRecording(route, fileName, { status = 200, ...scope } = {}) {
    const body = readFileSync(path.join(REFERENCE_DIRECTORY, 'quote-captures', fileName));
    fixture.upstream.injectFault(route, { status, body }, scope);
  }

  function fetchRecordedDirectory(exchange, fileName) {
    fixture.upstream.market.stocks = [];
    serveRecording('directory', fileName, { target: exchange });
    return fixture.source.fetchDirectory();
  }

  test('a KOSPI directory page', async () => {
    const { entries, isComplete } = await fetchRecordedDirectory(
      'KOSPI',
      'naver-market-value-kospi-page-1.json',
    );
    expect(isComplete).toBe(false);
    expect(entries.filter(({ market }) => market === 'KOSPI')).toHaveLength(90);
    expect(entries.filter(({ market }) => market === 'ETF')).toHaveLength(10);
    expect(entries.map(({ code }) => code)).toContain('0126Z0');
    expect(entries[0]).toMatchObject({
      code: '005930',
      nameKo: '삼성전자',
      status: 'tradable',
      quote: { date: '2026-11-20', session: 'FINAL', close: 180_900, changePct: -8.13 },
    });
  });

  test.each([
    ['KOSPI', 'naver-market-value-kospi-preopen.json'],
    ['KOSDAQ', 'naver-market-value-kosdaq-page-1.json'],
  ])('a %s directory page without dated prices', async (exchange, fileName) => {
    const { entries } = await fetchRecordedDirectory(exchange, fileName);
    expect(entries).toMatchObject(
      Array(100).fill({ marketCap: expect.any(Number), status: null, quote: null }),
    );
    expect(entries[0].market).toBe(exchange);
  });

  test('intraday rows with ETNs and a volume above 2^32', async () => {
    const { entries } = await fetchRecordedDirectory('KOSPI', 'naver-volume-ranking-kospi.json');
    expect(entries.filter(({ nameKo }) => nameKo.includes('ETN'))).toEqual([]);
    expect(entries[0].quote).toMatchObject({ session: 'REGULAR', time: '10:40' });
    expect(entries[0].quote.volume).toBeGreaterThan(2 ** 32);
  });

  test.each([
    ['naver-industry-278-page-1.json', '278', '반도체와반도체장비', 98],
    ['naver-industry-278-single-row.json', '278', '반도체와반도체장비', 1],
    ['naver-industry-301.json', '301', '은행', 11],
  ])('the industry list with %s', async (fileName, target, sector, stockCount) => {
    fixture.upstream.market.stocks = [];
    serveRecording('industries', 'naver-industry-list.json');
    serveRecording('industryMembers', fileName, { target });
    expect([...(await fixture.source.fetchSectors()).values()]).toEqual(
      Array(stockCount).fill(sector),
    );
  });

  test('the EUC-KR ETF list', async () => {
    serveRecording('etfList', 'naver-etf-list.euc-kr.json');
    const sectors = await fixture.source.fetchSectors();
    expect(sectors.size).toBe(64 + 2);
    expect(sectors.get('360750')).toBe('해외 주식');
  });

  test.each(['005930', '196170', '406820'])('the day chart of %s', async (code) => {
    serveRecording('dayChart', `naver-day-chart-${code}.json`);
    const candles = await fixture.source.fetchHistory(buildHistoryRequest({ code }));
    expect(candles).toHaveLength(244);
    expect([candles[0].date, candles[243].date]).toEqual(['2025-11-10', '2026-11-09']);
  });

  test.each([
    ['naver-autocomplete-korean-query.json', 10],
    ['naver-autocomplete-latin-query.json', 0],
  ])('%s has %i Korean stocks', async (fileName, stockCount) => {
    serveRecording('autocomplete', fileName);
    serveRecording('integration', 'naver-integration-406820.json');
    expect(await fixture.source.searchStocks('삼성', new Map())).toMatchObject(
      Array(stockCount).fill({ market: 'KOSPI', nameKo: expect.stringMatching(/^삼성/) }),
    );
  });

  test('polling after the close', async () => {
    serveRecording('polling', 'naver-polling-closed.json');
    expect(await fixture.source.fetchSnapshots(['005930', '000660'])).toMatchObject([
      {
        code: '005930',
        quote: { date: '2026-11-20', session: 'FINAL', open: 188_100, changePct: -8.13 },
      },
      { code: '000660', quote: { close: 1_100_000 } },
    ]);
  });

  test('polling before the open', async () => {
    serveRecording('polling', 'naver-polling-preopen.json');
    expect(await fixture.source.fetchSnapshots(['005930'])).toMatchObject(
      Array(12).fill({ status: 'tradable', quote: null }),
    );
  });

  test('the integration body of a listed code', async () => {
    serveRecording('integration', 'naver-integration-406820.json');
    expect(await fixture.source.fetchIsListed('406820')).toBe(true);
  });

  test('a Yahoo chart', async () => {
    serveRecording('yahooChart', 'yahoo-chart-005930.KS.json');
    const candles = await fixture.source.fetchHistory(
      buildHistoryRequest({ provider: 'fallback' }),
    );
    expect(candles).toHaveLength(125);
    expect(candles[0]).toMatchObject({ date: '2026-05-11', close: 285_500 });
    expect(candles[124].date).toBe('2026-11-11');
  });

  test("Yahoo's answer for an unknown symbol", async () => {
    serveRecording('yahooChart', 'yahoo-chart-not-found.json', { status: 404 });
    await expect(
      fixture.source.fetchHistory(buildHistoryRequest({ provider: 'fallback' })),
    ).rejects.toMatchObject({ source: 'Yahoo', status: 404 });
  });

  test('the KRX master reports', async () => {
    serveRecording('krxMaster', 'krx-stock-master.json', { count: 1 });
    serveRecording('krxMaster', 'krx-etf-master.json');
    const names = await fixture.source.fetchEnglishNames();
    expect(names.size).toBe(2882 + 1066);
    expect(names.get('000660')).toBe('SK hynix');
  });
});
