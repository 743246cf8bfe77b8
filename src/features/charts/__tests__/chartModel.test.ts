import { drawDateAxis } from '@/src/components/chart/drawDateAxis';
import { drawPane } from '@/src/components/chart/drawPane';
import { createLatestViewport, createTimeScale } from '@/src/components/chart/viewport';
import { analyzeStock, buildCandleSet, INDICATOR_IDS } from '@/src/domain';
import { createTranslator } from '@/src/i18n';
import { buildChartModel, formatLegendValue } from '../chartModel';
import {
  createCandlesFromCloses,
  createRandomCandles,
  EXTREME_SERIES,
  INVALID_NUMBER,
} from './extremeSeries';

function buildModel(indicatorIds, candles) {
  return buildChartModel(indicatorIds, { ...createTranslator('en'), candles, timeframe: 'D' });
}

function drawChart(indicatorIds, candles, viewport = undefined) {
  const { panes, legend, futureCount, slotCount } = buildModel(indicatorIds, candles);
  const scale = createTimeScale(viewport ?? createLatestViewport(slotCount), {
    candleCount: candles.length,
    futureCount,
    plotWidth: 240,
  });
  const layout = { scale, height: 200, fontSize: 12 };
  const drawings = panes.map((pane) => drawPane(pane, layout));
  return {
    getX: scale.getX,
    plotShapes: drawings.flatMap(({ plotShapes }) => plotShapes),
    axisShapes: drawings.flatMap(({ axisShapes }) => axisShapes),
    dateLabels: drawDateAxis({ ...layout, candles, timeframe: 'D' }, 'en'),
    figures: legend.flatMap((item) => formatLegendValue(item, candles.length - 1) ?? []),
  };
}

describe.each(EXTREME_SERIES)('with %s', (_name, candles) => {
  test.each(INDICATOR_IDS)('%s draws only finite numbers', (indicatorId) => {
    for (const viewport of [
      undefined,
      createLatestViewport(15),
      { endOffset: 1e6, slotCount: 250 },
    ]) {
      // JSON.stringify writes a number that is not finite as null.
      expect(JSON.stringify(drawChart([indicatorId], candles, viewport))).not.toMatch(
        INVALID_NUMBER,
      );
    }
  });
});

test.each([
  ['momentum', 'Momentum index'],
  ['trendAngle', 'Trend angle'],
  ['rsi', 'RSI'],
  ['macd', 'MACD'],
  ['volumeProfile', 'Traded below'],
  ['supertrend', 'Supertrend'],
  ['volume', 'On rises'],
  ['stochasticHeatmap', 'Stochastic'],
])('the %s chart shows the value of the vote', (indicatorId, label) => {
  const candles = createRandomCandles(330);
  const { votes } = analyzeStock('000001', buildCandleSet(candles));
  const { value } = votes.find(
    (vote) => vote.timeframe === 'D' && vote.indicatorId === indicatorId,
  );
  const item = buildModel([indicatorId], candles).legend.find(
    (candidate) => candidate.label === label,
  );
  expect(item.getValue(329)).toBe(value);
});

test('the size of a drawing does not depend on the length of the history', () => {
  const candles = createRandomCandles(8000);
  const [shortShapes, longShapes] = [candles.slice(-330), candles].map(
    (series) => drawChart(INDICATOR_IDS, series).plotShapes,
  );
  expect(longShapes).toHaveLength(shortShapes.length);
  expect(JSON.stringify(longShapes).length / JSON.stringify(shortShapes).length).toBeCloseTo(1, 1);
});

test.each(INDICATOR_IDS)('%s draws 250 candles in under 25 elements', (indicatorId) => {
  expect(
    drawChart([indicatorId], createRandomCandles(600), createLatestViewport(250)).plotShapes.length,
  ).toBeLessThan(25);
});

test('the Ichimoku cloud runs 25 candles ahead of the price', () => {
  const { plotShapes, getX } = drawChart(['ichimoku'], createRandomCandles(330));
  const cloudPath = plotShapes
    .filter(({ fill }) => fill)
    .map(({ path }) => path)
    .join('');
  expect(cloudPath).toContain(`L${getX(329 + 25)} `);
  expect(cloudPath).not.toContain(`L${getX(329 + 26)} `);
});

test.each(['movingAverageCross', 'sma200'])(
  '%s marks the candle of an upward cross',
  (indicatorId) => {
    const fallingCloses = Array.from({ length: 250 }, (_, index) => 1000 - index);
    const { plotShapes, getX } = drawChart(
      [indicatorId],
      createCandlesFromCloses([...fallingCloses, 2000, 2000]),
    );
    expect(plotShapes.filter(({ fill }) => fill)).toMatchObject([
      { fill: 'rise', path: expect.stringMatching(`^M${getX(250)} [^M]+$`) },
    ]);
  },
);

test('the bars of the volume profile split as the vote does', () => {
  const candles = createCandlesFromCloses([100, 110, 135, 180, 200, 150]).map((candle, index) =>
    index === 5 ? { ...candle, low: 140, high: 170 } : candle,
  );
  const { plotShapes } = drawChart(['volumeProfile'], candles);
  const [belowWidth, aboveWidth] = ['rise', 'fall'].map((color) =>
    [...plotShapes.find(({ fill }) => fill === color).path.matchAll(/H([\d.]+)V/g)].reduce(
      (sum, [, width]) => sum + Number(width),
      0,
    ),
  );
  const [belowItem] = buildModel(['volumeProfile'], candles).legend;
  expect((100 * belowWidth) / (belowWidth + aboveWidth)).toBeCloseTo(belowItem.getValue(5), 0);
});

test('the stochastic heatmap has ten rows', () => {
  const risingCloses = Array.from({ length: 200 }, (_, index) => 1000 + index);
  const { plotShapes } = drawChart(['stochasticHeatmap'], createCandlesFromCloses(risingCloses));
  expect(
    plotShapes.find(({ stroke }) => stroke === 'extremeGreedSurface').path.match(/M/g),
  ).toHaveLength(10);
});

test('an average that several indicators draw is in the legend once', () => {
  const { legend } = buildModel(
    ['bollinger', 'movingAverages', 'movingAverageCross'],
    createRandomCandles(100),
  );
  expect(legend.filter(({ label }) => label === '20-day')).toHaveLength(1);
});

test('an average with too few candles is a dash', () => {
  expect(
    drawChart(['movingAverages'], createCandlesFromCloses(Array(20).fill(1500))).figures,
  ).toEqual(['1,500', '1,500', '—', '—']);
});
