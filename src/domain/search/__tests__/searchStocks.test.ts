import * as fc from 'fast-check';
import { createNameSearch } from './createNameSearch';
import { EXAMPLE_QUERIES, UNMATCHED_QUERIES } from './exampleQueries';
import { EXAMPLE_STOCKS } from './exampleStocks';
import { simulateTyping } from './simulateTyping';

const searchNames = createNameSearch(EXAMPLE_STOCKS);

/** Returns a search over stocks that have no alias, in descending order of market cap. */
function createSearchOfNames(...names) {
  return createNameSearch(
    names.map((nameKo, index) => ({
      code: `9999${index}0`,
      nameKo,
      nameEn: null,
      marketCap: names.length - index,
    })),
  );
}

describe.each(Object.entries(EXAMPLE_QUERIES))('%s', (_habit, examples) => {
  test.each(examples)('%s finds %s first', (query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName);
  });
});

describe('general rules', () => {
  test.each(['포스코', 'posco'])('%s finds the names in both scripts', (query) => {
    expect(searchNames(query)).toEqual(['POSCO홀딩스', '포스코퓨처엠']);
  });

  test.each(['큐엑스별빛', 'qxㅂㅂ', 'qxquf', 'ㅂㅌ별빛', 'qxbyeolbit', 'byeolbit', '별빛jw'])(
    '%s finds a name that the alias table does not know',
    (query) => {
      expect(createSearchOfNames('QX별빛제이더블유')(query)).toEqual(['QX별빛제이더블유']);
    },
  );

  test('a name with regular expression syntax matches literally', () => {
    expect(createSearchOfNames('AB^2', 'A*B^2')('a*b^2')).toEqual(['A*B^2']);
  });

  test('a merged consonant gives the results of its two initials', () => {
    expect(searchNames('ㄳ')).toEqual(searchNames('ㄱㅅ'));
  });

  test('a final consonant of a name is no initial', () => {
    expect(createSearchOfNames('삼성')('ㅁㅅ')).toEqual([]);
  });

  test('the other keyboard layout is only a fallback', () => {
    expect(searchNames('sk')).not.toContain('나노신소재');
    expect(searchNames('sksh')).toEqual(['나노신소재']);
  });

  test('Shift selects the double consonant in the other layout', () => {
    const searchPair = createSearchOfNames('시프트업', '씨젠');
    expect(searchPair('Tl')[0]).toBe('씨젠');
    expect(searchPair('tl')[0]).toBe('시프트업');
  });

  test('a former ETF brand does not apply inside a company name', () => {
    expect(searchNames('arirang')).toEqual([]);
  });
});

describe('typing', () => {
  test('the simulated IME shows the intermediate syllables', () => {
    expect(simulateTyping('카카오')).toEqual(['ㅋ', '카', '캌', '카카', '카캉', '카카오']);
  });

  test.each(EXAMPLE_STOCKS)('$nameKo stays in the results at every keystroke', ({ nameKo }) => {
    const missedQueries = simulateTyping(nameKo).filter(
      (query) => !searchNames(query).includes(nameKo),
    );
    expect(missedQueries).toEqual([]);
  });

  test.each([
    ['에스케이하이닉스', 'SK하이닉스'],
    ['에쓰오일', 'S-Oil'],
    ['케이티엔지', 'KT&G'],
    ['대우조선해양', '한화오션'],
    ['타이거 나스닥', 'TIGER 미국나스닥100'],
    ['005930.KS', '삼성전자'],
  ])('%s finds %s at every keystroke', (text, expectedName) => {
    const missedQueries = simulateTyping(text).filter(
      (query) => !searchNames(query).includes(expectedName),
    );
    expect(missedQueries).toEqual([]);
  });
});

describe('ranking', () => {
  test('exact, prefix and substring matches are in that order, whatever their market cap', () => {
    expect(createSearchOfNames('큰별빛', '별빛전자', '별빛')('별빛')).toEqual([
      '별빛',
      '별빛전자',
      '큰별빛',
    ]);
  });

  test('matches by initials are in order of market cap', () => {
    expect(searchNames('ㅅㅅㅈㅈ')).toEqual(['삼성전자', '삼성전자우', '상신전자']);
  });

  test('the prefix of a listed name is before the prefix of a former name', () => {
    expect(searchNames('대우')).toEqual(['대우건설', '한화오션']);
  });

  test('a substring of a listed name is before the prefix of a romanization', () => {
    expect(searchNames('ai')).toEqual(['KODEX AI반도체', '아이센스']);
  });

  test('a stock without a market cap is last in its tier', () => {
    const stocks = EXAMPLE_STOCKS.map((stock) =>
      stock.nameKo === '삼성전자' ? { ...stock, marketCap: null } : stock,
    );
    expect(createNameSearch(stocks)('ㅅㅅㅈㅈ')).toEqual(['삼성전자우', '상신전자', '삼성전자']);
  });

  test.each([0, 1, 2, 5])('limit %i keeps the best matches', (limit) => {
    expect(searchNames('s', limit)).toEqual(searchNames('s').slice(0, limit));
  });
});

describe('bad input', () => {
  test.each(UNMATCHED_QUERIES)('%j has no result', (query) => {
    expect(searchNames(query)).toEqual([]);
  });

  test('a query of more than 100 characters has no result', () => {
    expect(searchNames('기아'.padEnd(100))).toEqual(['기아']);
    expect(searchNames('기아'.padEnd(101))).toEqual([]);
  });

  test.each([
    ['Unicode', fc.string({ unit: 'binary' })],
    ['ASCII', fc.string()],
    ['QWERTY', fc.stringMatching(/^[hknmlojrtfqaEQT]{1,9}$/)],
    ['Hangul', fc.stringMatching(/^[ㄱ-ㅎㅏ-ㅣ가-힣\u1100-\u11ff a&]{1,5}$/)],
  ])('arbitrary %s text gives distinct results and no exception', (_alphabet, queries) => {
    fc.assert(
      fc.property(queries, (query) => {
        const names = searchNames(query);
        expect(names).toEqual([...new Set(names)]);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
