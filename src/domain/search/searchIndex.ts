import { appendKeys, createKeyList, type KeyList } from './keyList';
import { createStockKeys, KEY_KINDS, type KeyKind, type SearchableStock } from './stockKeys';

const STOCKS_PER_STEP = 5;

/** Stocks are in descending order of market cap, so the lower stock index wins a tie. */
export interface SearchIndex {
  codes: string[];
  keyLists: Record<KeyKind, KeyList>;
}

/** Builds the index in short steps, and yields the progress, from 0 to 1, between them. */
export function* buildSearchIndexInSteps(
  stocks: readonly SearchableStock[],
): Generator<number, SearchIndex> {
  const sortedStocks = [...stocks].sort(
    (first, second) => (second.marketCap ?? 0) - (first.marketCap ?? 0),
  );
  const keyLists = Object.fromEntries(
    KEY_KINDS.map((keyKind) => [keyKind, createKeyList()]),
  ) as SearchIndex['keyLists'];

  for (const [stockIndex, stock] of sortedStocks.entries()) {
    if (stockIndex % STOCKS_PER_STEP === 0) yield stockIndex / sortedStocks.length;
    const keys = createStockKeys(stock);
    KEY_KINDS.forEach((keyKind) => appendKeys(keyLists[keyKind], keys[keyKind]));
  }
  return { codes: sortedStocks.map((stock) => stock.code), keyLists };
}

export function buildSearchIndex(stocks: readonly SearchableStock[]): SearchIndex {
  const steps = buildSearchIndexInSteps(stocks);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
