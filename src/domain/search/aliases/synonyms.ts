/**
 * A term that occurs in many names, and what people type in its place. A term is normalized text:
 * lower case, without spaces or punctuation other than `&`. Model-labelled.
 */
export const SYNONYMS: Record<string, string[]> = {
  // Former names and variant readings of ETF brands
  ace: ['KINDEX'],
  kiwoom: ['KOSEF', '히어로즈'],
  plus: ['ARIRANG'],
  rise: ['KBSTAR'],
  sol: ['쏠'],
  time: ['TIMEFOLIO', '타임폴리오'],
  won: ['원'],
  // Slang
  삼성전자: ['삼전'],
  sk하이닉스: ['하닉', 'SK하닉'],
  현대차: ['현차', '현대자동차'],
  lg: ['엘쥐'],
  인버스2x: ['곱버스', '인버스2배'],
  's&p': ['SNP', '에센피', '슨피', '에스엔피'],
  미국배당다우존스: ['슈드', 'SCHD', '미배당', '미배다'],
  필라델피아반도체: ['필반'],
  커버드콜: ['커콜'],
  머니마켓: ['MMF', '파킹'],
  // Variant spellings
  '2차전지': ['이차전지'],
  이차전지: ['2차전지'],
  차이나: ['중국'],
  중국: ['차이나'],
  골드선물: ['금선물'],
  니케이: ['닛케이'],
  soil: ['에쓰오일'],
  top: ['톱'],
};
