import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { AppText, describeBadge, Notice, Row, Section, StageBadge } from '@/src/components';
import {
  getPastStages,
  getTimeframeScore,
  getTimeframeStage,
  listIndicatorConflicts,
  TIMEFRAMES,
  type Analysis,
  type CandleSet,
  type Stage,
} from '@/src/domain';
import { formatScore, UNKNOWN_VALUE, useTranslator } from '@/src/i18n';
import { COMPACT_FONT_SCALE_LIMIT } from '@/src/theme';

const PAST_PERIODS = ['monthAgo', 'weekAgo', 'dayAgo'] as const;

interface StageColumnProps {
  title: string;
  stage: Stage | null;
  caption?: string;
}

function StageColumn({ title, stage, caption }: StageColumnProps): ReactNode {
  const badgeState = stage ?? 'insufficient';
  const labelParts = [title, describeBadge(badgeState, useTranslator()), caption];
  return (
    <View
      accessible
      aria-label={labelParts.filter(Boolean).join(', ')}
      flex={1}
      alignItems="center"
      gap={6}
    >
      <AppText
        variant="caption"
        weight="semibold"
        textAlign="center"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      >
        {title}
      </AppText>
      <StageBadge state={badgeState} />
      {caption !== undefined && (
        <AppText
          variant="caption"
          color="secondaryText"
          textAlign="center"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        >
          {caption}
        </AppText>
      )}
    </View>
  );
}

export function TimeframesSection({ analysis }: { analysis: Analysis }): ReactNode {
  const { translate } = useTranslator();
  return (
    <Section title={translate('detail.timeframesTitle')}>
      <Row alignItems="flex-start">
        {TIMEFRAMES.map((timeframe) => {
          const score = getTimeframeScore(analysis, timeframe);
          const scoreText = score === null ? UNKNOWN_VALUE : formatScore(score);
          return (
            <StageColumn
              key={timeframe}
              title={translate(`timeframe.horizon.${timeframe}`)}
              stage={getTimeframeStage(analysis, timeframe)}
              caption={`${translate(`timeframe.name.${timeframe}`)} ${scoreText}`}
            />
          );
        })}
      </Row>
      {listIndicatorConflicts(analysis).map(({ pair, timeframes: [first, second] }) => (
        <Notice
          key={pair}
          icon="swap-vertical-outline"
          text={translate('detail.conflict', {
            first: translate(`timeframe.name.${first}`),
            second: translate(`timeframe.name.${second}`),
          })}
        />
      ))}
    </Section>
  );
}

export function PastStagesRow({
  code,
  candleSet,
}: {
  code: string;
  candleSet: CandleSet;
}): ReactNode {
  const { translate } = useTranslator();
  const pastStages = getPastStages(code, candleSet);
  return (
    <Row alignItems="flex-start">
      {PAST_PERIODS.map((period) => (
        <StageColumn
          key={period}
          title={translate(`detail.past.${period}`)}
          stage={pastStages[period]}
        />
      ))}
    </Row>
  );
}
