import { convertHangulToQwerty, getChoseong, hasBatchim, romanize } from 'es-hangul';
import { DEFAULT_MARKET_DATA_DIRECTORY, readStockFile } from '@/dev/market/marketFiles';
import { describeWithReferenceData } from '@/test/referenceData';
import { FORMER_NAMES } from '../aliases/formerNames';
import { NICKNAMES } from '../aliases/nicknames';
import { createNameSearch } from './createNameSearch';
import { EXAMPLE_QUERIES, UNMATCHED_QUERIES } from './exampleQueries';
import { simulateTyping } from './simulateTyping';

/**
 * es-hangul's romanization, without the sounds that it adds in error: between a final and an i or y
 * vowel (`geummyung` for 금융, `samnyang` for 삼양), and across digits or Latin letters.
 */
function romanizeName(name) {
  const syllables = [...name];
  const hasInsertionContext = syllables.some(
    (syllable, index) => hasBatchim(syllable) && /^[iy]/.test(romanize(syllables[index + 1] ?? '')),
  );
  return name.replace(hasInsertionContext ? /[가-힣]/g : /[가-힣]+/g, romanize);
}

describeWithReferenceData('search over the whole market', () => {
  let stocks;
  let searchNames;

  beforeAll(() => {
    stocks = readStockFile(DEFAULT_MARKET_DATA_DIRECTORY);
    searchNames = createNameSearch(stocks);
  });

  test.each(Object.values(EXAMPLE_QUERIES).flat())('%s finds %s first', (query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName);
  });

  test.each(UNMATCHED_QUERIES)('%j has no result', (query) => {
    expect(searchNames(query)).toEqual([]);
  });

  test.each([
    ['ㅅㅅㅈㅈ', ['삼성전자', '삼성전자우', '상신전자']],
    ['포스코', ['POSCO홀딩스', '포스코퓨처엠']],
    ['posco', ['POSCO홀딩스', '포스코퓨처엠']],
    ['게임', ['카카오게임즈']],
    ['코스닥', ['KODEX 코스닥150']],
    ['하이', ['SK하이닉스', '하이브']],
  ])('the results of %s start with %j', (query, expectedNames) => {
    expect(searchNames(query, expectedNames.length)).toEqual(expectedNames);
  });

  test.each([
    ['name', 1, (stock) => [stock.nameKo]],
    ['code', 1, (stock) => [stock.code]],
    ['nicknames', 1, (stock) => NICKNAMES[stock.code] ?? []],
    ['former names', 1, (stock) => FORMER_NAMES[stock.code] ?? []],
    ['English name', 3, (stock) => (stock.nameEn ? [stock.nameEn] : [])],
    ['name in the wrong layout', 3, (stock) => [convertHangulToQwerty(stock.nameKo)]],
    ['romanized name', 3, (stock) => [romanizeName(stock.nameKo)]],
    ['initials', Infinity, (stock) => [getChoseong(stock.nameKo, { keepNonHangul: true })]],
  ])('every stock is found by its %s with limit %d', (_queryKind, limit, createQueries) => {
    const missedQueries = stocks.flatMap((stock) =>
      createQueries(stock).filter((query) => !searchNames(query, limit).includes(stock.nameKo)),
    );
    expect(missedQueries).toEqual([]);
  });

  test('no keystroke of any name empties the results', () => {
    const queries = new Set(stocks.flatMap((stock) => simulateTyping(stock.nameKo)));
    expect([...queries].filter((query) => searchNames(query, 1).length === 0)).toEqual([]);
  });
});
