/**
 * Returns the ISO timestamp of the last midnight in the device's time zone. A daily limit counts
 * every event from then on, future ones included, so a clock set back does not lift the limit.
 */
export function getLocalDayStart(now: Date): string {
  return new Date(now.getFullYear(), now.getMonth(), now.getDate()).toISOString();
}
