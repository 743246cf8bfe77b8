/**
 * A column whose elements are computed on first read. A badge reads only the last few, while
 * Signal History and the charts read each one many times.
 */
export class LazyColumn<Value> {
  private readonly values: (Value | undefined)[] = [];

  /** `computeValue` receives the element before `index` if that one is already computed. */
  constructor(private readonly computeValue: (index: number, previousValue?: Value) => Value) {}

  getValue(index: number): Value {
    return (this.values[index] ??= this.computeValue(index, this.values[index - 1]));
  }

  invalidateValues(startIndex: number): void {
    const { values } = this;
    for (let index = startIndex; index < values.length; index++) values[index] = undefined;
  }
}
