import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { AppText, Card, Row, Section } from '@/src/components';
import {
  INDICATOR_IDS,
  listIndicatorConflicts,
  type Analysis,
  type IndicatorConflict,
  type IndicatorId,
} from '@/src/domain';
import { useTranslator } from '@/src/i18n';
import { findVote, formatVote } from './Layer';

interface IndicatorLabelProps {
  indicatorId: IndicatorId;
  /** The opposite votes of a conflicting indicator. */
  conflictText?: string;
}

/** An indicator's name, after the number that it has on the layers. */
function IndicatorLabel({ indicatorId, conflictText }: IndicatorLabelProps): ReactNode {
  const { translate } = useTranslator();
  return (
    <Row accessible gap="sm">
      <View
        minWidth={28}
        padding="xs"
        borderRadius="chip"
        backgroundColor={conflictText ? 'warningSurface' : 'raised'}
      >
        <AppText
          variant="micro"
          weight="bold"
          color={conflictText ? 'warning' : 'secondaryText'}
          textAlign="center"
        >
          {INDICATOR_IDS.indexOf(indicatorId) + 1}
        </AppText>
      </View>
      <Row flex={1} flexWrap="wrap" justifyContent="space-between" columnGap="sm">
        <AppText flexShrink={1}>{translate(`indicator.name.${indicatorId}`)}</AppText>
        {conflictText !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {conflictText}
          </AppText>
        )}
      </Row>
    </Row>
  );
}

function ConflictCard({
  analysis,
  conflict,
}: {
  analysis: Analysis;
  conflict: IndicatorConflict;
}): ReactNode {
  const { translate } = useTranslator();
  const { timeframes, indicatorIds } = conflict;
  const names = timeframes.map((timeframe) => translate(`timeframe.name.${timeframe}`));
  const describeVotes = (id: IndicatorId): string =>
    timeframes
      .map((timeframe, index) => `${names[index]} ${formatVote(findVote(analysis, timeframe, id))}`)
      .join(' · ');
  return (
    <Card gap="sm">
      <AppText role="heading" weight="bold" color="warning">
        {translate('detail.conflict', { first: names[0], second: names[1] })}
      </AppText>
      {indicatorIds.map((id) => (
        <IndicatorLabel key={id} indicatorId={id} conflictText={describeVotes(id)} />
      ))}
      {indicatorIds.length === 0 && (
        <AppText color="secondaryText">{translate('chart.layers.noOppositeVotes')}</AppText>
      )}
    </Card>
  );
}

export function ConflictLegend({ analysis }: { analysis: Analysis }): ReactNode {
  const { translate } = useTranslator();
  const conflicts = listIndicatorConflicts(analysis);
  return (
    <>
      <View gap="md">
        {conflicts.map((conflict) => (
          <ConflictCard key={conflict.pair} analysis={analysis} conflict={conflict} />
        ))}
        {conflicts.length === 0 && (
          <Section title={translate('chart.layers.noConflictTitle')}>
            <AppText color="secondaryText">{translate('chart.layers.noConflictBody')}</AppText>
          </Section>
        )}
      </View>
      <Section title={translate('chart.layers.keyTitle')}>
        {INDICATOR_IDS.map((id) => (
          <IndicatorLabel key={id} indicatorId={id} />
        ))}
      </Section>
    </>
  );
}
