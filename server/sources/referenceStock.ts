import type { StockIdentity } from './QuoteSource';

/** Samsung Electronics, whose chart has a candle on every trading day. */
export const REFERENCE_STOCK: StockIdentity = {
  code: '005930',
  nameKo: '삼성전자',
  market: 'KOSPI',
};
