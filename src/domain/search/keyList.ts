import { getChoseong } from 'es-hangul';
import { createCachedReplacer } from './cachedReplacer';

/** Encloses every key, so that a term can anchor to its ends. Normalized text never contains it. */
export const KEY_BOUNDARY = '\n';

/** One kind of key for all stocks, joined so that the native `indexOf` does the scanning. */
export interface KeyList {
  /** The keys of each stock, by stock index. */
  entries: string[];
  /** All entries joined, with each syllable replaced by its initial consonant. */
  initials: string;
  /** The position in `initials` at which each entry ends. */
  endPositions: number[];
}

/** What to look for in a `KeyList`. */
export interface Term {
  /** The initials that every match starts with. They select the entries to test. */
  initials: string;
  pattern: RegExp;
}

export const convertToInitials = createCachedReplacer(/[가-힣]/g, getChoseong);

export function createKeyList(): KeyList {
  return { entries: [], initials: '', endPositions: [] };
}

/** Appends the `keys` of the next stock. */
export function appendKeys(keyList: KeyList, keys: string[]): void {
  const entry = keys.length > 0 ? KEY_BOUNDARY + keys.join(KEY_BOUNDARY) + KEY_BOUNDARY : '';
  keyList.entries.push(entry);
  keyList.initials += convertToInitials(entry);
  keyList.endPositions.push(keyList.initials.length);
}

/** Returns the first `limit` stock indexes whose entry matches `term`, in ascending order. */
export function findMatches(keyList: KeyList, term: Term, limit: number): number[] {
  const { entries, initials, endPositions } = keyList;
  const stockIndexes: number[] = [];
  let stockIndex = 0;
  let position = initials.indexOf(term.initials);
  while (position >= 0 && stockIndexes.length < limit) {
    while (endPositions[stockIndex] <= position) stockIndex++;
    if (term.pattern.test(entries[stockIndex])) stockIndexes.push(stockIndex);
    position = initials.indexOf(term.initials, endPositions[stockIndex]);
  }
  return stockIndexes;
}
