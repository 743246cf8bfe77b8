import { buildSearchIndex, searchStocks } from '..';

/** Returns a search over `stocks` that gives Korean names, which read better than codes. */
export function createNameSearch(stocks) {
  const index = buildSearchIndex(stocks);
  const namesByCode = new Map(stocks.map((stock) => [stock.code, stock.nameKo]));
  return (query, limit = 50) =>
    searchStocks(index, query, limit).map((code) => namesByCode.get(code));
}
