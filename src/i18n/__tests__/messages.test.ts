import { DEFAULT_MARKET_DATA_DIRECTORY, readStockFile } from '@/dev/market/marketFiles';
import { describeWithReferenceData } from '@/test/referenceData';
import * as topics from '../messages';
import { getSectorName } from '../sectorNames';

const ADVICE_PATTERNS = {
  ko: /(?<!과)매[수도]|추천|타이밍|기회|사세요|파세요|관망|손절|익절|목표가|저평가|바닥|유망|반등 예상|오를 거예요|적중률|승률|수익 보장|예측|실시간|당신|종가(?<!최종가)/,
  en: /\b(buy|sell|hold|target|opportunit|recommend|predict|profit)/i,
  ja: /買い時|売り時|推奨|予測/,
  zh: /买入|卖出|抄底|推荐|预测/,
};

function flattenMessages(tree, path) {
  if (typeof tree === 'string') return [[path, tree]];
  return Object.entries(tree).flatMap(([key, child]) => flattenMessages(child, `${path}.${key}`));
}

function listMessages(language) {
  return Object.entries(topics).flatMap(([name, topic]) => flattenMessages(topic[language], name));
}

function getPlaceholdersByKey(language) {
  return Object.fromEntries(
    listMessages(language).map(([key, text]) => [key, text.match(/%\{\w+\}/g)?.sort()]),
  );
}

test.each(Object.entries(ADVICE_PATTERNS))(
  'no %s message has an advice word',
  (language, pattern) => {
    expect(listMessages(language).filter(([, text]) => pattern.test(text))).toEqual([]);
  },
);

describe.each(['en', 'ja', 'zh'])('%s messages', (language) => {
  test('have the keys and placeholders of the Korean ones', () => {
    expect(getPlaceholdersByKey(language)).toStrictEqual(getPlaceholdersByKey('ko'));
  });

  test('contain no Hangul', () => {
    expect(listMessages(language).filter(([, text]) => /[가-힣]/.test(text))).toEqual([]);
  });
});

describeWithReferenceData('the real market', () => {
  test('every sector has a translation', () => {
    const sectors = readStockFile(DEFAULT_MARKET_DATA_DIRECTORY).flatMap(
      (stock) => stock.sector ?? [],
    );
    expect(sectors.filter((sector) => getSectorName(sector, 'en') === sector)).toEqual([]);
  });
});
