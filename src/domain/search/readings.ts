import { group } from 'd3-array';
import { ETF_BRAND_READINGS, WORD_READINGS } from './aliases/wordReadings';

// prettier-ignore
const LETTER_READINGS: Record<string, string> = {
  a: '에이', b: '비', c: '씨', d: '디', e: '이', f: '에프', g: '지', h: '에이치', i: '아이',
  j: '제이', k: '케이', l: '엘', m: '엠', n: '엔', o: '오', p: '피', q: '큐', r: '알',
  s: '에스', t: '티', u: '유', v: '브이', w: '더블유', x: '엑스', y: '와이', z: '제트', '&': '앤',
};

const WORD_ENTRIES = Object.entries({ ...ETF_BRAND_READINGS, ...WORD_READINGS });
const HANGUL_BY_LATIN = new Map([...WORD_ENTRIES, ...Object.entries(LETTER_READINGS)]);
const LATIN_BY_HANGUL = new Map(WORD_ENTRIES.map(([latin, hangul]) => [hangul, latin]));
const ETF_BRANDS = Object.entries(ETF_BRAND_READINGS).flat();

/** Returns a function that replaces the keys of `dictionary`, left to right and longest first. */
function createTransliterator(dictionary: Map<string, string>): (text: string) => string {
  const wordsByFirstCharacter = group(
    [...dictionary.keys()].sort((first, second) => second.length - first.length),
    (word) => word[0],
  );
  return (text) => {
    let transliteration = '';
    for (let position = 0; position < text.length;) {
      const character = text[position];
      const word = wordsByFirstCharacter
        .get(character)
        ?.find((key) => text.startsWith(key, position));
      transliteration += word ? dictionary.get(word) : character;
      position += word ? word.length : 1;
    }
    return transliteration;
  };
}

/** Spells the Latin words and letters of normalized text in Hangul: `poscodx` is 포스코디엑스. */
export const spellInHangul = createTransliterator(HANGUL_BY_LATIN);

/** Gives the known words of normalized text their Latin spelling: 삼성전자 is `samsung전자`. */
export const spellWordsInLatin = createTransliterator(LATIN_BY_HANGUL);

/** Returns the ETF brand, in either script, that normalized `text` starts with. */
export function findLeadingEtfBrand(text: string): string | undefined {
  return ETF_BRANDS.find((brand) => text.startsWith(brand));
}
