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
  [['supertrend', 'M', 1, 1080], '월봉 슈퍼트렌드 1,080원 위'],
  [['supertrend', 'M', 1, -108], '월봉 슈퍼트렌드 위'],
  [['movingAverageCross', 'W', 1, 3], '주봉 골든크로스, 3주 전'],
  [['movingAverageCross', 'D', -1, 0], '일봉 데드크로스, 최근 거래일'],
  [
    ['movingAverages', 'D', -1, -2, { averageCount: 4, aboveCount: 1, belowCount: 3 }],
    '일봉 이동평균선 4개 중 3개보다 아래',
  ],
])('the evidence of %j reads %s', (voteFields, expected) => {
  expect(describeInKorean(...voteFields).evidence).toBe(expected);
});

describe('a price that gains 0.01% a day', () => {
  const candles = generateCandles({ seed: 1, candleCount: 30, endDate: '2027-01-07' }).map(
    (candle, index) => {
      const close = 100_000 + 10 * index;
      return { ...candle, open: close, high: close, low: close, close };
    },
  );

  test.each([
    ['rsi', '최근 움직임은 아주 작지만 오르는 쪽이었어요', '일봉 RSI 100'],
    ['momentum', '최근 가격이 거의 움직이지 않아요', '일봉 평균 변동 0.01%'],
  ])('has a %s rationale that says how small the moves are', (indicatorId, meaning, evidence) => {
    const { votes } = analyzeStock('459580', buildCandleSet(candles));
    const dailyVote = votes.find((vote) => vote.indicatorId === indicatorId);
    expect(describeVote(dailyVote, createTranslator('ko'))).toEqual({ meaning, evidence });
  });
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
