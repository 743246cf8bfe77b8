import { assemble, convertHangulToQwerty, convertQwertyToAlphabet } from 'es-hangul';
import { createCachedReplacer } from './cachedReplacer';

const HANGUL = /[ㄱ-ㅣ가-힣]/;
/** Jamo in which every vowel has an initial. `assemble` throws on some other sequences. */
const SYLLABLE_JAMO_RUN = /(?:[ㄱ-ㅎ]{1,3}(?:ㅗ[ㅏㅐㅣ]|ㅜ[ㅓㅔㅣ]|ㅡㅣ|[ㅏ-ㅣ]))+[ㄱ-ㅎ]*/g;
/** A partly typed word has no uncomposed jamo other than one last consonant. */
const MISPLACED_JAMO = /[ㅏ-ㅣ]|[ㄱ-ㅎ]./;
const CONSONANT_PAIRS: Record<string, string> = {
  ㄲ: 'ㄱㄱ',
  ㄸ: 'ㄷㄷ',
  ㅃ: 'ㅂㅂ',
  ㅆ: 'ㅅㅅ',
  ㅉ: 'ㅈㅈ',
};

/** Returns the keys that type normalized text on a two-set keyboard, without Shift. */
export const convertToKeystrokes = createCachedReplacer(new RegExp(HANGUL, 'g'), (character) =>
  convertHangulToQwerty(character).toLowerCase(),
);

/**
 * Returns what the keys of `query` type in the other layout, or '' if that is malformed Hangul.
 * `query` must keep its case: `T` is ㅆ and `t` is ㅅ.
 */
export function swapKeyboardLayout(query: string): string {
  if (HANGUL.test(query)) return convertHangulToQwerty(query);
  const hangul = convertQwertyToAlphabet(query.normalize('NFKC').trim()).replace(
    SYLLABLE_JAMO_RUN,
    (jamo) => assemble([...jamo]),
  );
  return MISPLACED_JAMO.test(hangul) ? '' : hangul;
}

/** Keyboards without Shift turn a repeated consonant into a double one: ㅅㅅㅈㅈ arrives as ㅆㅉ. */
export function splitDoubleConsonants(query: string): string {
  return query.replace(/[ㄲㄸㅃㅆㅉ]/g, (consonant) => CONSONANT_PAIRS[consonant]);
}
