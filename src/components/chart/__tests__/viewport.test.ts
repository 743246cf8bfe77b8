import * as fc from 'fast-check';
import { createLatestViewport, createTimeScale, panViewport, zoomViewport } from '../viewport';

const BOUNDS = { candleCount: 330, futureCount: 0, plotWidth: 300 };
const VIEWPORT = { endOffset: 100, slotCount: 60 };

test('a pan moves the candles by the distance of the drag', () => {
  const initialX = createTimeScale(VIEWPORT, BOUNDS).getX(200);
  expect(createTimeScale(panViewport(VIEWPORT, BOUNDS, 37), BOUNDS).getX(200)).toBe(initialX + 37);
});

test('a pan stops at the oldest candle, and one slot after the latest', () => {
  expect(panViewport(VIEWPORT, BOUNDS, 1e6).endOffset).toBe(270);
  expect(panViewport(VIEWPORT, BOUNDS, -1e6).endOffset).toBe(-1);
});

test.each([0.5, 2, 100])(
  'a zoom by %d keeps the candle between the fingers in position',
  (scale) => {
    const focalX = createTimeScale(VIEWPORT, BOUNDS).getX(185);
    const viewport = zoomViewport(VIEWPORT, BOUNDS, scale, focalX);
    expect(createTimeScale(viewport, BOUNDS).getX(185)).toBe(focalX);
  },
);

test('a zoom stops at 15 and at 250 slots', () => {
  expect(zoomViewport(VIEWPORT, BOUNDS, 100, 0).slotCount).toBe(15);
  expect(zoomViewport(VIEWPORT, BOUNDS, 0.01, 0).slotCount).toBe(250);
});

test('older history does not move the visible candles', () => {
  const longScale = createTimeScale(VIEWPORT, { ...BOUNDS, candleCount: 8330 });
  expect(longScale.getX(8200)).toBe(createTimeScale(VIEWPORT, BOUNDS).getX(200));
});

test('the latest viewport includes the future slots, which the crosshair skips', () => {
  const scale = createTimeScale(createLatestViewport(60), { ...BOUNDS, futureCount: 25 });
  expect(scale.getX(329 + 25)).toBeLessThan(300);
  expect(scale.findCandleIndex(300)).toBe(329);
});

test('after any gestures, the nearest candle to any x exists and is visible', () => {
  const gesture = fc.record({
    distance: fc.integer({ min: -5000, max: 5000 }),
    scale: fc.double({ min: 0.1, max: 10, noNaN: true }),
    x: fc.integer({ min: -50, max: 400 }),
  });
  const property = fc.property(
    fc.integer({ min: 1, max: 8000 }),
    fc.constantFrom(0, 25),
    fc.array(gesture, { minLength: 1 }),
    (candleCount, futureCount, gestures) => {
      const bounds = { ...BOUNDS, candleCount, futureCount };
      let viewport = createLatestViewport(60);
      for (const { distance, scale, x } of gestures) {
        viewport = zoomViewport(panViewport(viewport, bounds, distance), bounds, scale, x);
        const { findCandleIndex, getX } = createTimeScale(viewport, bounds);
        const index = findCandleIndex(x);
        expect(index >= 0 && index < candleCount).toBe(true);
        expect(getX(index) >= 0 && getX(index) <= 300).toBe(true);
      }
    },
  );
  fc.assert(property, { seed: 1 });
});
