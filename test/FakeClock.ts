import type { Clock } from '@/src/services/Services';

/** Stands still at `fixedTime`, or follows the system clock without one. Either can be shifted. */
export class FakeClock implements Clock {
  private offsetMs = 0;

  constructor(private readonly fixedTime?: Date | string) {}

  getTime(): Date {
    return new Date(new Date(this.fixedTime ?? Date.now()).getTime() + this.offsetMs);
  }

  setTime(time: Date | string): void {
    this.advanceTime(new Date(time).getTime() - this.getTime().getTime());
  }

  /** A negative `durationMs` sets the clock back. */
  advanceTime(durationMs: number): void {
    this.offsetMs += durationMs;
  }
}
