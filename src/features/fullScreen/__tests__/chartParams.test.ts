import { parseChartParams } from '../chartParams';

test('opens the requested indicator with the volume, in any letter case', () => {
  expect(parseChartParams({ indicator: 'MACD ', timeframe: 'w' })).toEqual({
    indicatorIds: ['macd', 'volume'],
    timeframe: 'W',
  });
});

test('opens the volume once', () => {
  expect(parseChartParams({ indicator: 'volume' }).indicatorIds).toEqual(['volume']);
});

test.each([[undefined], [''], ['constructor'], [['rsi', 'W']]])(
  'gives the defaults for %j',
  (param) => {
    expect(parseChartParams({ indicator: param, timeframe: param })).toEqual({
      indicatorIds: ['movingAverages', 'volume', 'rsi'],
      timeframe: 'D',
    });
  },
);
