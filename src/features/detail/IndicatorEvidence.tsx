import { useState, type ReactNode } from 'react';
import { AppText, Card, Row, TimeframeSwitcher } from '@/src/components';
import type { CandleSet, IndicatorId, IndicatorVote, Timeframe } from '@/src/domain';
import { MiniChart } from '@/src/features/charts';
import { RationaleLine } from '@/src/features/stocks';
import { FeatureEntry } from '@/src/features/wallet';
import { useTranslator } from '@/src/i18n';
import { VoteMark } from './VoteMark';

export interface IndicatorEvidenceProps {
  code: string;
  indicatorId: IndicatorId;
  /** The indicator's available votes, at most one for each timeframe. */
  votes: IndicatorVote[];
  candleSet: CandleSet;
}

/** The expanded part of an indicator's row: what it measures, its chart and its reason. */
export function IndicatorEvidence({
  code,
  indicatorId,
  votes,
  candleSet,
}: IndicatorEvidenceProps): ReactNode {
  const { translate } = useTranslator();
  const [timeframe, setTimeframe] = useState<Timeframe>('D');
  const vote = votes.find((candidate) => candidate.timeframe === timeframe);
  return (
    <Card padding="md" paddingBottom="xs" marginBottom="md">
      <AppText color="secondaryText">{translate(`indicator.description.${indicatorId}`)}</AppText>
      <TimeframeSwitcher value={timeframe} onChange={setTimeframe} />
      {vote && (
        <MiniChart indicatorId={indicatorId} timeframe={timeframe} candles={candleSet[timeframe]} />
      )}
      <Row gap="md">
        <VoteMark vote={vote?.vote} />
        {vote ? (
          <RationaleLine vote={vote} />
        ) : (
          <AppText>{translate('stage.status.insufficient')}</AppText>
        )}
      </Row>
      <FeatureEntry
        feature="FULLSCREEN"
        href={`/stock/${code}/chart?indicator=${indicatorId}&timeframe=${timeframe}`}
      />
    </Card>
  );
}
