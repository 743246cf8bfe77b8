import { compareNumbers } from './compareNumbers';
import { Oscillator } from './Oscillator';

type AverageCounts = Record<'averageCount' | 'aboveCount' | 'belowCount', number>;

/** The number of SMAs that the close is above, minus the number that it is below. */
export class MovingAverages extends Oscillator {
  readonly id = 'movingAverages';
  readonly periods = [5, 20, 60, 120] as const;
  readonly minimumCandleCount = this.periods[0];
  readonly scale = { center: 0, weakThreshold: 0, strongThreshold: 2 };

  getAverage(index: number, period: number): number | null {
    return this.series.getSma(index, period);
  }

  getParams(index: number): AverageCounts {
    const { series, periods } = this;
    const counts = { averageCount: 0, aboveCount: 0, belowCount: 0 };
    for (let periodIndex = 0; periodIndex < periods.length; periodIndex++) {
      const average = series.getSma(index, periods[periodIndex]);
      if (average === null) break;
      const side = compareNumbers(series.closes[index], average);
      counts.averageCount++;
      if (side > 0) counts.aboveCount++;
      if (side < 0) counts.belowCount++;
    }
    return counts;
  }

  protected computeValue(index: number): number {
    const { aboveCount, belowCount } = this.getParams(index);
    return aboveCount - belowCount;
  }
}
