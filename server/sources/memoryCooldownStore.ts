import type { CooldownStore } from './CooldownStore';

/** Returns a store for a short-lived process that has no database. */
export function createMemoryCooldownStore(): CooldownStore {
  const endTimes = new Map<string, Date>();
  return {
    getCooldownEnd: async (source) => endTimes.get(source) ?? null,
    async setCooldownEnd(source, endTime) {
      endTimes.set(source, endTime);
    },
  };
}
