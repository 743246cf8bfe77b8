import { range } from 'd3-array';
import * as fc from 'fast-check';
import { createRangeReader } from '../rangeReader';

test('lists the values of any range after any other ranges', () => {
  const property = fc.property(fc.array(fc.tuple(fc.nat(30), fc.nat(15))), (ranges) => {
    const listValues = createRangeReader((index) => index);
    for (const [firstIndex, extraCount] of ranges) {
      const lastIndex = firstIndex + extraCount;
      expect(listValues({ firstIndex, lastIndex })).toEqual(range(firstIndex, lastIndex + 1));
    }
  });
  fc.assert(property, { seed: 1 });
});

test('computes only the indexes outside the previous range', () => {
  const computeValue = jest.fn();
  const listValues = createRangeReader(computeValue);
  listValues({ firstIndex: 10, lastIndex: 20 });
  computeValue.mockClear();
  listValues({ firstIndex: 8, lastIndex: 21 });
  expect(computeValue.mock.calls).toEqual([[8], [9], [21]]);
});
