import type { Stock } from '../stocks/stock';
import { FORMER_NAMES } from './aliases/formerNames';
import { NICKNAMES } from './aliases/nicknames';
import { SYNONYMS } from './aliases/synonyms';
import { convertToKeystrokes } from './keyboard';
import { foldSimilarJamo, normalizeText, removeAmpersands } from './normalization';
import { spellInHangul, spellWordsInLatin } from './readings';
import { romanizeByPronunciation, romanizeBySyllable } from './romanization';

export type SearchableStock = Pick<Stock, 'code' | 'nameKo' | 'nameEn' | 'marketCap'>;

export const KEY_KINDS = [
  'code',
  'name',
  'alias',
  'secondaryAlias',
  'english',
  'romanized',
  'phonetic',
  'keystrokes',
] as const;
export type KeyKind = (typeof KEY_KINDS)[number];

const SYNONYM_TERM = new RegExp(Object.keys(SYNONYMS).join('|'), 'g');

/** Returns one variant of the normalized `name` for each synonym of each term in it. */
function applySynonyms(name: string): string[] {
  const terms: string[] = name.match(SYNONYM_TERM) ?? [];
  return terms.flatMap((term) => SYNONYMS[term].map((synonym) => name.replace(term, synonym)));
}

function createAliasKeys(aliases: readonly string[] = []): string[] {
  return aliases.map(normalizeText).flatMap((alias) => {
    const reading = spellInHangul(alias);
    return reading === alias ? [alias] : [removeAmpersands(alias), reading];
  });
}

/** Returns every normalized spelling that finds `stock`. */
export function createStockKeys(stock: SearchableStock): Record<KeyKind, string[]> {
  const name = normalizeText(stock.nameKo);
  const written = removeAmpersands(name);
  const reading = spellInHangul(name);
  const englishNames = stock.nameEn ? [removeAmpersands(normalizeText(stock.nameEn))] : [];
  return {
    code: [stock.code],
    name: [written],
    alias: createAliasKeys(NICKNAMES[stock.code]).concat(reading === name ? [] : [reading]),
    secondaryAlias: createAliasKeys(applySynonyms(name).concat(FORMER_NAMES[stock.code] ?? [])),
    english: englishNames.concat(romanizeBySyllable(spellWordsInLatin(written))),
    romanized: [romanizeByPronunciation(written)],
    phonetic: [foldSimilarJamo(reading)],
    keystrokes: [convertToKeystrokes(written)],
  };
}
