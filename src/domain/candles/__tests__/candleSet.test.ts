import * as fc from 'fast-check';
import { applyIncrement, buildCandleSet, selectIncrement, trimCandleSet } from '..';
import { mapTimeframes, truncateCandleSet } from '../candleSet';
import {
  createCandle,
  createHistoryArbitrary,
  generateHistory,
  PROPERTY_OPTIONS,
} from './candleFixtures';

test('trimCandleSet keeps the last 330 daily, the last 310 weekly and all monthly candles', () => {
  const { D, W, M } = buildCandleSet(generateHistory(2000));
  expect(trimCandleSet({ D, W, M })).toEqual({ D: D.slice(1670), W: W.slice(90), M });
});

test('selectIncrement starts at the day, the week and the month of fromDate', () => {
  const increment = selectIncrement(
    buildCandleSet(generateHistory(60, 1, '2026-11-03')),
    '2026-10-31',
  );
  expect(mapTimeframes((timeframe) => increment[timeframe].map(({ date }) => date))).toEqual({
    D: ['2026-11-02', '2026-11-03'],
    W: ['2026-10-30', '2026-11-03'],
    M: ['2026-10-30', '2026-11-03'],
  });
});

test('any sequence of incremental refreshes equals one fresh download', () => {
  const refreshArbitrary = fc.record({
    newDayCount: fc.nat(40),
    hasUnfinishedDay: fc.boolean(),
    lastPrice: fc.integer({ min: 1, max: 5_000_000 }),
  });
  const property = fc.property(
    createHistoryArbitrary(330, 2200),
    fc.array(refreshArbitrary, { minLength: 1, maxLength: 8 }),
    (history, refreshes) => {
      let finishedCount = history.length - 329;
      let cachedSet = trimCandleSet(buildCandleSet(history.slice(0, finishedCount)));
      for (const { newDayCount, hasUnfinishedDay, lastPrice } of refreshes) {
        const fromDate = history[finishedCount - 1].date;
        finishedCount += newDayCount;
        const { date } = history[finishedCount];
        const isMarketOpen = hasUnfinishedDay || newDayCount === 0;
        const unfinishedDays = isMarketOpen ? [createCandle({ date, close: lastPrice })] : [];
        const serverSet = buildCandleSet([...history.slice(0, finishedCount), ...unfinishedDays]);

        cachedSet = applyIncrement(cachedSet, selectIncrement(serverSet, fromDate), fromDate);

        expect(cachedSet).toEqual(trimCandleSet(serverSet));
      }
    },
  );
  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 30 });
});

test('an increment removes an unfinished candle that the server has withdrawn', () => {
  const history = generateHistory(96);
  const serverSet = buildCandleSet(history.slice(0, 91));
  const cachedSet = buildCandleSet(history.slice(0, 92));
  const { date } = history[90];
  expect(applyIncrement(cachedSet, selectIncrement(serverSet, date), date)).toEqual(serverSet);
});

test('truncateCandleSet equals the candle set of the daily candles up to dailyIndex', () => {
  const property = fc.property(createHistoryArbitrary(1, 120), fc.nat(), (history, offset) => {
    const dailyIndex = offset % history.length;
    expect(truncateCandleSet(buildCandleSet(history), dailyIndex)).toEqual(
      buildCandleSet(history.slice(0, dailyIndex + 1)),
    );
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
