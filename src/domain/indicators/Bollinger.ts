import { Oscillator } from './Oscillator';

export interface BollingerBands {
  lower: number;
  middle: number;
  upper: number;
}

/** The distance of the close from its SMA 20, in population standard deviations. */
export class Bollinger extends Oscillator {
  readonly id = 'bollinger';
  readonly period = 20;
  readonly minimumCandleCount = this.period;
  readonly scale = { center: 0, weakThreshold: 1, strongThreshold: 2 };

  /** Returns the SMA and the prices `deviationCount` standard deviations from it. */
  getBands(index: number, deviationCount = this.scale.strongThreshold): BollingerBands | null {
    if (!this.hasVote(index)) return null;
    const { mean, standardDeviation } = this.computeStatistics(index);
    const offset = deviationCount * standardDeviation;
    return { lower: mean - offset, middle: mean, upper: mean + offset };
  }

  protected computeValue(index: number): number {
    const { mean, standardDeviation } = this.computeStatistics(index);
    return standardDeviation === 0 ? 0 : (this.series.closes[index] - mean) / standardDeviation;
  }

  /** Sums offsets from the last close, so that equal closes give a deviation of exactly 0. */
  private computeStatistics(index: number): { mean: number; standardDeviation: number } {
    const { period } = this;
    const { closes } = this.series;
    const close = closes[index];
    let offsetSum = 0;
    let squareSum = 0;
    for (let windowIndex = index - period + 1; windowIndex < index; windowIndex++) {
      const offset = closes[windowIndex] - close;
      offsetSum += offset;
      squareSum += offset * offset;
    }
    const meanOffset = offsetSum / period;
    return {
      mean: close + meanOffset,
      standardDeviation: Math.sqrt(squareSum / period - meanOffset * meanOffset),
    };
  }
}
