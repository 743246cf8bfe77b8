/** Records until when a source that blocked the server must not be called, across restarts. */
export interface CooldownStore {
  getCooldownEnd(source: string): Promise<Date | null>;
  setCooldownEnd(source: string, endTime: Date): Promise<void>;
}
