import { WILDER_PERIOD } from './CandleSeries';
import { Oscillator } from './Oscillator';

/** Wilder's relative strength index over 14 candles. */
export class Rsi extends Oscillator {
  readonly id = 'rsi';
  readonly period = WILDER_PERIOD;
  readonly minimumCandleCount = this.period + 1;
  readonly scale = { center: 50, weakThreshold: 20, strongThreshold: 30 };

  protected computeValue(index: number): number {
    return this.series.getRsi(index);
  }
}
