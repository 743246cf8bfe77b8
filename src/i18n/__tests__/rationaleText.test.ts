import { generateCandles } from '@/dev/market/generateCandles';
import { analyzeStock, buildCandleSet, LANGUAGES } from '@/src/domain';
import { describeVote } from '../rationaleText';
import { createTranslator } from '../translator';

function describeInKorean(indicatorId, timeframe, vote, value, params = {}) {
  const rationaleKey = `${indicatorId}.${vote < 0 ? 'fear' : 'greed'}`;
  return describeVote(
    { indicatorId, timeframe, vote, value, rationaleKey, params },
    createTranslator('ko'),
  );
}

test('a rationale gives the meaning, then the timeframe and the figure', () => {
  expect(describeInKorean('rsi', 'D', -1, 24.2)).toEqual({
    meaning: '최근 많이 내렸어요',
    evidence: '일봉 RSI 24',
  });
});

test.each([
  [['volume', 'D', -1, 32], '일봉 하락 거래량 68%'],
  [['volumeProfile', 'W', -2, 8], '주봉 매물대 92%가 현재가 위'],
  [['sma200', 'M', 1, 5.24], '월봉 200개월선 대비 +5.2%'],
  [['movingAverageCross', 'W', 1, 3], '주봉 골든크로스, 3주 전'],
  [['movingAverageCross', 'D', -1, 0], '일봉 데드크로스, 최근 거래일'],
  [
    ['movingAverages', 'D', -1, -2, { averageCount: 4, aboveCount: 1, belowCount: 3 }],
    '일봉 이동평균선 4개 중 3개보다 아래',
  ],
])('the evidence of %j reads %s', (voteFields, expected) => {
  expect(describeInKorean(...voteFields).evidence).toBe(expected);
});

test.each(LANGUAGES)('no %s rationale has a missing value', (language) => {
  const translator = createTranslator(language);
  const texts = Array.from({ length: 40 }, (_, seed) =>
    generateCandles({ seed, candleCount: 400, endDate: '2027-01-07' }),
  )
    .flatMap((candles) => analyzeStock('005930', buildCandleSet(candles)).votes)
    .flatMap((vote) => Object.values(describeVote(vote, translator)));
  expect(texts.filter((text) => /missing|NaN|undefined|%\{/.test(text))).toEqual([]);
});
