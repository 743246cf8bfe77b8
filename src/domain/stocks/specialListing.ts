import type { Stock } from './stock';

/** Kinds of listing whose badge is easy to misread. */
export type SpecialListing = 'inverse' | 'leveraged' | 'moneyMarket' | 'spac';

const ETF_NAME_PATTERNS: [SpecialListing, RegExp][] = [
  ['inverse', /인버스/],
  ['leveraged', /레버리지|2X/],
  // A US money-market ETF is excluded: its price in won moves with the exchange rate.
  ['moneyMarket', /^(?!.*미국).*(CD(1년)?금리|KOFR|머니마켓)/],
];

/** Matches `삼성스팩10호` and `교보16호스팩`, but not a company whose name merely contains 스팩. */
const SPAC_NAME_PATTERN = /호\s?스팩|스팩\s?\d+호|기업인수목적/;

export function listSpecialListings(stock: Pick<Stock, 'market' | 'nameKo'>): SpecialListing[] {
  if (stock.market !== 'ETF') return SPAC_NAME_PATTERN.test(stock.nameKo) ? ['spac'] : [];
  return ETF_NAME_PATTERNS.filter(([, pattern]) => pattern.test(stock.nameKo)).map(
    ([kind]) => kind,
  );
}
