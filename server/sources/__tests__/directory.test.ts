import { FAULTS } from '@/test/upstream';
import { CANDLES, setUpSourceFixture } from './sourceFixture';

const fixture = setUpSourceFixture();

function addKospiStocks(stockCount) {
  for (let index = 0; index < stockCount; index++) {
    fixture.upstream.market.addStock({ code: String(300_000 + index) });
  }
}

function injectKospiPage(codes, totalCount) {
  const stocks = codes.map((itemCode) => ({ itemCode, stockName: '종목', stockEndType: 'stock' }));
  fixture.upstream.injectFault(
    'directory',
    { body: { stocks, totalCount } },
    { target: 'KOSPI', count: 1 },
  );
}

describe('fetchDirectory', () => {
  test('separates ETFs from KOSPI and drops ETNs', async () => {
    fixture.upstream.market.addStock({ code: '500001', market: 'ETN' });
    expect(await fixture.source.fetchDirectory()).toMatchObject({
      isComplete: true,
      entries: [
        {
          code: '005930',
          nameKo: '삼성전자',
          market: 'KOSPI',
          quote: { close: 2100, changePct: 5 },
        },
        { code: '200000', market: 'ETF' },
        { code: '100000', market: 'KOSDAQ' },
      ],
    });
  });

  test('requests every page and none past the end', async () => {
    addKospiStocks(298);
    const { entries, isComplete } = await fixture.source.fetchDirectory();
    expect([entries.length, isComplete]).toEqual([301, true]);
    expect(fixture.upstream.getRequests('directory', 'KOSPI')).toHaveLength(3);
  });

  test('is incomplete and has no duplicate when a row repeats in place of another', async () => {
    const codes = Array.from({ length: 100 }, (_, index) => String(300_000 + index));
    injectKospiPage(codes, 101);
    injectKospiPage([codes[99]], 101);
    const { entries, isComplete } = await fixture.source.fetchDirectory();
    expect(entries.map(({ code }) => code)).toEqual([...codes, '100000']);
    expect(isComplete).toBe(false);
  });

  test('is incomplete when one exchange reports no stocks', async () => {
    injectKospiPage([], 0);
    expect((await fixture.source.fetchDirectory()).isComplete).toBe(false);
  });

  test('rejects an empty directory', async () => {
    fixture.upstream.market.stocks = [];
    await expect(fixture.source.fetchDirectory()).rejects.toThrow('directory is empty');
  });

  test('rejects an implausible totalCount without paging through it', async () => {
    injectKospiPage(['005930'], 1e9);
    await expect(fixture.source.fetchDirectory()).rejects.toThrow('body.totalCount');
    expect(fixture.upstream.requests).toHaveLength(1);
  });

  test('rejects when a later request fails', async () => {
    fixture.upstream.injectFault('directory', FAULTS.serverError, { target: 'KOSDAQ' });
    await expect(fixture.source.fetchDirectory()).rejects.toMatchObject({ status: 500 });
  });
});

describe('fetchSectors', () => {
  test('gives stocks their industry and ETFs their category', async () => {
    expect(Object.fromEntries(await fixture.source.fetchSectors())).toEqual({
      '005930': '기계',
      '100000': '제약',
      '200000': '채권',
    });
    expect(fixture.upstream.getRequests('industryMembers', '25')).toEqual([]);
  });

  test('pages through a large industry', async () => {
    addKospiStocks(150);
    expect((await fixture.source.fetchSectors()).size).toBe(153);
  });

  test('keeps the industries when the ETF list fails', async () => {
    fixture.upstream.injectFault('etfList', FAULTS.redirect);
    expect([...(await fixture.source.fetchSectors()).keys()]).toEqual(['005930', '100000']);
  });
});

test('fetchEnglishNames merges the two KRX master reports', async () => {
  expect(Object.fromEntries(await fixture.source.fetchEnglishNames())).toEqual({
    '005930': 'Stock 005930',
    '100000': 'Stock 100000',
    '200000': 'Stock 200000',
  });
  expect(fixture.upstream.requests[0].headers.referer).toMatch(/outerLoader\/index\.cmd$/);
});

test('a preferred share without a sector or an English name is listed', async () => {
  const { upstream, source } = fixture;
  upstream.market.addStock({ code: '00088K', sector: null, nameEn: null, candles: CANDLES });
  expect((await source.fetchDirectory()).entries).toContainEqual(
    expect.objectContaining({ code: '00088K', status: 'tradable' }),
  );
  expect((await source.fetchSectors()).has('00088K')).toBe(false);
  expect((await source.fetchEnglishNames()).has('00088K')).toBe(false);
});

describe('fetchIsListed', () => {
  test.each([
    ['tradable', true],
    ['halted', true],
    ['delisted', false],
  ])('a %s stock gives %s', async (status, expected) => {
    fixture.upstream.market.findStock('100000').status = status;
    expect(await fixture.source.fetchIsListed('100000')).toBe(expected);
  });

  test.each([{ status: 404 }, { status: 409, body: { code: 'Other' } }, { status: 200, body: {} }])(
    '%j confirms no delisting',
    async (response) => {
      fixture.upstream.injectFault('integration', response);
      await expect(fixture.source.fetchIsListed('100000')).rejects.toMatchObject({
        status: response.status,
      });
    },
  );
});
