import { View } from '@tamagui/core';
import { useState, type ReactNode } from 'react';
import { AppText, Icon, Row, Section, Touchable } from '@/src/components';
import { INDICATOR_IDS, TIMEFRAMES, type Analysis, type CandleSet } from '@/src/domain';
import { formatSignedNumber, useTranslator } from '@/src/i18n';
import { COMPACT_FONT_SCALE_LIMIT } from '@/src/theme';
import { IndicatorEvidence, type IndicatorEvidenceProps } from './IndicatorEvidence';
import { VoteMark } from './VoteMark';

const VOTE_COLUMN_WIDTH = 42;
const CHEVRON_SIZE = 18;

function IndicatorRow(props: IndicatorEvidenceProps): ReactNode {
  const { translate } = useTranslator();
  const [isExpanded, setIsExpanded] = useState(false);
  const name = translate(`indicator.name.${props.indicatorId}`);
  const insufficientText = translate('stage.status.insufficient');
  const columns = TIMEFRAMES.map((timeframe) => ({
    title: translate(`timeframe.name.${timeframe}`),
    vote: props.votes.find((vote) => vote.timeframe === timeframe)?.vote,
  }));
  const spokenVotes = columns.map(
    ({ title, vote }) =>
      `${title} ${vote === undefined ? insufficientText : formatSignedNumber(vote)}`,
  );
  const missingTitles = columns.filter(({ vote }) => vote === undefined).map(({ title }) => title);

  return (
    <View borderTopWidth={1} borderColor="hairline">
      <Touchable
        label={[name, ...spokenVotes].join(', ')}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        flexDirection="row"
        alignItems="center"
        paddingVertical="md"
      >
        <View flex={1}>
          <AppText weight="semibold">{name}</AppText>
          {missingTitles.length > 0 && (
            <AppText variant="caption" color="secondaryText">
              {insufficientText} ({missingTitles.join(', ')})
            </AppText>
          )}
        </View>
        {columns.map(({ title, vote }) => (
          <View key={title} width={VOTE_COLUMN_WIDTH} alignItems="center">
            <VoteMark vote={vote} />
          </View>
        ))}
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          size={CHEVRON_SIZE}
          color="outline"
        />
      </Touchable>
      {isExpanded && <IndicatorEvidence {...props} />}
    </View>
  );
}

export function IndicatorsSection({
  analysis,
  candleSet,
}: {
  analysis: Analysis;
  candleSet: CandleSet;
}): ReactNode {
  const { translate } = useTranslator();
  return (
    <Section title={translate('detail.indicatorsTitle')}>
      <View>
        <Row aria-hidden justifyContent="flex-end" paddingRight={CHEVRON_SIZE} paddingBottom="sm">
          {TIMEFRAMES.map((timeframe) => (
            <AppText
              key={timeframe}
              variant="micro"
              color="secondaryText"
              width={VOTE_COLUMN_WIDTH}
              textAlign="center"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            >
              {translate(`timeframe.shortName.${timeframe}`)}
            </AppText>
          ))}
        </Row>
        {INDICATOR_IDS.map((indicatorId) => (
          <IndicatorRow
            key={indicatorId}
            code={analysis.code}
            indicatorId={indicatorId}
            votes={analysis.votes.filter((vote) => vote.indicatorId === indicatorId)}
            candleSet={candleSet}
          />
        ))}
      </View>
    </Section>
  );
}
