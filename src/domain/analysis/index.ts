export * from './analysis';
export { analyzeStock } from './analyzeStock';
export { listIndicatorConflicts, type IndicatorConflict } from './conflicts';
export { hasOlderHistory } from './coverage';
export { getFirstBadgeMonth } from './firstBadgeMonth';
export { getPastStages, type PastStages } from './pastStages';
export {
  getStage,
  getTimeframeScore,
  getTimeframeStage,
  STAGE_BOUNDARIES,
  TIMEFRAME_WEIGHTS,
} from './scores';
export { countVotes, getVoteDirection, rankRationale } from './votes';
