import { CANDLES, setUpSourceFixture } from './sourceFixture';

const fixture = setUpSourceFixture();

async function fetchSnapshot(rowOverrides) {
  fixture.upstream.market.findStock('005930').rowOverrides = rowOverrides;
  const [snapshot] = await fixture.source.fetchSnapshots(['005930']);
  return snapshot;
}

test.each(['0126Z0', '00088K'])(
  '%s gets its quote, and an unknown code is omitted',
  async (code) => {
    fixture.upstream.market.addStock({
      code,
      candles: CANDLES,
      basePrice: 2500,
      marketCap: 1.7e15,
    });
    expect(await fixture.source.fetchSnapshots([code, '999990'])).toEqual([
      {
        code,
        marketCap: 1.7e15,
        status: 'tradable',
        quote: { ...CANDLES[2], time: '20:00', session: 'FINAL', change: -400, changePct: -16 },
      },
    ]);
  },
);

test('3,900 codes take 4 requests', async () => {
  const codes = Array.from({ length: 3900 }, (_, index) => String(300_000 + index));
  await fixture.source.fetchSnapshots(codes);
  const requests = fixture.upstream.getRequests('polling');
  expect(requests).toHaveLength(4);
  expect(requests.flatMap(({ target }) => target.split(','))).toEqual(codes);
});

describe.each(['-', '', 'N/A', null, undefined])('%j for a number', (missing) => {
  test('is null, not 0', async () => {
    const snapshot = await fetchSnapshot({
      marketValueFullRaw: missing,
      openPriceRaw: missing,
      accumulatedTradingVolumeRaw: missing,
      compareToPreviousClosePriceRaw: missing,
      fluctuationsRatioRaw: missing,
    });
    expect(snapshot).toMatchObject({
      marketCap: null,
      quote: { close: 2100, open: null, volume: null, change: null, changePct: null },
    });
  });

  test('gives no quote when it is the close', async () => {
    expect((await fetchSnapshot({ closePriceRaw: missing })).quote).toBeNull();
  });
});

test('a close of 0 gives no quote', async () => {
  expect((await fetchSnapshot({ closePriceRaw: '0' })).quote).toBeNull();
});

test('other text for a number is an error that names the field', async () => {
  await expect(fetchSnapshot({ closePriceRaw: '3조' })).rejects.toThrow('datas.0.closePriceRaw');
});

test('a PREOPEN row gives no quote in either endpoint', async () => {
  Object.assign(fixture.upstream.market, { status: 'PREOPEN', quoteTime: '09:30' });
  expect(await fetchSnapshot({})).toMatchObject({ status: 'tradable', quote: null });
  expect((await fixture.source.fetchDirectory()).entries[0].quote).toBeNull();
});

test.each([
  ['CLOSE', '07:30', undefined, undefined],
  ['OPEN', '14:05', undefined, 'REGULAR'],
  ['CLOSE', '15:45', undefined, 'REGULAR'],
  ['OPEN', '16:20', 'regularMarket', 'REGULAR'],
  ['OPEN', '17:10', 'afterMarket', 'AFTER_MARKET'],
  ['OPEN', '17:10', undefined, 'AFTER_MARKET'],
  ['CLOSE', '20:00', 'afterMarket', 'FINAL'],
])(
  '%s at %s with session type %s has session %s',
  async (status, time, marketSessionType, expected) => {
    fixture.now = new Date(`2027-01-07T${time}+09:00`);
    Object.assign(fixture.upstream.market, { status, quoteTime: time });
    expect((await fetchSnapshot({ marketSessionType })).quote?.session).toBe(expected);
  },
);

test.each([
  ['halt', 'halted'],
  ['stop', 'tradable'],
  ['sessionRestricted', 'tradable'],
  [undefined, null],
])('tradableStatus %s gives status %s', async (tradableStatus, expected) => {
  expect((await fetchSnapshot({ tradableStatus })).status).toBe(expected);
});
