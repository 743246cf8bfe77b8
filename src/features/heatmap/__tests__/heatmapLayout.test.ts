import * as fc from 'fast-check';
import { layoutHeatmap } from '../heatmapLayout';

const SIZE = { width: 328, height: 420 };

function createSectors(marketCaps) {
  return marketCaps.map((marketCap, index) => ({ sector: `sector ${index}`, marketCap }));
}

function assertForAnyMarket(assertion) {
  const marketCaps = fc.array(fc.integer({ min: 1, max: 1e6 }), {
    minLength: 1,
    maxLength: 80,
    size: 'max',
  });
  fc.assert(fc.property(marketCaps.map(createSectors), assertion), { seed: 1 });
}

test('every tile is at least 48 wide and high', () => {
  assertForAnyMarket((sectors) => {
    const sides = layoutHeatmap(sectors, SIZE).flatMap(({ width, height }) => [width, height]);
    expect(Math.min(...sides)).toBeGreaterThanOrEqual(48);
  });
});

test('every sector is in exactly one tile', () => {
  assertForAnyMarket((sectors) => {
    const names = layoutHeatmap(sectors, SIZE).flatMap((tile) =>
      tile.sectors.map(({ sector }) => sector),
    );
    expect(names.sort()).toEqual(sectors.map(({ sector }) => sector).sort());
  });
});

test("a tile's area follows its market cap", () => {
  const [largeArea, smallArea] = layoutHeatmap(createSectors([1, 3]), SIZE).map(
    ({ width, height }) => width * height,
  );
  expect(largeArea / (largeArea + smallArea)).toBeCloseTo(0.75);
});
