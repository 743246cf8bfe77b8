import type { Market } from '@/src/domain';

export const EXCHANGES = ['KOSPI', 'KOSDAQ'] as const;
export type Exchange = (typeof EXCHANGES)[number];

/** Naver lists ETFs and ETNs under KOSPI. Returns null for a type that the app does not cover. */
export function getMarket(exchange: Exchange, stockEndType: string | null): Market | null {
  if (stockEndType === 'etf') return 'ETF';
  return stockEndType === 'stock' ? exchange : null;
}
