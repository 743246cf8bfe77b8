import type { Stage } from '../analysis/analysis';
import type { CandleSet } from '../candles/candle';
import { replayCachedSignalHistory } from '../signals/signalHistory';
import { getLocalDayStart } from '../wallet/localDay';

export interface AlertLogEntry {
  code: string;
  stage: Stage;
  /** ISO timestamp. */
  notifiedAt: string;
}

export interface LastStage {
  lastStage: Stage | null;
  /** The date of the candle that set `lastStage`; null as long as `lastStage` is. */
  lastStageDate: string | null;
}

/** A stage computed from candles that were fetched since the last refresh began. */
export interface CurrentStage {
  code: string;
  stockName: string;
  stage: Stage;
  /** The date of the last candle. */
  asOf: string;
  /** True when the last candle is unfinished. */
  isIntraday: boolean;
}

function isInFearZone(stage: Stage | null): boolean {
  return stage === 'FEAR' || stage === 'EXTREME_FEAR';
}

/**
 * Yields progress, then returns whether the stock has moved into the Fear zone since
 * `lastStageDate` and is still there. If `lastStage` is in that zone too, `candleSet` must hold a day
 * that finished outside it, on or after `lastStageDate`. A stock's first stage is not a move.
 */
export function* detectFearEntry(
  { lastStage, lastStageDate }: LastStage,
  { code, stage, asOf }: CurrentStage,
  candleSet: CandleSet | undefined,
): Generator<number, boolean> {
  if (lastStageDate === null || asOf < lastStageDate || !isInFearZone(stage)) return false;
  if (!isInFearZone(lastStage)) return true;
  if (asOf === lastStageDate || !candleSet) return false;
  const { events } = yield* replayCachedSignalHistory(code, candleSet);
  return events.some(({ date, fromStage }) => date > lastStageDate && !isInFearZone(fromStage));
}

/**
 * An older candle never changes `lastStage`, and an unfinished one never moves it out of the Fear
 * zone. Otherwise a stock that closes in Fear every day would alert after each intraday bounce.
 */
export function advanceLastStage(
  { lastStage, lastStageDate }: LastStage,
  { stage, asOf, isIntraday }: CurrentStage,
): LastStage {
  const isOutdated = lastStageDate !== null && asOf < lastStageDate;
  const isIntradayExit = isIntraday && isInFearZone(lastStage) && !isInFearZone(stage);
  if (isOutdated || isIntradayExit) return { lastStage, lastStageDate };
  return { lastStage: stage, lastStageDate: asOf };
}

/** Returns the entries that count against the limit of one alert per stock and local day. */
export function selectAlertsSinceMidnight(alertLog: AlertLogEntry[], now: Date): AlertLogEntry[] {
  const dayStart = getLocalDayStart(now);
  return alertLog.filter((entry) => entry.notifiedAt >= dayStart);
}
