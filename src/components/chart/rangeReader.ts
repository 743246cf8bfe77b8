/** Both indexes are inclusive. */
export interface IndexRange {
  firstIndex: number;
  lastIndex: number;
}

/**
 * Returns a function that lists `computeValue` over a range. It computes only the indexes outside
 * the previous range, because consecutive frames of a pan read nearly the same ones.
 */
export function createRangeReader<Value>(
  computeValue: (index: number) => Value,
): (range: IndexRange) => Value[] {
  let values: Value[] = [];
  let startIndex = 0;
  return ({ firstIndex, lastIndex }) => {
    const leadingValues: Value[] = [];
    for (let index = firstIndex; index < startIndex && index <= lastIndex; index++) {
      leadingValues.push(computeValue(index));
    }
    values = leadingValues.concat(
      values.slice(Math.max(0, firstIndex - startIndex), Math.max(0, lastIndex + 1 - startIndex)),
    );
    for (let index = firstIndex + values.length; index <= lastIndex; index++) {
      values.push(computeValue(index));
    }
    startIndex = firstIndex;
    return values;
  };
}
