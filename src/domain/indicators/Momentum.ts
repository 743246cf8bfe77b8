import { WILDER_PERIOD } from './CandleSeries';
import { Oscillator } from './Oscillator';

/** The change in close over 10 candles, in units of ATR. */
export class Momentum extends Oscillator {
  readonly id = 'momentum';
  readonly period = 10;
  readonly minimumCandleCount = WILDER_PERIOD + 1;
  readonly scale = { center: 0, weakThreshold: 0.75, strongThreshold: 2 };

  protected computeValue(index: number): number {
    const { closes } = this.series;
    return this.series.divideByAtr(index, closes[index] - closes[index - this.period]);
  }
}
