import { convertToKeystrokes } from './keyboard';
import { convertToInitials, KEY_BOUNDARY, type Term } from './keyList';
import { foldSimilarJamo, normalizeText, removeAmpersands } from './normalization';
import { createLiteralPattern, createTypingPattern } from './queryPattern';
import { spellInHangul } from './readings';
import { normalizeCode } from './stockCode';
import type { KeyKind } from './stockKeys';

/** Shorter Latin text occurs by chance inside hundreds of English and romanized names. */
const MIN_LATIN_SUBSTRING_LENGTH = 3;

export type MatchType = 'exact' | 'prefix' | 'substring';

export interface Query {
  input: string;
  /** The normalized input. */
  text: string;
  /** The spellings of the input to compare with each kind of key. */
  spellings: Record<KeyKind, string[]>;
}

/** Returns null if `input` has only spaces and punctuation. */
export function parseQuery(input: string): Query | null {
  const text = normalizeText(input);
  const written = removeAmpersands(text);
  if (!written) return null;

  const code = normalizeCode(input);
  const reading = spellInHangul(text);
  const nameSpellings = [...new Set([written, reading])];
  const latinSpellings = /^[0-9a-z]+$/.test(written) ? [written] : [];
  return {
    input,
    text,
    spellings: {
      code: code ? [code] : [],
      name: nameSpellings,
      alias: nameSpellings,
      secondaryAlias: nameSpellings,
      english: latinSpellings,
      romanized: latinSpellings,
      phonetic: [foldSimilarJamo(reading)],
      keystrokes: [convertToKeystrokes(written)],
    },
  };
}

function createTerm(spelling: string, matchType: MatchType, isComposing: boolean): Term {
  const start = matchType === 'substring' ? '' : KEY_BOUNDARY;
  const end = matchType === 'exact' ? KEY_BOUNDARY : '';
  const pattern =
    matchType === 'exact'
      ? createLiteralPattern(spelling)
      : createTypingPattern(spelling, isComposing);
  return {
    initials: start + convertToInitials(spelling) + end,
    pattern: new RegExp(start + pattern + end),
  };
}

/** Returns the alternative terms by which `query` matches keys of `keyKind`. */
export function createTerms(query: Query, keyKind: KeyKind, matchType: MatchType): Term[] {
  const isLatinSubstring =
    matchType === 'substring' && (keyKind === 'english' || keyKind === 'romanized');
  if (isLatinSubstring && query.text.length < MIN_LATIN_SUBSTRING_LENGTH) return [];

  // The reading of a Latin letter is complete: `b` matches 비 but not 빙.
  const isComposing = /[가-힣]$/.test(query.text);
  return query.spellings[keyKind].map((spelling) => createTerm(spelling, matchType, isComposing));
}
