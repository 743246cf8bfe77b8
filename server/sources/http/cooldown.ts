import type { Clock } from '../../clock';
import type { CooldownStore } from '../CooldownStore';
import { SourceError } from '../SourceError';

export interface Cooldown {
  /** Reads the stored end time, which an earlier run or another process may have set. */
  loadEndTime(): Promise<void>;
  /** Throws a `SourceError` until the latest known end time. */
  assertInactive(): void;
  startPeriod(durationMs: number): Promise<void>;
}

export function createCooldown(source: string, store: CooldownStore, clock: Clock): Cooldown {
  let endTime = new Date(0);
  return {
    async loadEndTime() {
      const storedEndTime = await store.getCooldownEnd(source);
      if (storedEndTime && storedEndTime > endTime) endTime = storedEndTime;
    },
    assertInactive() {
      if (clock.getTime() < endTime) {
        throw new SourceError(source, null, `in cooldown until ${endTime.toISOString()}`);
      }
    },
    async startPeriod(durationMs) {
      endTime = new Date(clock.getTime().getTime() + durationMs);
      await store.setCooldownEnd(source, endTime);
    },
  };
}
