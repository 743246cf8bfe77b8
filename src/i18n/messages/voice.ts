import { defineMessages } from '../defineMessages';

export const voice = defineMessages({
  ko: {
    play: '음성으로 듣기',
    stop: '그만 듣기',
    noVoice: '이 기기에서 한국어 음성을 쓸 수 없어 자막만 보여드려요.',
    stage: '%{name}, 지금 %{stage} 단계예요.',
    noStage: '%{name}, 데이터가 부족해 아직 표정이 없어요.',
    timeframes: '일봉은 %{D}, 주봉은 %{W}, 월봉은 %{M} 상태예요.',
    drawdown: '고점 대비 %{percent}% 하락했어요.',
    reason: '%{meaning}.',
  },
  en: {
    play: 'Play voice',
    stop: 'Stop voice',
    noVoice: 'No English voice is available on this device, so only subtitles are shown.',
    stage: '%{name} is at %{stage}.',
    noStage: '%{name} has too little history for a badge.',
    timeframes: 'Daily: %{D}. Weekly: %{W}. Monthly: %{M}.',
    drawdown: 'It is %{percent}% below its peak.',
    reason: '%{meaning}.',
  },
  ja: {
    play: '音声で聞く',
    stop: '音声を止める',
    noVoice: 'この端末では日本語の音声を使えないため、字幕のみ表示します。',
    stage: '%{name}は現在、%{stage}の段階です。',
    noStage: '%{name}はデータ不足のため、まだ表情がありません。',
    timeframes: '日足は%{D}、週足は%{W}、月足は%{M}です。',
    drawdown: '高値から%{percent}%下落しています。',
    reason: '%{meaning}。',
  },
  zh: {
    play: '语音播报',
    stop: '停止播报',
    noVoice: '此设备没有可用的中文语音，仅显示字幕。',
    stage: '%{name}目前处于%{stage}阶段。',
    noStage: '%{name}的历史数据不足，暂无表情。',
    timeframes: '日线%{D}，周线%{W}，月线%{M}。',
    drawdown: '距高点下跌%{percent}%。',
    reason: '%{meaning}。',
  },
});
