import { LazyColumn } from './LazyColumn';

/** The number of candles since the latest event; Infinity if there is none within `maxAge`. */
export class EventAgeColumn extends LazyColumn<number> {
  constructor(maxAge: number, hasEvent: (index: number) => boolean) {
    super((index, previousAge) => {
      if (hasEvent(index)) return 0;
      if (previousAge !== undefined) return previousAge < maxAge ? previousAge + 1 : Infinity;
      for (let age = 1; age <= maxAge; age++) {
        if (hasEvent(index - age)) return age;
      }
      return Infinity;
    });
  }

  /** Returns the age at `index`, with null in place of Infinity. */
  getAge(index: number): number | null {
    const age = this.getValue(index);
    return age === Infinity ? null : age;
  }
}
