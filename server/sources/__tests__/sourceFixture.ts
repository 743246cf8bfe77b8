import { startUpstream, type Upstream } from '@/test/upstream';
import { createLiveQuoteSource } from '..';
import { createMemoryCooldownStore } from '../memoryCooldownStore';
import type { QuoteSource } from '../QuoteSource';
import type { LiveSourceOptions } from '../sourceClients';

export function buildCandle(date, close) {
  return { date, open: close - 10, high: close + 20, low: close - 30, close, volume: 5000 };
}

export const CANDLES = [
  buildCandle('2027-01-05', 1000),
  buildCandle('2027-01-06', 2000),
  buildCandle('2027-01-07', 2100),
];

export function buildHistoryRequest(fields = {}) {
  return {
    code: '005930',
    market: 'KOSPI',
    provider: 'primary',
    fromDate: null,
    priority: 'job',
    ...fields,
  };
}

interface SourceFixture {
  upstream: Upstream;
  options: LiveSourceOptions;
  source: QuoteSource;
  now: Date;
}

/** Gives each test a new simulator with a stock in each market, and a source that calls it. */
export function setUpSourceFixture() {
  const fixture = {} as SourceFixture;
  beforeEach(async () => {
    fixture.upstream = await startUpstream();
    const { market, endpoints, policies } = fixture.upstream;
    market.addStock({ code: '005930', nameKo: '삼성전자', candles: CANDLES });
    market.addStock({ code: '100000', market: 'KOSDAQ', sector: '제약', candles: CANDLES });
    market.addStock({ code: '200000', market: 'ETF', sector: '채권', candles: CANDLES });
    fixture.now = new Date('2027-01-07T21:00+09:00');
    fixture.options = {
      endpoints,
      policies,
      cooldownStore: createMemoryCooldownStore(),
      clock: { getTime: () => fixture.now },
    };
    fixture.source = createLiveQuoteSource(fixture.options);
  });
  afterEach(() => fixture.upstream.close());
  return fixture;
}
