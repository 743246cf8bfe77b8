/**
 * A column whose elements are computed on first read. A badge reads only the last few, while
 * Signal History and the charts read each one many times.
 */
export class LazyColumn<Value> {
  private readonly values: (Value | undefined)[] = [];

  constructor(private readonly computeValue: (index: number) => Value) {}

  getValue(index: number): Value {
    return (this.values[index] ??= this.computeValue(index));
  }

  invalidateValues(startIndex: number): void {
    const { values } = this;
    for (let index = startIndex; index < values.length; index++) values[index] = undefined;
  }
}
