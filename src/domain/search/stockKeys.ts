import type { Stock } from '../stocks/stock';
import { FORMER_NAMES } from './aliases/formerNames';
import { NICKNAMES } from './aliases/nicknames';
import { SYNONYMS } from './aliases/synonyms';
import { convertToKeystrokes } from './keyboard';
import { foldSimilarJamo, normalizeText, removeAmpersands } from './normalization';
import { findLeadingEtfBrand, spellInHangul, spellWordsInLatin } from './readings';
import { romanizeByPronunciation, romanizeBySyllable } from './romanization';

export type SearchableStock = Pick<Stock, 'code' | 'nameKo' | 'nameEn' | 'marketCap'>;

export const KEY_KINDS = [
  'code',
  'name',
  'alias', // The name's Hangul reading, and the nicknames that are part of the name.
  'secondaryAlias', // Other nicknames, former names and synonyms.
  'english',
  'romanized',
  'phonetic', // The name's Hangul reading, with similar jamo folded.
  'keystrokes', // The name as typed on a two-set keyboard.
] as const;
export type KeyKind = (typeof KEY_KINDS)[number];

const PREFERRED_SHARE_SUFFIX = /\d?우[a-z]?(?:전환)?$/;
/** An ETF brand is a term only at the start of a name: YG PLUS is no PLUS fund. */
const SYNONYM_TERM = new RegExp(
  Object.keys(SYNONYMS)
    .map((term) => (findLeadingEtfBrand(term) === term ? `^${term}` : term))
    .join('|'),
  'g',
);

/** Returns one variant of the normalized `name` for each synonym of each term in it. */
function createNameVariants(name: string, code: string): string[] {
  const terms: string[] = name.match(SYNONYM_TERM) ?? [];
  const variants = terms.flatMap((term) =>
    SYNONYMS[term].map((synonym) => name.replace(term, synonym)),
  );
  const isPreferredShare = !code.endsWith('0');
  return isPreferredShare
    ? [...variants, name.replace(PREFERRED_SHARE_SUFFIX, '우선주')]
    : variants;
}

function createKey(text: string): string {
  return removeAmpersands(normalizeText(text));
}

function createAliasKeys(aliases: string[]): string[] {
  return aliases.map(normalizeText).flatMap((alias) => {
    const reading = spellInHangul(alias);
    return reading === alias ? [alias] : [removeAmpersands(alias), reading];
  });
}

function createRomanizedKeys(nameKo: string, nameKey: string): string[] {
  const spellings = new Set([spellWordsInLatin(nameKey), nameKey]);
  // Romanized before it is normalized, because sounds do not change across spaces or punctuation.
  const pronunciationKey = createKey(romanizeByPronunciation(nameKo));
  return [...new Set([...spellings].map(romanizeBySyllable)).add(pronunciationKey)];
}

/** Returns every normalized spelling that finds the stock. */
export function createStockKeys({
  code,
  nameKo,
  nameEn,
}: SearchableStock): Record<KeyKind, string[]> {
  const name = normalizeText(nameKo);
  const nameKey = removeAmpersands(name);
  const reading = spellInHangul(name);
  const nicknames = NICKNAMES[code] ?? [];
  const shortNameKeys = createAliasKeys(nicknames.filter((nickname) => nameKo.includes(nickname)));
  return {
    code: [code],
    name: [nameKey],
    alias: reading === name ? shortNameKeys : [reading, ...shortNameKeys],
    secondaryAlias: createAliasKeys([
      ...nicknames.filter((nickname) => !nameKo.includes(nickname)),
      ...(FORMER_NAMES[code] ?? []),
      ...createNameVariants(name, code),
    ]),
    english: nameEn ? [createKey(nameEn)] : [],
    romanized: createRomanizedKeys(nameKo, nameKey),
    phonetic: [foldSimilarJamo(reading)],
    keystrokes: [convertToKeystrokes(nameKey)],
  };
}
