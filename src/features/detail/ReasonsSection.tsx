import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { AppText, Icon, Row, Section } from '@/src/components';
import { countVotes, rankRationale, type Analysis, type IndicatorVote } from '@/src/domain';
import { RationaleLine } from '@/src/features/stocks';
import { useTranslator } from '@/src/i18n';
import { DIRECTION_COLORS } from '@/src/theme';

const REASON_COUNT = 5;
const DIRECTIONS = ['fear', 'neutral', 'greed'] as const;

function ReasonRow({ vote }: { vote: IndicatorVote }): ReactNode {
  const isFear = vote.vote < 0;
  return (
    <Row gap="md" alignItems="flex-start">
      <View
        padding="sm"
        marginTop="xs"
        borderRadius="pill"
        backgroundColor={isFear ? 'bearishSurface' : 'bullishSurface'}
      >
        <Icon
          name={isFear ? 'trending-down' : 'trending-up'}
          size={18}
          color={isFear ? 'fall' : 'rise'}
        />
      </View>
      <RationaleLine vote={vote} />
    </Row>
  );
}

function VoteTally({ analysis }: { analysis: Analysis }): ReactNode {
  const { translate } = useTranslator();
  const voteCounts = countVotes(analysis);
  return (
    <View gap="sm" marginTop="sm">
      <Row gap={2}>
        {DIRECTIONS.filter((direction) => voteCounts[direction] > 0).map((direction) => (
          <View
            key={direction}
            flex={voteCounts[direction]}
            height={8}
            borderRadius="pill"
            backgroundColor={direction === 'neutral' ? 'hairline' : DIRECTION_COLORS[direction]}
          />
        ))}
      </Row>
      <Row justifyContent="space-between" flexWrap="wrap" columnGap="sm">
        {DIRECTIONS.map((direction) => (
          <AppText
            key={direction}
            variant="caption"
            weight="semibold"
            color={DIRECTION_COLORS[direction]}
          >
            {translate('detail.voteCount', {
              direction: translate(`stage.direction.${direction}`),
              voteCount: voteCounts[direction],
            })}
          </AppText>
        ))}
      </Row>
    </View>
  );
}

export function ReasonsSection({ analysis }: { analysis: Analysis }): ReactNode {
  const { translate } = useTranslator();
  const reasons = rankRationale(analysis).slice(0, REASON_COUNT);
  return (
    <Section
      title={translate(analysis.stage ? 'detail.reasonsTitle' : 'detail.reasonsTitleWithoutStage')}
    >
      {reasons.map((vote) => (
        <ReasonRow key={vote.indicatorId} vote={vote} />
      ))}
      {reasons.length === 0 && (
        <AppText color="secondaryText">{translate('detail.noReasons')}</AppText>
      )}
      <VoteTally analysis={analysis} />
    </Section>
  );
}
