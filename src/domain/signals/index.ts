export {
  RETURN_HORIZONS,
  summarizeReturns,
  type ReturnHorizon,
  type ReturnStatistics,
  type ReturnSummary,
} from './returns';
export type { SignalEvent } from './signalEvent';
export * from './signalHistory';
