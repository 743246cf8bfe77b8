export interface Clock {
  getTime(): Date;
}

export const systemClock: Clock = { getTime: () => new Date() };

export function subtractMilliseconds(time: Date, durationMs: number): Date {
  return new Date(time.getTime() - durationMs);
}
