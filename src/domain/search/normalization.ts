import { disassemble, getChoseong } from 'es-hangul';

/** NFKC would turn the compatibility jamo that keyboards emit into conjoining jamo. */
const NON_JAMO_RUN = /[^ㄱ-ㅣ]+/g;
const CONJOINING_INITIAL = /[\u1100-\u1112]/g;
const MERGED_CONSONANT = /[ㄳㄵㄶㄺ-ㅀㅄ]/g;
/** What a pasted name comes with: the Korean corporation mark, or enclosing brackets. */
const NAME_AFFIX = /\(주\)|주식회사|^\s*\[|\]\s*$/g;
/** Spaces, prose punctuation other than `&`, and the single and double dot of the 천지인 keypad. */
const IGNORED_CHARACTER = /[\s!"#%'()+,\-./:;?@_`~·・\u119e\u11a2\u2000-\u206f\u3001-\u301f]/g;

/** Folds width, composition, case, spacing and punctuation. Keeps `&`, which has a reading. */
export function normalizeText(text: string): string {
  return text
    .replace(NON_JAMO_RUN, (run) => run.normalize('NFKC'))
    .replace(CONJOINING_INITIAL, (initial) => getChoseong(initial))
    .replace(MERGED_CONSONANT, (consonant) => disassemble(consonant))
    .replace(NAME_AFFIX, '')
    .replace(IGNORED_CHARACTER, '')
    .toLowerCase();
}

export function removeAmpersands(text: string): string {
  return text.replace(/&/g, '');
}

/** Folds ㅐ into ㅔ and ㅆ into ㅅ, which loanwords spell either way: 앤 and 엔, 에쓰 and 에스. */
export function foldSimilarJamo(text: string): string {
  return text
    .normalize('NFD')
    .replace(/\u1162/g, '\u1166')
    .replace(/\u110a/g, '\u1109')
    .replace(/\u11bb/g, '\u11ba')
    .normalize('NFC');
}
