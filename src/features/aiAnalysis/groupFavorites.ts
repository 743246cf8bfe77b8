import { group, sort } from 'd3-array';
import { isStage } from '@/src/components';
import { STAGES, type Stage } from '@/src/domain';
import { selectBadgeState, type BadgeSources } from '@/src/features/stocks';

export interface StageGroup {
  /** Null for the stocks that have no stage. */
  stage: Stage | null;
  codes: string[];
}

/** Returns all six stages in order, lowest score first in each, then any stocks without a stage. */
export function groupFavorites(codes: string[], sources: BadgeSources): StageGroup[] {
  const codesByStage = group(
    sort(codes, (code) => sources.badgesByCode[code]?.combined ?? 0),
    (code) => {
      const badgeState = selectBadgeState(sources, code);
      return isStage(badgeState) ? badgeState : null;
    },
  );
  const stages = codesByStage.has(null) ? [...STAGES, null] : STAGES;
  return stages.map((stage) => ({ stage, codes: codesByStage.get(stage) ?? [] }));
}
