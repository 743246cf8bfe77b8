import { romanize } from 'es-hangul';
import { createCachedReplacer } from './cachedReplacer';

// Conjoining jamo, as in NFD text.
const INITIAL = '[\u1100-\u1112]';
const VOWEL = '[\u1161-\u1175]';
const FINAL = '[\u11a8-\u11c2]';
const [SILENT_INITIAL, VOWEL_A] = '아'.normalize('NFD');

function romanizeJamo(jamo: string): string {
  return romanize(jamo.normalize('NFC'));
}

// es-hangul romanizes syllables, so each match is padded with 아 or ㅏ and the `a` is sliced off.
const replaceInitials = createCachedReplacer(new RegExp(`${INITIAL}${VOWEL}`, 'g'), romanizeJamo);
const replaceFinals = createCachedReplacer(new RegExp(FINAL, 'g'), romanizeAfterVowel);
const replaceBoundaries = createCachedReplacer(
  new RegExp(`${FINAL}${INITIAL}`, 'g'),
  (consonants) => romanizeAfterVowel(consonants + VOWEL_A).slice(0, -1) + SILENT_INITIAL,
);

function romanizeAfterVowel(jamo: string): string {
  return romanizeJamo(`아${jamo}`).slice(1);
}

/** Romanizes each syllable on its own: 전력 is `jeonryeok`. */
export function romanizeBySyllable(text: string): string {
  return replaceFinals(replaceInitials(text.normalize('NFD')));
}

/** Revised Romanization, with the sound changes between syllables: 전력 is `jeollyeok`. */
export function romanizeByPronunciation(text: string): string {
  return romanizeBySyllable(replaceBoundaries(text.normalize('NFD')));
}
