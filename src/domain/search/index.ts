export { buildSearchIndex, buildSearchIndexInSteps, type SearchIndex } from './searchIndex';
export { searchStocks } from './searchStocks';
export { parseStockCode } from './stockCode';
