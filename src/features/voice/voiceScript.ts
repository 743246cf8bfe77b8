import { getTimeframeStage, rankRationale, type Analysis, type Timeframe } from '@/src/domain';
import { describeDrawdown, describeVote, type Translator } from '@/src/i18n';

const SPOKEN_REASON_COUNT = 3;

/** Returns the sentences of the voice commentary, in order. */
export function buildVoiceScript(
  name: string,
  analysis: Analysis,
  translator: Translator,
): string[] {
  const { translate } = translator;
  function getStageName(timeframe: Timeframe): string {
    const stage = getTimeframeStage(analysis, timeframe);
    return translate(stage ? `stage.name.${stage}` : 'stage.status.insufficient');
  }
  return [
    analysis.stage
      ? translate('voice.stage', { name, stage: translate(`stage.name.${analysis.stage}`) })
      : translate('voice.noStage', { name }),
    translate('voice.timeframes', {
      D: getStageName('D'),
      W: getStageName('W'),
      M: getStageName('M'),
    }),
    describeDrawdown(analysis.drawdownPct, 'voice', translator),
    ...rankRationale(analysis)
      .slice(0, SPOKEN_REASON_COUNT)
      .map((vote) =>
        translate('voice.reason', { meaning: describeVote(vote, translator).meaning }),
      ),
  ];
}
