/** A recursive average of `inputs` that starts from the simple mean of its first `period` values. */
export class ExponentialAverage {
  /** One element for each input; NaN before `firstIndex`. */
  readonly values: number[] = [];
  readonly firstIndex: number;

  private constructor(
    private readonly inputs: readonly number[],
    private readonly period: number,
    private readonly alpha: number,
    firstInputIndex: number,
  ) {
    this.firstIndex = firstInputIndex + period - 1;
  }

  static createEma(inputs: number[], period: number, firstInputIndex = 0): ExponentialAverage {
    return new ExponentialAverage(inputs, period, 2 / (period + 1), firstInputIndex);
  }

  /** `changes` are true ranges, gains or losses, which exist from the second candle on. */
  static createWilderAverage(changes: number[], period: number): ExponentialAverage {
    return new ExponentialAverage(changes, period, 1 / period, 1);
  }

  updateValues(startIndex: number): void {
    const { inputs, values, alpha, firstIndex } = this;
    const inputCount = inputs.length;
    let index = startIndex;
    for (; index <= firstIndex && index < inputCount; index++) {
      values[index] = index === firstIndex ? this.computeInitialMean() : NaN;
    }
    for (let average = values[index - 1]; index < inputCount; index++) {
      average += alpha * (inputs[index] - average);
      values[index] = average;
    }
  }

  private computeInitialMean(): number {
    const { inputs, period, firstIndex } = this;
    let sum = 0;
    for (let index = firstIndex - period + 1; index <= firstIndex; index++) sum += inputs[index];
    return sum / period;
  }
}
