import { parseStockCode } from '..';
import { FORMER_NAMES } from '../aliases/formerNames';
import { NICKNAMES } from '../aliases/nicknames';
import { SYNONYMS } from '../aliases/synonyms';
import { ETF_BRAND_READINGS, WORD_READINGS } from '../aliases/wordReadings';

test('nicknames and former names are keyed by canonical codes', () => {
  const codes = Object.keys({ ...NICKNAMES, ...FORMER_NAMES });
  expect(codes.map(parseStockCode)).toEqual(codes);
});

test('synonym terms and word readings are normalized text', () => {
  const readings = Object.entries({ ...ETF_BRAND_READINGS, ...WORD_READINGS }).flat();
  const invalidTerms = [...Object.keys(SYNONYMS), ...readings].filter(
    (term) => !/^[0-9a-z가-힣&]+$/.test(term),
  );
  expect(invalidTerms).toEqual([]);
});
