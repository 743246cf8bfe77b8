import { setUpSourceFixture } from './sourceFixture';

const fixture = setUpSourceFixture();

test('a result has its own market, and an ETN is no result', async () => {
  const { market } = fixture.upstream;
  market.addStock({ code: '0126Z0', nameKo: '새봄홀딩스' });
  market.addStock({ code: '0007C0', nameKo: '새봄바이오', market: 'KOSDAQ' });
  market.addStock({ code: '0193T0', nameKo: '새봄 200', market: 'ETF' });
  market.addStock({ code: '500001', nameKo: '새봄 원유 ETN', market: 'ETN' });
  expect(await fixture.source.searchStocks('새봄', new Map())).toEqual([
    { code: '0126Z0', nameKo: '새봄홀딩스', market: 'KOSPI' },
    { code: '0007C0', nameKo: '새봄바이오', market: 'KOSDAQ' },
    { code: '0193T0', nameKo: '새봄 200', market: 'ETF' },
  ]);
});

test('foreign and KONEX listings are dropped', async () => {
  const items = [
    { code: '600519', name: '해외 종목', typeCode: 'SHANGHAI', nationCode: 'CHN' },
    { code: '123450', name: '코넥스 종목', typeCode: 'KONEX', nationCode: 'KOR' },
  ];
  fixture.upstream.injectFault('autocomplete', { body: { items } });
  expect(await fixture.source.searchStocks('종목', new Map())).toEqual([]);
});

test('URL syntax in a query stays text', async () => {
  const query = 'S&P 500+#?target=index/%';
  await fixture.source.searchStocks(query, new Map());
  expect(fixture.upstream.requests[0].parameters).toEqual({ q: query, target: 'stock' });
});
