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

/** es-hangul romanizes whole syllables, so 아 carries the final that `jamo` starts with. */
function romanizeFromFinal(jamo: string): string {
  return romanizeJamo(`아${jamo}`).slice(1);
}

/** Romanizes a final and the next initial, and leaves a silent initial for the next vowel. */
function romanizeBoundary(consonants: string): string {
  return romanizeFromFinal(consonants + VOWEL_A).slice(0, -1) + SILENT_INITIAL;
}

const replaceOpenSyllables = createCachedReplacer(new RegExp(INITIAL + VOWEL, 'g'), romanizeJamo);
const replaceFinals = createCachedReplacer(new RegExp(FINAL, 'g'), romanizeFromFinal);
const replaceBoundaries = createCachedReplacer(new RegExp(FINAL + INITIAL, 'g'), romanizeBoundary);

/** Romanizes each syllable on its own: 전력 is `jeonryeok`. */
export function romanizeBySyllable(text: string): string {
  return replaceFinals(replaceOpenSyllables(text.normalize('NFD')));
}

/** Revised Romanization, with the sound changes between syllables: 전력 is `jeollyeok`. */
export function romanizeByPronunciation(text: string): string {
  return romanizeBySyllable(replaceBoundaries(text.normalize('NFD')));
}
