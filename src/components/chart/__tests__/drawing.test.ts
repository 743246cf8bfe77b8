import { generateCandles } from '@/dev/market/generateCandles';
import { buildCandleSet } from '@/src/domain';
import { drawDateAxis } from '../drawDateAxis';
import { drawPane } from '../drawPane';
import { createBandSeries, createCandleSeries, createLineSeries } from '../series';
import { createValueScale } from '../valueScale';
import { createLatestViewport, createTimeScale } from '../viewport';

const FRAME = {
  firstIndex: 0,
  lastIndex: 3,
  slotWidth: 10,
  getX: (index) => 10 * index,
  xPrefixes: ['0 ', '10 ', '20 ', '30 '],
  ...createValueScale([0, 100], 0, 100),
};

function createScale(candleCount, slotCount) {
  return createTimeScale(createLatestViewport(slotCount), {
    candleCount,
    futureCount: 0,
    plotWidth: 300,
  });
}

function createReader(values) {
  return (index) => values[index] ?? null;
}

function listAxisLabels(values, axis = {}, layout = {}) {
  const content = {
    series: [createLineSeries(createReader(values), 'text')],
    axis: { formatValue: String, ...axis },
  };
  const { axisShapes } = drawPane(content, {
    scale: createScale(values.length, 20),
    height: 200,
    fontSize: 12,
    ...layout,
  });
  return axisShapes.flatMap((shape) => shape.text ?? []);
}

test('a candle is red above its open, blue below it and grey at it', () => {
  const candles = [30, 10, 20].map((close) => ({ open: 20, high: 40, low: 5, close }));
  expect(createCandleSeries(candles).drawShapes(FRAME).slice(3)).toMatchObject([
    { stroke: 'rise', path: 'M0 70m0 -0.5V80v0.5' },
    { stroke: 'fall', path: 'M10 80m0 -0.5V90v0.5' },
    { stroke: 'secondaryText', path: 'M20 80m0 -0.5V80v0.5' },
  ]);
});

test('a line has a gap where it has no value', () => {
  const [line] = createLineSeries(createReader([10, 20, null, 40]), 'text').drawShapes(FRAME);
  expect(line.path).toBe('M0 90m-2 0h2L10 80M30 60m-2 0h2');
});

test('a band changes colour at the intersection of its lines', () => {
  const band = createBandSeries(createReader([30, 10]), createReader([20, 20]), {
    colors: ['rise', 'fall'],
  });
  expect(band.drawShapes(FRAME)).toMatchObject([
    { fill: 'rise', path: 'M0 80L0 70L5 80' },
    { fill: 'fall', path: 'M10 80L5 80L10 90' },
  ]);
});

test('a formatted y is rounded to a quarter of a dp, as the number is', () => {
  expect([FRAME.formatY(10.3), FRAME.getY(10.3)]).toEqual(['89.75', 89.75]);
});

test('the y-range ignores values outside the viewport', () => {
  expect(listAxisLabels([9000, ...Array(50).fill(10), 50])).toEqual(['10', '20', '30', '40', '50']);
});

test('ticks are never finer than the precision of their labels', () => {
  expect(listAxisLabels([1, 2])).toEqual(['1', '2']);
});

test('the axis highlights the latest value, or the value at the crosshair, in place of a tick', () => {
  const values = [10, 21, 50, 41];
  const axis = { highlight: { getValue: createReader(values), color: 'text' } };
  expect(listAxisLabels(values, axis)).toEqual(['10', '20', '30', '50', '41']);
  expect(listAxisLabels(values, axis, { crosshairIndex: 1 })).toEqual([
    '10',
    '30',
    '40',
    '50',
    '21',
  ]);
});

test.each([
  ['D', 20, 'en', ['Oct 19, 2026', 'Oct 26', 'Nov 2']],
  ['D', 60, 'ko', ['2026년 9월', '10월', '11월']],
  ['D', 60, 'en', ['Sep 2026', 'Oct', 'Nov']],
  ['W', 60, 'ja', ['2026年1月', '4月', '7月', '10月']],
  ['M', 60, 'zh', ['2023', '2024', '2025', '2026']],
])(
  'the date axis of timeframe %s with %d slots in %s',
  (timeframe, slotCount, language, expectedLabels) => {
    const candles = buildCandleSet(
      generateCandles({ seed: 1, candleCount: 2000, endDate: '2026-11-06' }),
    )[timeframe];
    const labels = drawDateAxis(
      { candles, timeframe, scale: createScale(candles.length, slotCount), fontSize: 12 },
      language,
    );
    expect(labels.map(({ text }) => text)).toEqual(expectedLabels);
  },
);
