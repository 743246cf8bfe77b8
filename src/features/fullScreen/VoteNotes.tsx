import type { ReactNode } from 'react';
import { AppText } from '@/src/components';
import type { Analysis, IndicatorId, IndicatorVote } from '@/src/domain';
import { useTranslator, type MessageKey } from '@/src/i18n';
import { COMPACT_FONT_SCALE_LIMIT } from '@/src/theme';
import type { ChartSelection } from './chartParams';

interface VoteNoteProps {
  messageKey: MessageKey;
  indicatorIds: IndicatorId[];
}

function VoteNote({ messageKey, indicatorIds }: VoteNoteProps): ReactNode {
  const { translate } = useTranslator();
  if (indicatorIds.length === 0) return null;
  const names = indicatorIds.map((id) => translate(`indicator.name.${id}`));
  return (
    <AppText
      variant="micro"
      color="warning"
      numberOfLines={2}
      paddingHorizontal="lg"
      paddingBottom="xs"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
    >
      {translate(messageKey)}: {names.join(', ')}
    </AppText>
  );
}

/** Names the chosen indicators that have no vote, or a vote of 0 whatever their chart shows. */
export function VoteNotes({
  analysis,
  timeframe,
  indicatorIds,
}: ChartSelection & { analysis: Analysis }): ReactNode {
  const findVote = (id: IndicatorId): IndicatorVote | undefined =>
    analysis.votes.find((vote) => vote.indicatorId === id && vote.timeframe === timeframe);
  return (
    <>
      <VoteNote
        messageKey="stage.status.insufficient"
        indicatorIds={indicatorIds.filter((id) => !findVote(id))}
      />
      <VoteNote
        messageKey="chart.lowVolatility"
        indicatorIds={indicatorIds.filter((id) => findVote(id)?.rationaleKey === 'lowVolatility')}
      />
    </>
  );
}
