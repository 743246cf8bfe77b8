import { splitDoubleConsonants, swapKeyboardLayout } from './keyboard';
import { findMatches } from './keyList';
import { createTerms, parseQuery, type MatchType, type Query } from './query';
import { findLeadingEtfBrand } from './readings';
import type { SearchIndex } from './searchIndex';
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

const matchSubstring = createKeyMatcher('substring', NAME_KEY_KINDS);

/** Matches the stocks whose names contain every one of `words`, in any order. */
function matchAllWords(index: SearchIndex, words: string[]): number[] {
  const [longestQuery, ...otherQueries] = words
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
const RANKING_TIERS: Matcher[] = [
  createKeyMatcher('exact', ['code', 'name']),
  createKeyMatcher('exact', ['alias', 'secondaryAlias', 'english', 'romanized']),
  createKeyMatcher('prefix', ['code', 'name', 'alias', 'english']),
  createKeyMatcher('prefix', ['secondaryAlias', 'romanized']),
  createKeyMatcher('substring', ['name']),
  createKeyMatcher('substring', ['alias', 'secondaryAlias', 'english', 'romanized']),
  matchWithinEtfBrand,
];

function matchByTier(index: SearchIndex, query: Query, limit: number): number[] {
  const stockIndexes = new Set<number>();
  for (const matchTier of RANKING_TIERS) {
    if (stockIndexes.size >= limit) break;
    matchTier(index, query, limit).forEach((stockIndex) => stockIndexes.add(stockIndex));
  }
  return [...stockIndexes];
}

function createCorrectingMatcher(correctInput: (input: string) => string): Matcher {
  return (index, query, limit) => {
    const correctedInput = correctInput(query.input);
    const correctedQuery = correctedInput === query.input ? null : parseQuery(correctedInput);
    return correctedQuery ? matchByTier(index, correctedQuery, limit) : [];
  };
}

/** The query as typed, then the fallbacks. The first that matches gives the whole result. */
const INTERPRETATIONS: Matcher[] = [
  matchByTier,
  createCorrectingMatcher(swapKeyboardLayout),
  createKeyMatcher('prefix', ['keystrokes']),
  createCorrectingMatcher(splitDoubleConsonants),
  (index, query) => matchAllWords(index, query.input.split(/\s+/)),
  createKeyMatcher('prefix', ['phonetic']),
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
