import type { Stage } from '../analysis/analysis';
import { getLocalDayStart } from '../wallet/localDay';

export interface AlertLogEntry {
  code: string;
  stage: Stage;
  /** ISO timestamp. */
  notifiedAt: string;
}

function isInFearZone(stage: Stage | null): boolean {
  return stage === 'FEAR' || stage === 'EXTREME_FEAR';
}

/** A stock's first stage, for which `lastStage` is null, is not a move into the Fear zone. */
export function hasEnteredFear(lastStage: Stage | null, stage: Stage): boolean {
  return lastStage !== null && !isInFearZone(lastStage) && isInFearZone(stage);
}

/**
 * An unfinished candle never moves `lastStage` out of the Fear zone. Otherwise a stock that closes
 * in Fear every day would alert after each intraday bounce.
 */
export function advanceLastStage(
  lastStage: Stage | null,
  stage: Stage,
  isIntraday: boolean,
): Stage | null {
  return isIntraday && isInFearZone(lastStage) && !isInFearZone(stage) ? lastStage : stage;
}

/** Returns the entries that count against the limit of one alert per stock and local day. */
export function selectAlertsSinceMidnight(alertLog: AlertLogEntry[], now: Date): AlertLogEntry[] {
  const dayStart = getLocalDayStart(now);
  return alertLog.filter((entry) => entry.notifiedAt >= dayStart);
}
