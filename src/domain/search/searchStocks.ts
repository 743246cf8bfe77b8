import { splitDoubleConsonants, swapKeyboardLayout } from './keyboard';
import { findMatches } from './keyList';
import { normalizeText } from './normalization';
import { createTerms, parseQuery, type MatchType, type Query } from './query';
import { findLeadingEtfBrand } from './readings';
import type { SearchIndex } from './searchIndex';
import { extractStockCode } from './stockCode';
import type { KeyKind } from './stockKeys';

/** Above the longest listed name, which is an English one of about 70 characters. */
const MAX_QUERY_LENGTH = 100;
const NAME_KEY_KINDS: KeyKind[] = ['name', 'alias', 'secondaryAlias', 'english'];

/** Returns matching stock indexes, best first. It may stop once it has `limit` distinct ones. */
type Matcher = (index: SearchIndex, query: Query, limit: number) => number[];

function createKeyMatcher(matchType: MatchType, keyKinds: KeyKind[]): Matcher {
  return (index, query, limit) =>
    keyKinds
      .flatMap((keyKind) =>
        createTerms(query, keyKind, matchType).flatMap((term) =>
          findMatches(index.keyLists[keyKind], term, limit),
        ),
      )
      .sort((first, second) => first - second);
}

/** Concatenates the matches of `tiers`, and skips the tiers that `limit` leaves no room for. */
function createTieredMatcher(tiers: Matcher[]): Matcher {
  return (index, query, limit) => {
    const stockIndexes = new Set<number>();
    for (const matchTier of tiers) {
      if (stockIndexes.size >= limit) break;
      matchTier(index, query, limit).forEach((stockIndex) => stockIndexes.add(stockIndex));
    }
    return [...stockIndexes];
  };
}

const matchSubstring = createKeyMatcher('substring', NAME_KEY_KINDS);

/** Matches the stocks whose names contain all of two or more `words`, in any order. */
function matchAllWords(index: SearchIndex, words: string[]): number[] {
  const [longestQuery, ...otherQueries] = [...new Set(words.map(normalizeText))]
    .flatMap((word) => parseQuery(word) ?? [])
    .sort((first, second) => second.text.length - first.text.length);
  if (otherQueries.length === 0 || longestQuery.text.length === 1) return [];

  return otherQueries.reduce(
    (stockIndexes, query) => {
      const predicates = NAME_KEY_KINDS.flatMap((keyKind) =>
        createTerms(query, keyKind, 'substring').map(
          (term) => (stockIndex: number) =>
            term.pattern.test(index.keyLists[keyKind].entries[stockIndex]),
        ),
      );
      return stockIndexes.filter((stockIndex) => predicates.some((isMatch) => isMatch(stockIndex)));
    },
    [...new Set(matchSubstring(index, longestQuery, Infinity))],
  );
}

/** `tiger나스닥` matches TIGER 미국나스닥100. */
function matchWithinEtfBrand(index: SearchIndex, query: Query): number[] {
  const brand = findLeadingEtfBrand(query.text);
  return brand ? matchAllWords(index, [brand, query.text.slice(brand.length)]) : [];
}

/** Best first. Within a tier the larger market cap is first. */
const matchAsTyped = createTieredMatcher([
  createKeyMatcher('exact', ['code', 'name']),
  createKeyMatcher('exact', ['alias', 'secondaryAlias', 'english', 'romanized']),
  createKeyMatcher('prefix', ['code', 'name', 'alias', 'english']),
  createKeyMatcher('substring', ['name']),
  // After substrings: 게임 means 카카오게임즈 before the former 게임빌, and `ai` means AI before 아이.
  createKeyMatcher('prefix', ['secondaryAlias', 'romanized']),
  createKeyMatcher('substring', ['alias', 'secondaryAlias', 'english']),
  matchWithinEtfBrand,
]);

function createCorrectingMatcher(correctInput: (input: string) => string): Matcher {
  return (index, query, limit) => {
    const correctedInput = correctInput(query.input);
    const correctedQuery = correctedInput === query.input ? null : parseQuery(correctedInput);
    return correctedQuery ? matchAsTyped(index, correctedQuery, limit) : [];
  };
}

/** Keystrokes also match a name of two scripts that was typed in one layout, as in `lgwjswk`. */
const matchWrongLayout = createTieredMatcher([
  createKeyMatcher('exact', ['keystrokes']),
  createCorrectingMatcher(swapKeyboardLayout),
  createKeyMatcher('prefix', ['keystrokes']),
]);

/** The query as typed, then the fallbacks. The first that matches gives the whole result. */
const INTERPRETATIONS: Matcher[] = [
  matchAsTyped,
  createCorrectingMatcher(splitDoubleConsonants),
  matchWrongLayout,
  (index, query) => matchAllWords(index, query.input.split(/\s+/)),
  createKeyMatcher('prefix', ['phonetic']),
  createKeyMatcher('substring', ['romanized']),
  createCorrectingMatcher(extractStockCode),
];

/** Returns the codes of at most `limit` stocks that match `input`, best match first. */
export function searchStocks(index: SearchIndex, input: string, limit: number): string[] {
  const query = input.length <= MAX_QUERY_LENGTH ? parseQuery(input) : null;
  if (!query) return [];

  for (const matchQuery of INTERPRETATIONS) {
    const stockIndexes = [...new Set(matchQuery(index, query, limit))];
    if (stockIndexes.length > 0) {
      return stockIndexes.slice(0, limit).map((stockIndex) => index.codes[stockIndex]);
    }
  }
  return [];
}
