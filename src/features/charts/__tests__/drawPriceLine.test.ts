import { createTranslator } from '@/src/i18n';
import { drawPriceLine } from '../drawPriceLine';
import { createCandlesFromCloses, EXTREME_SERIES, INVALID_NUMBER } from './extremeSeries';

function drawShapes(candles) {
  return drawPriceLine(candles, { width: 328, height: 200, fontSize: 12 }, createTranslator('ko'));
}

test.each(EXTREME_SERIES)('draws only finite numbers with %s', (_name, candles) => {
  expect(JSON.stringify(drawShapes(candles))).not.toMatch(INVALID_NUMBER);
});

test('labels the dates and the extreme closes of the last year only', () => {
  const candles = createCandlesFromCloses([9000, 10, ...Array(300).fill(1000), 1200, 800, 1000]);
  expect(drawShapes(candles).flatMap((shape) => shape.text ?? [])).toEqual([
    '2025.11.06',
    '2026.11.06',
    '최고 1,200원',
    '최저 800원',
  ]);
});
