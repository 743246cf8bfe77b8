import { convertToKeystrokes } from './keyboard';
import { convertToInitials, KEY_BOUNDARY, type Term } from './keyList';
import { foldSimilarJamo, normalizeText, removeAmpersands } from './normalization';
import { createLiteralPattern, createTypingPattern } from './queryPattern';
import { spellInHangul } from './readings';
import { normalizeCode } from './stockCode';
import type { KeyKind } from './stockKeys';

/** Shorter Latin text occurs by chance inside many English and romanized names. */
const MIN_LATIN_SUBSTRING_LENGTH = 4;
/** 댐 in 현댐ㅂㅅ may be one syllable or two, so the initials after it have no fixed position. */
const UNALIGNED_SUFFIX = /([가-힣])[ㄱ-ㅎ].*/;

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
  const literalSpelling = removeAmpersands(text);
  if (!literalSpelling) return null;

  const reading = spellInHangul(text);
  const nameSpellings = [...new Set([literalSpelling, reading])];
  const latinSpellings = /^[0-9a-z]+$/.test(literalSpelling) ? [literalSpelling] : [];
  return {
    input,
    text,
    spellings: {
      code: [normalizeCode(input)],
      name: nameSpellings,
      alias: nameSpellings,
      secondaryAlias: nameSpellings,
      english: latinSpellings,
      romanized: latinSpellings,
      phonetic: [foldSimilarJamo(reading)],
      keystrokes: [convertToKeystrokes(literalSpelling)],
    },
  };
}

function createTerm(spelling: string, matchType: MatchType, isComposing: boolean): Term {
  if (matchType === 'exact') {
    const key = KEY_BOUNDARY + spelling + KEY_BOUNDARY;
    return { initials: convertToInitials(key), pattern: new RegExp(createLiteralPattern(key)) };
  }
  const start = matchType === 'prefix' ? KEY_BOUNDARY : '';
  return {
    initials: start + convertToInitials(spelling.replace(UNALIGNED_SUFFIX, '$1')),
    pattern: new RegExp(start + createTypingPattern(spelling, isComposing)),
  };
}

/** Returns the alternative terms by which `query` matches keys of `keyKind`. */
export function createTerms(query: Query, keyKind: KeyKind, matchType: MatchType): Term[] {
  const isLatinKey = keyKind === 'english' || keyKind === 'romanized';
  const minLength = isLatinKey && matchType === 'substring' ? MIN_LATIN_SUBSTRING_LENGTH : 1;
  // The reading of a Latin letter is complete: `b` matches 비 but not 빙.
  const isComposing = /[가-힣]$/.test(query.text);
  return query.spellings[keyKind]
    .filter((spelling) => spelling.length >= minLength)
    .map((spelling) => createTerm(spelling, matchType, isComposing));
}
