import { canBeChoseong, combineCharacter, disassembleCompleteCharacter } from 'es-hangul';

/** The last compound, in Unicode order, that another keystroke can make of a vowel or a final. */
const LAST_COMPOUNDS: Record<string, string | undefined> = {
  ㅗ: 'ㅗㅣ',
  ㅜ: 'ㅜㅣ',
  ㅡ: 'ㅡㅣ',
  ㄱ: 'ㄱㅅ',
  ㄴ: 'ㄴㅎ',
  ㄹ: 'ㄹㅎ',
  ㅂ: 'ㅂㅅ',
};

/** Returns regular expression source that matches `text` only. */
export function createLiteralPattern(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
}

/** ㅅ gives `[ㅅ사-싷]`. */
function createInitialPattern(initial: string): string {
  return `[${initial}${combineCharacter(initial, 'ㅏ')}-${combineCharacter(initial, 'ㅣ', 'ㅎ')}]`;
}

/** Matches each text whose jamo start with those of `character`: 전 gives `[전-젆]|저[ㄴ나-닣]`. */
function createComposingPattern(character: string): string {
  const jamo = disassembleCompleteCharacter(character);
  if (!jamo) return createLiteralPattern(character);

  const { choseong: initial, jungseong: vowel, jongseong: finals } = jamo;
  const lastCompletion = finals
    ? combineCharacter(initial, vowel, LAST_COMPOUNDS[finals] ?? finals)
    : combineCharacter(initial, LAST_COMPOUNDS[vowel] ?? vowel, 'ㅎ');
  const splitPatterns = [...finals].map(
    (_, splitIndex) =>
      combineCharacter(initial, vowel, finals.slice(0, splitIndex)) +
      [...finals.slice(splitIndex)].map(createInitialPattern).join(''),
  );
  return `(?:${[`[${character}-${lastCompletion}]`, ...splitPatterns].join('|')})`;
}

/**
 * Returns regular expression source for normalized `text` as an IME shows it during typing.
 * A lone consonant stands for a syllable. The syllable before it may hold further initials as its
 * finals, and so may the last syllable if `isComposing`.
 */
export function createTypingPattern(text: string, isComposing: boolean): string {
  return [...text]
    .map((character, index, characters) => {
      if (canBeChoseong(character)) return createInitialPattern(character);
      const isLast = index === characters.length - 1;
      const isAmbiguous = isLast ? isComposing : canBeChoseong(characters[index + 1]);
      return isAmbiguous ? createComposingPattern(character) : createLiteralPattern(character);
    })
    .join('');
}
