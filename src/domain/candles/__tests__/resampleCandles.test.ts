import { groups, max, min, sum } from 'd3-array';
import * as fc from 'fast-check';
import { resampleCandles } from '..';
import { addDays, getWeekdayIndex } from '../../dates';
import {
  createCandle,
  createHistoryArbitrary,
  generateHistory,
  PROPERTY_OPTIONS,
} from './candleFixtures';

function resampleDates(dates, timeframe) {
  const dailyCandles = dates.map((date) => createCandle({ date }));
  return resampleCandles(dailyCandles, timeframe).map((candle) => candle.date);
}

test('a week runs from Monday to Sunday, across a new year', () => {
  const dates = ['2025-12-28', '2025-12-29', '2026-01-03', '2026-01-04', '2026-01-05'];
  expect(resampleDates(dates, 'W')).toEqual(['2025-12-28', '2026-01-04', '2026-01-05']);
});

test('a month is a calendar month of one year', () => {
  const dates = ['2024-01-31', '2024-02-01', '2024-02-29', '2025-02-03'];
  expect(resampleDates(dates, 'M')).toEqual(['2024-01-31', '2024-02-29', '2025-02-03']);
});

test('does not modify the daily candles', () => {
  const dailyCandles = generateHistory(30);
  resampleCandles(dailyCandles, 'W');
  expect(dailyCandles).toEqual(generateHistory(30));
});

test.each([
  ['W', (date) => addDays(date, -getWeekdayIndex(date))],
  ['M', (date) => date.slice(0, 7)],
])('each %s candle aggregates the daily candles of its period', (timeframe, getPeriodKey) => {
  const property = fc.property(createHistoryArbitrary(0, 300), (dailyCandles) => {
    const expected = groups(dailyCandles, ({ date }) => getPeriodKey(date)).map(([, days]) => ({
      date: days.at(-1).date,
      open: days[0].open,
      high: max(days, (day) => day.high),
      low: min(days, (day) => day.low),
      close: days.at(-1).close,
      volume: sum(days, (day) => day.volume),
    }));
    expect(resampleCandles(dailyCandles, timeframe)).toEqual(expected);
  });
  fc.assert(property, { ...PROPERTY_OPTIONS, examples: [[[]]] });
});
