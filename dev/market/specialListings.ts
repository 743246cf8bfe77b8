import type { StockRow } from './marketFiles';
import type { SampleSeries } from './sampleSeries';

export type SampleListing = Omit<StockRow, 'listed'> & { series: SampleSeries };

/** Fictional listings of the kinds that the app treats specially. */
export const SPECIAL_LISTINGS: SampleListing[] = [
  // The largest stock, with the longest history.
  {
    code: '800000',
    nameKo: '한누리별전자',
    nameEn: 'Hannuribyeol Electronics',
    market: 'KOSPI',
    sector: '반도체와반도체장비',
    marketCap: 600e12,
    series: { seed: 1, listingDate: '2005-01-03', basePrice: 70_000 },
  },
  // Its preferred share, without a sector or an English name.
  {
    code: '800005',
    nameKo: '한누리별전자우',
    nameEn: null,
    market: 'KOSPI',
    sector: null,
    marketCap: 60e12,
    series: { seed: 1, listingDate: '2005-01-03', basePrice: 56_000 },
  },
  // A halted stock.
  {
    code: '800010',
    nameKo: '먼동산업',
    nameEn: 'Meondong Industrial',
    market: 'KOSDAQ',
    sector: '기계',
    marketCap: 3e12,
    series: { seed: 2, listingDate: '2020-03-02', basePrice: 8_000, haltDate: '2026-09-01' },
  },
  // A recent listing.
  {
    code: '8000A0',
    nameKo: '새싹AI',
    nameEn: 'Saessak AI',
    market: 'KOSDAQ',
    sector: '소프트웨어',
    marketCap: 4e12,
    series: { seed: 3, listingDate: '2026-12-21', basePrice: 32_000 },
  },
  // An alphanumeric code with enough history for a badge.
  {
    code: '8000Z0',
    nameKo: '움트리움바이오',
    nameEn: 'Umtrium Bio',
    market: 'KOSPI',
    sector: '생물공학',
    marketCap: 15e12,
    series: { seed: 4, listingDate: '2025-01-06', basePrice: 410_000 },
  },
  // A SPAC.
  {
    code: '800020',
    nameKo: '미리내제7호스팩',
    nameEn: 'Mirinae No.7 SPAC',
    market: 'KOSDAQ',
    sector: '창업투자',
    marketCap: 12e9,
    series: { seed: 5, listingDate: '2024-06-03', basePrice: 2_000, isCashEquivalent: true },
  },
  // An inverse ETF.
  {
    code: '800030',
    nameKo: 'NURI 200선물인버스2X',
    nameEn: 'NURI 200 Futures Inverse 2X ETF',
    market: 'ETF',
    sector: '국내 파생',
    marketCap: 2e12,
    series: { seed: 6, listingDate: '2020-01-02', basePrice: 2_500 },
  },
  // A money-market ETF.
  {
    code: '800040',
    nameKo: 'NURI 머니마켓액티브',
    nameEn: 'NURI Money Market Active ETF',
    market: 'ETF',
    sector: '채권',
    marketCap: 8e12,
    series: { seed: 7, listingDate: '2023-06-01', basePrice: 100_000, isCashEquivalent: true },
  },
];
