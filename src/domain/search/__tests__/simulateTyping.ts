import { assemble, disassemble } from 'es-hangul';

/** Returns the field's content after each keystroke of typing `text` on a two-set keyboard. */
export function simulateTyping(text) {
  return [...text].flatMap((character, index) => {
    if (!/[가-힣]/.test(character)) return [text.slice(0, index + 1)];

    const committedText = text.slice(0, index);
    const [initial, ...otherJamo] = disassemble(character);
    return [
      // The IME attaches an initial to the previous syllable until its vowel arrives.
      committedText.replace(/[가-힣]?$/, (syllable) =>
        assemble([...disassemble(syllable), initial]),
      ),
      ...otherJamo.map(
        (_, jamoIndex) => committedText + assemble([initial, ...otherJamo.slice(0, jamoIndex + 1)]),
      ),
    ];
  });
}
